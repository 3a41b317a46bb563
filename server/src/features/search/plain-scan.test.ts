import {addDays, HOUR, LUGGAGE, MINUTE, shift, shownRating, SORTS} from '@carpool/core';
import fc from 'fast-check';
import {beforeAll, expect, it} from 'vitest';
import {plainSearch} from '../../../test/plain-search';
import {copyTrip, searchAllPages, searchUrl} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';
import {legFor, rideFor} from './match-trip';

const world = useWorld();
const SEED = 20270314;
// The week has a change of clocks, and the routes cross time zones and run past ten hours.
const FIRST_DAY = '2027-03-12';
const START = new Date(`${FIRST_DAY}T00:00:00Z`);
const JOURNEYS = [
  ['Ithaca, NY', 'New York City'],
  ['Cornell', 'Brooklyn'],
  ['New York City', 'Ithaca, NY'],
  ['Syracuse, NY', 'Philadelphia'],
  ['Chicago', 'Ann Arbor'],
  ['Gary, IN', 'Detroit'],
  ['South Bend, IN', 'Chicago'],
  ['New York City', 'Chicago'],
  ['Phoenix', 'Los Angeles'],
];
const DOMAINS = ['cornell.edu', 'umich.edu'];

const people = [];
const originals = [];
const tripIds = [];
let routeIds;

const anyOf = items => fc.nat().map(at => items[at % items.length]);
const sometimes = value => fc.oneof({arbitrary: fc.constant(undefined), weight: 6}, value);
// Coarse values make ties, which paging has to survive.
const tripColumns = fc.record({
  departAt: fc
    .oneof({arbitrary: fc.nat(4 * 48), weight: 8}, fc.nat(90 * 48))
    .map(step => shift(START, step * 30 * MINUTE)),
  partWayFares: fc.boolean(),
  luggage: fc.constantFrom(null, ...LUGGAGE),
  priceCents: fc.constantFrom(1500, 1999, 3000, 6000),
  seatsFree: fc.integer({min: 1, max: 4}),
  driverId: anyOf(people).map(({id}) => id),
});

beforeAll(async () => {
  for (let at = 0; at < 12; at++) people.push(await world.driver({domain: DOMAINS[at % 2]}));
  for (const [at, [from, to]] of JOURNEYS.entries()) {
    for (const stopsOnTheWay of [true, false]) {
      const trip = await world.postTrip(people[at], {
        from,
        to,
        stopsOnTheWay,
        hoursAhead: stopsOnTheWay ? 72 : 24,
      });
      const copies = fc.sample(fc.noBias(tripColumns), {
        seed: SEED + tripIds.length,
        numRuns: stopsOnTheWay ? 90 : 15,
      });
      tripIds.push(...(await copyTrip(world.services.db, trip.id, copies)));
      if (stopsOnTheWay) originals.push(trip);
    }
  }
  routeIds = (
    await world.services.db.selectFrom('routes').select('id').orderBy('id').execute()
  ).map(({id}) => id);
});

function changes() {
  const {db} = world.services;
  const tripChange = fc.oneof(
    tripColumns,
    fc.record({routeId: anyOf(routeIds)}),
    fc.record({status: fc.constantFrom('open', 'full', 'departed', 'cancelled')}),
  );
  const userChange = fc.oneof(
    fc.tuple(fc.nat(40), fc.integer({min: 30, max: 50})).map(([count, tenths]) => ({
      driverRaters: count,
      driverRatingSum: Math.round((count * tenths) / 10),
    })),
    fc.record({suspendedAt: fc.constantFrom(START, null, null)}),
  );
  return fc.oneof(
    fc
      .tuple(fc.array(anyOf(tripIds), {minLength: 1}), tripChange)
      .map(([ids, change]) => db.updateTable('trips').set(change).where('id', 'in', ids)),
    anyOf(tripIds).map(id => db.deleteFrom('trips').where('id', '=', id)),
    fc
      .tuple(anyOf(people.slice(2)), userChange)
      .map(([{id}, change]) => db.updateTable('users').set(change).where('id', '=', id)),
    fc.tuple(anyOf(people.slice(0, 2)), anyOf(people.slice(2)), fc.boolean()).map(([a, b, flip]) =>
      db
        .with('cleared', clear => clear.deleteFrom('blocks'))
        .insertInto('blocks')
        .values({blockerId: (flip ? a : b).id, blockedId: (flip ? b : a).id, createdAt: START})
        .onConflict(same => same.doNothing()),
    ),
  );
}

/** Places beside a route, often at its ends and sometimes the wrong way round. */
function journeys() {
  const beside = stops =>
    fc.tuple(stops, fc.constantFrom(0, 8, 22, 65), fc.nat()).map(([{place}, miles, at]) => {
      const near = world.services.geography.placesWithin(place, miles);
      return near[at % near.length].place.id;
    });
  return anyOf(originals)
    .chain(({stops}) =>
      fc.record({
        origin: beside(fc.oneof(fc.constant(stops[0]), anyOf(stops))),
        dest: beside(fc.oneof(fc.constant(stops.at(-1)), anyOf(stops))),
      }),
    )
    .filter(({origin, dest}) => origin !== dest);
}

