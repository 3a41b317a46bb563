import {
  addDays,
  fareFor,
  LUGGAGE,
  TIMES_OF_DAY,
  topRatedScore,
  type Place,
  type SearchQuery,
} from '@carpool/core';
import moment from 'moment-timezone';
import type {Viewer} from '../src/features/members/accounts/sessions';
import type {RouteStop} from '../src/geo/geography';
import {straightMiles} from '../src/geo/roads/distance';
import type {Services} from '../src/platform/services';

const tenths = (miles: number) => Math.round(miles * 10);

type Gaps = Map<string, number>;

const gapsAround = ({geography}: Services, centre: Place): Gaps =>
  new Map(geography.allPlacesWithin(centre, 61).map(({place, miles}) => [place.id, tenths(miles)]));

interface Asked {
  fromOrigin: Gaps;
  toDest: Gaps;
  miles: number;
}

/** The matching rule as it is written down: try every pair of stops. */
function plainPair(stops: RouteStop[], asked: Asked, pickupMiles: number, dropoffMiles: number) {
  const near = (gaps: Gaps, miles: number) =>
    stops.flatMap((stop, at) => {
      const gap = gaps.get(stop.place.id) ?? Infinity;
      return gap <= 10 * miles ? [{...stop, at, gap}] : [];
    });
  const dropoffs = near(asked.toDest, dropoffMiles);
  const pairs = near(asked.fromOrigin, pickupMiles)
    .flatMap(pickup => dropoffs.map(dropoff => ({pickup, dropoff, gap: pickup.gap + dropoff.gap})))
    .filter(({pickup, dropoff}) => pickup.at < dropoff.at && pickup.minutes <= 600)
    .filter(({gap}) => gap / 10 <= asked.miles / 2)
    .sort((a, b) => a.gap - b.gap || a.dropoff.at - b.dropoff.at || a.pickup.at - b.pickup.at);
  const [smallest] = pairs;
  if (!smallest) return undefined;
  const fromStart =
    pairs.find(
      ({pickup, dropoff}) =>
        pickup.at === 0 &&
        dropoff === smallest.dropoff &&
        pickup.gap <= Math.min(200, smallest.pickup.gap + 50),
    ) ?? smallest;
  return (
    pairs.find(
      ({pickup, dropoff}) =>
        dropoff.at === stops.length - 1 &&
        pickup === fromStart.pickup &&
        dropoff.gap <= Math.min(200, smallest.dropoff.gap + 50),
    ) ?? fromStart
  );
}

function plainLeg(stops: RouteStop[], asked: Asked) {
  const match = plainPair(stops, asked, 20, 20);
  const [close] = [plainPair(stops, asked, 20, 60), plainPair(stops, asked, 60, 20)]
    .filter(pair => pair !== undefined)
    .sort((a, b) => a.gap - b.gap);
  const pair = match ?? close;
  return pair && {...pair, isMatch: pair === match, tripMiles: stops.at(-1)!.miles};
}

