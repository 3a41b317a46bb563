import {addDays, HOUR, MINUTE, shift, SORTS} from '@carpool/core';
import fc from 'fast-check';
import {beforeAll, expect, it} from 'vitest';
import {plainSearch} from '../../../test/plain-search';
import {copyTrip, searchAllPages} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';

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
const sometimes = value => fc.oneof({arbitrary: fc.constant(undefined), weight: 4}, value);
// Coarse values make ties, which paging has to survive.
const tripColumns = fc.record({
  departAt: fc.nat(4 * 48).map(step => shift(START, step * 30 * MINUTE)),
  priceCents: fc.constantFrom(1500, 1999, 3000, 6000),
  seatsFree: fc.integer({min: 1, max: 4}),
  driverId: anyOf(people).map(({id}) => id),
});

beforeAll(async () => {
  for (let at = 0; at < 12; at++) people.push(await world.driver({domain: DOMAINS[at % 2]}));
  for (const [at, [from, to]] of JOURNEYS.entries()) {
    for (const stopsOnTheWay of [true, false]) {
      const trip = await world.postTrip(people[at], {from, to, stopsOnTheWay});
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
      ratingCount: count,
      ratingSum: Math.round((count * tenths) / 10),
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
    fc.tuple(stops, fc.constantFrom(0, 8, 22), fc.nat()).map(([{place}, miles, at]) => {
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
  date: fc.nat(3).map(days => addDays(FIRST_DAY, days)),
  seats: fc.constantFrom(1, 1, 1, 2, 4),
  sort: fc.constantFrom(...SORTS),
  timeOfDay: sometimes(fc.constantFrom('morning', 'afternoon', 'evening')),
  maxPriceCents: sometimes(fc.constantFrom(1999, 3000)),
  minRating: sometimes(fc.constantFrom(3.5, 4.5)),
  mySchool: sometimes(fc.boolean()),
  startsAtOrigin: sometimes(fc.boolean()),
});

it('lists exactly what a plain scan by the rule lists, while the data changes', async () => {
  const seen = {rides: 0, paged: 0, filtered: 0, empty: 0};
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
      const expected = await plainSearch(world.services, {id: rider.id, schoolId}, query);
      expect(await searchAllPages(world, rider, query)).toMatchObject(expected);
      seen.rides += expected.trips.length;
      seen.paged += Number(expected.trips.length > 20);
      seen.filtered += Number(expected.hiddenByFilters > 0);
      seen.empty += Number(expected.trips.length === 0);
    }),
    {seed: SEED, numRuns: 200, unbiased: true, endOnFailure: true},
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