const choices = fc.record({
  date: fc.constantFrom(0, 1, 2, 3, 0, 1, 2, 3, 9).map(days => addDays(FIRST_DAY, days)),
  seats: fc.constantFrom(1, 1, 1, 2, 4),
  sort: fc.constantFrom(...SORTS),
  timeOfDay: sometimes(fc.constantFrom('morning', 'afternoon', 'evening')),
  maxPriceCents: sometimes(fc.constantFrom(1999, 3000)),
  minRating: sometimes(fc.constantFrom(3.5, 4.5)),
  arriveBy: sometimes(fc.constantFrom('02:30', '12:00', '21:45')),
  luggage: sometimes(fc.constantFrom(...LUGGAGE)),
  mySchool: sometimes(fc.boolean()),
  startsAtOrigin: sometimes(fc.boolean()),
});

it('lists exactly what a plain scan by the rule lists, while the data changes', async () => {
  const seen = {rides: 0, paged: 0, filtered: 0, empty: 0, farPickup: 0, farDropoff: 0, later: 0};
  const scene = fc.tuple(
    fc.array(changes(), {maxLength: 3}),
    anyOf(people.slice(0, 2)),
    fc.nat(26),
  );
  await fc.assert(
    fc.asyncProperty(scene, journeys(), choices, async ([updates, rider, hours], journey, rest) => {
      for (const update of updates) await update.execute();
      world.clock.set(shift(START, hours * HOUR));
      const query = {...journey, ...rest};
      const {schoolId} = await world.succeeded(rider.get('/me'));
      const {results: expected, month} = await plainSearch(
        world.services,
        {id: rider.id, schoolId},
        query,
      );
      expect(await searchAllPages(world, rider, query)).toMatchObject(expected);
      const calendar = searchUrl({...query, month: query.date.slice(0, 7)}, '/trips/calendar');
      expect(await world.succeeded(rider.get(calendar))).toEqual(month);
      seen.farPickup += Number(expected.nearTrips.some(({pickup}) => pickup.milesAway > 20));
      seen.farDropoff += Number(expected.nearTrips.some(({dropoff}) => dropoff.milesAway > 20));
      seen.later += Number(expected.nextDate > expected.days.at(-1).date);
      seen.rides += expected.trips.length;
      seen.paged += Number(expected.trips.length > 20);
      seen.filtered += Number(expected.hiddenByFilters > 0);
      seen.empty += Number(expected.trips.length === 0);
    }),
    {seed: SEED, numRuns: 240, unbiased: true, endOnFailure: true},
  );
  expect(Object.entries(seen).filter(([, count]) => count <= 5)).toEqual([]);
});

it('finds the same rides when it tries one trip at a time, as alerts do', async () => {
  const {db, geography, clock} = world.services;
  clock.set(START);
  const rider = await world.student();
  const {schoolId} = await world.succeeded(rider.get('/me'));
  const routes = await db.selectFrom('routes').select(['id', 'stops']).execute();
  const trips = await db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'driverId')
    .selectAll('trips')
    .select(['schoolId as driverSchoolId', 'driverRatingAvg'])
    .where('status', '=', 'open')
    .where('departAt', '>', clock.now())
    .where('suspendedAt', 'is', null)
    .execute();
  const seen = {matches: 0, close: 0};
  await fc.assert(
    fc.asyncProperty(journeys(), choices, async (ids, wanted) => {
      const journey = {origin: geography.place(ids.origin), dest: geography.place(ids.dest)};
      const legs = new Map(routes.map(({id, stops}) => [id, legFor(geography, stops, journey)]));
      const rides = trips.flatMap(({id, routeId, departAt, driverRatingAvg, ...rest}) => {
        const trip = {...rest, departAt: +departAt, driverRating: shownRating(driverRatingAvg)};
        const ride = legs.get(routeId) && rideFor(trip, legs.get(routeId), wanted, {schoolId});
        return ride ? [[id, ride.fareCents, ride.pickup.at.toISOString(), ride.isClose]] : [];
      });
      const {trips: matches, nearTrips} = await searchAllPages(world, rider, {...ids, ...wanted});
      const summary = (list, isClose) =>
        list.map(({id, priceCents, pickup}) => [id, priceCents, pickup.at, isClose]);
      expect(rides).toEqual(
        expect.arrayContaining([...summary(matches, false), ...summary(nearTrips, true)]),
      );
      const closeCount = rides.filter(ride => ride[3]).length;
      expect([rides.length - closeCount, Math.min(closeCount, 10)]).toEqual([
        matches.length,
        nearTrips.length,
      ]);
      seen.matches += matches.length;
      seen.close += closeCount;
    }),
    {seed: SEED, numRuns: 40, unbiased: true, endOnFailure: true},
  );
  expect(Math.min(seen.matches, seen.close)).toBeGreaterThan(20);
});