/** What a search should give, found by reading every trip. It shares no code with the index. */
export async function plainSearch(services: Services, viewer: Viewer, query: SearchQuery) {
  const {db, geography, clock} = services;
  const [origin, dest] = [geography.place(query.origin)!, geography.place(query.dest)!];
  const asked = {
    fromOrigin: gapsAround(services, origin),
    toDest: gapsAround(services, dest),
    miles: straightMiles(origin, dest),
  };
  const blocks = await db.selectFrom('blocks').selectAll().execute();
  const avoided = blocks
    .map(({blockerId, blockedId}) => [blockerId, blockedId])
    .filter(pair => pair.includes(viewer.id))
    .flat();
  const routes = await db.selectFrom('routes').select(['id', 'stops']).execute();
  const pairs = new Map(routes.map(({id, stops}) => [id, plainLeg(stops, asked)]));
  const trips = await db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'driverId')
    .select(['trips.id', 'routeId', 'driverId', 'departAt', 'priceCents', 'seatsFree', 'status'])
    .select([
      'partWayFares',
      'luggage',
      'schoolId',
      'driverRatingAvg',
      'driverRaters',
      'suspendedAt',
    ])
    .execute();

  const rides = trips.flatMap(trip => {
    const pair = pairs.get(trip.routeId);
    if (!pair || trip.status !== 'open' || trip.departAt <= clock.now()) return [];
    if (trip.seatsFree < query.seats || trip.suspendedAt) return [];
    if ([viewer.id, ...avoided].includes(trip.driverId)) return [];
    const local = moment
      .tz(trip.departAt, pair.pickup.place.timeZone)
      .add(pair.pickup.minutes, 'minutes');
    const day = local.format('YYYY-MM-DD');
    const arrival = moment
      .tz(trip.departAt, pair.dropoff.place.timeZone)
      .add(pair.dropoff.minutes, 'minutes');
    const legMiles = pair.dropoff.miles - pair.pickup.miles;
    const fare = fareFor(trip, {legMiles, tripMiles: pair.tripMiles});
    const [from, until] = query.timeOfDay ? TIMES_OF_DAY[query.timeOfDay] : [0, 24];
    const passes =
      local.hour() >= from &&
      local.hour() < until &&
      fare <= (query.maxPriceCents ?? Infinity) &&
      tenths(trip.driverRatingAvg ?? 0) / 10 >= (query.minRating ?? 0) &&
      (!query.mySchool || trip.schoolId === viewer.schoolId) &&
      (!query.arriveBy || arrival.format('YYYY-MM-DD HH:mm') <= `${day} ${query.arriveBy}`) &&
      (!query.luggage || LUGGAGE.slice(LUGGAGE.indexOf(query.luggage)).includes(trip.luggage!)) &&
      (!query.startsAtOrigin || pair.pickup.at === 0);
    const rank = {
      best: Math.floor(pair.gap / 50),
      earliest: 0,
      cheapest: fare,
      top_rated: -topRatedScore(trip.driverRatingAvg, trip.driverRaters),
    }[query.sort];
    return [
      {...trip, ...pair, local, arrival, day, fare, passes, rank: pair.isMatch ? rank : pair.gap},
    ];
  });
  rides.sort((a, b) => a.rank - b.rank || a.local.diff(b.local) || (a.id < b.id ? -1 : 1));

  const matches = rides.filter(({isMatch}) => isMatch);
  const listedOn = (date: string, among = matches) =>
    among.filter(({day, passes}) => day === date && passes);
  const countOn = (date: string) => {
    const fares = listedOn(date).map(({fare}) => fare);
    const hiddenByFilters = matches.filter(({day}) => day === date).length - fares.length;
    return {
      date,
      count: fares.length,
      fromCents: fares.length ? Math.min(...fares) : null,
      hiddenByFilters,
    };
  };
  const toMatch = ({pickup, dropoff, ...ride}: (typeof rides)[number]) => ({
    id: ride.id,
    priceCents: ride.fare,
    seatPriceCents: ride.priceCents,
    seatsFree: ride.seatsFree,
    luggage: ride.luggage,
    driver: {id: ride.driverId, driverRatingAvg: ride.driverRatingAvg},
    pickup: {place: pickup.place, milesAway: pickup.gap / 10, at: ride.local.toISOString()},
    dropoff: {place: dropoff.place, milesAway: dropoff.gap / 10, at: ride.arrival.toISOString()},
  });
  const [soonest = null] = matches
    .filter(({day, passes}) => passes && day >= query.date)
    .map(({day}) => day)
    .sort();
  const month = moment.utc(query.date).startOf('month');
  const dates = Array.from({length: month.daysInMonth()}, (_, at) =>
    addDays(month.format('YYYY-MM-DD'), at),
  );
  const closeRides = rides.filter(({isMatch}) => !isMatch);
  return {
    results: {
      trips: listedOn(query.date).map(toMatch),
      nearTrips: listedOn(query.date, closeRides).slice(0, 10).map(toMatch),
      days: [-3, -2, -1, 0, 1, 2, 3].map(offset => countOn(addDays(query.date, offset))),
      hiddenByFilters: countOn(query.date).hiddenByFilters,
      nextDate: soonest === query.date ? null : soonest,
    },
    month: {
      days: dates.map(countOn),
      closeDays: dates
        .map(date => ({date, count: listedOn(date, closeRides).length}))
        .filter(({count}) => count > 0),
    },
  };
}
