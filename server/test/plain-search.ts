import {addDays, TIMES_OF_DAY, topRatedScore, type Place, type SearchQuery} from '@carpool/core';
import moment from 'moment-timezone';
import type {Viewer} from '../src/features/members/accounts/sessions';
import type {RouteStop} from '../src/geo/geography';
import {straightMiles} from '../src/geo/roads/distance';
import type {Services} from '../src/platform/services';

const tenths = (miles: number) => Math.round(miles * 10);

/** The matching rule as it is written down: try every pair of stops. */
function plainPair({geography}: Services, stops: RouteStop[], origin: Place, dest: Place) {
  const near = (centre: Place) =>
    stops.flatMap((stop, at) => {
      const found = geography
        .placesWithin(centre, 20)
        .find(({place}) => place.id === stop.place.id);
      return found ? [{...stop, at, gap: tenths(found.miles)}] : [];
    });
  const dropoffs = near(dest);
  const pairs = near(origin)
    .flatMap(pickup => dropoffs.map(dropoff => ({pickup, dropoff, gap: pickup.gap + dropoff.gap})))
    .filter(({pickup, dropoff}) => pickup.at < dropoff.at && pickup.minutes <= 600)
    .filter(({gap}) => gap / 10 <= straightMiles(origin, dest) / 2)
    .sort((a, b) => a.gap - b.gap || a.dropoff.at - b.dropoff.at || a.pickup.at - b.pickup.at);
  const [smallest] = pairs;
  if (!smallest) return undefined;
  const fromStart =
    pairs.find(
      ({pickup, dropoff}) =>
        pickup.at === 0 && dropoff === smallest.dropoff && pickup.gap <= smallest.pickup.gap + 50,
    ) ?? smallest;
  return (
    pairs.find(
      ({pickup, dropoff}) =>
        dropoff.at === stops.length - 1 &&
        pickup === fromStart.pickup &&
        dropoff.gap <= smallest.dropoff.gap + 50,
    ) ?? fromStart
  );
}

/** What a search should give, found by reading every trip. It shares no code with the index. */
export async function plainSearch(services: Services, viewer: Viewer, query: SearchQuery) {
  const {db, geography, clock} = services;
  const [origin, dest] = [geography.place(query.origin)!, geography.place(query.dest)!];
  const blocks = await db.selectFrom('blocks').selectAll().execute();
  const avoided = blocks
    .map(({blockerId, blockedId}) => [blockerId, blockedId])
    .filter(pair => pair.includes(viewer.id))
    .flat();
  const routes = await db.selectFrom('routes').select(['id', 'stops']).execute();
  const pairs = new Map(
    routes.map(({id, stops}) => [id, plainPair(services, stops, origin, dest)]),
  );
  const trips = await db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'driverId')
    .select(['trips.id', 'routeId', 'driverId', 'departAt', 'priceCents', 'seatsFree', 'status'])
    .select(['schoolId', 'ratingAvg', 'ratingCount', 'suspendedAt'])
    .execute();

  const matches = trips.flatMap(trip => {
    const pair = pairs.get(trip.routeId);
    if (!pair || trip.status !== 'open' || trip.departAt <= clock.now()) return [];
    if (trip.seatsFree < query.seats || trip.suspendedAt) return [];
    if ([viewer.id, ...avoided].includes(trip.driverId)) return [];
    const local = moment
      .tz(trip.departAt, pair.pickup.place.timeZone)
      .add(pair.pickup.minutes, 'minutes');
    const [from, until] = query.timeOfDay ? TIMES_OF_DAY[query.timeOfDay] : [0, 24];
    const passes =
      local.hour() >= from &&
      local.hour() < until &&
      trip.priceCents <= (query.maxPriceCents ?? Infinity) &&
      tenths(trip.ratingAvg ?? 0) / 10 >= (query.minRating ?? 0) &&
      (!query.mySchool || trip.schoolId === viewer.schoolId) &&
      (!query.startsAtOrigin || pair.pickup.at === 0);
    const rank = {
      best: Math.floor(pair.gap / 50),
      earliest: 0,
      cheapest: trip.priceCents,
      top_rated: -topRatedScore(trip.ratingAvg, trip.ratingCount),
    }[query.sort];
    return [{...trip, ...pair, local, day: local.format('YYYY-MM-DD'), passes, rank}];
  });

  const listedOn = (date: string) => matches.filter(({day, passes}) => day === date && passes);
  return {
    trips: listedOn(query.date)
      .sort((a, b) => a.rank - b.rank || a.local.diff(b.local) || (a.id < b.id ? -1 : 1))
      .map(({id, priceCents, seatsFree, driverId, ratingAvg, pickup, dropoff, local}) => ({
        id,
        priceCents,
        seatsFree,
        driver: {id: driverId, ratingAvg},
        pickup: {place: pickup.place, milesAway: pickup.gap / 10, at: local.toISOString()},
        dropoff: {place: dropoff.place, milesAway: dropoff.gap / 10},
      })),
    days: [-3, -2, -1, 0, 1, 2, 3].map(offset => {
      const date = addDays(query.date, offset);
      const prices = listedOn(date).map(({priceCents}) => priceCents);
      return {date, count: prices.length, fromCents: prices.length ? Math.min(...prices) : null};
    }),
    hiddenByFilters: matches.filter(({day, passes}) => day === query.date && !passes).length,
  };
}
