import {
  addDays,
  CLOSE_MILES,
  groupBy,
  MAX_ALERT_DAYS,
  MAX_EXTRA_MINUTES,
  MAX_VIAS,
  NEAR_MILES,
  viasOf,
  withVia,
  type Place,
  type Wanted,
} from '@carpool/core';
import type {Geography, RoadRoute} from '../../geo/geography';
import {straightMiles} from '../../geo/roads/distance';
import type {Services} from '../../platform/services';
import {endsOf} from '../rides';
import {matchFor} from '../search';
import {countTogether, countableAlerts, mostWantedFirst, selectGroups} from './count-students';
import {NEARBY_MILES} from './demand-near';
import {liesAlong, straightMilesToStops, withPlaces} from './locations';

/** Searching the roads is what takes the time, so only the most wanted routes are tried. */
const MAX_ON_ROUTE_TRIES = 30;
const MAX_VIA_TRIES = 4;

/** The day's wanted rides that a route serves, then those that one more via place would. */
export async function demandAlong(
  services: Services,
  viewerId: string,
  route: RoadRoute,
  day: string,
): Promise<Wanted[]> {
  const {geography} = services;
  const rows = await selectGroups(countableAlerts(services, viewerId))
    .where('date', '>', addDays(day, -MAX_ALERT_DAYS))
    .where('date', '<=', day)
    .where('lastDate', '>=', day)
    .where(liesAlong(route.stops, CLOSE_MILES))
    .execute();
  // Thousands of alerts name the same few places.
  const beside = new Map<Place, boolean>();
  const isBeside = (place: Place) => {
    if (!beside.has(place))
      beside.set(place, straightMilesToStops(place, route.stops) <= NEAR_MILES);
    return beside.get(place)!;
  };
  // A campus and its town are one starting point to a driver.
  const start = route.stops[0]!.place;
  const all = groupBy(
    withPlaces(geography, rows).filter(({origin, dest}) => isBeside(origin) || isBeside(dest)),
    ({origin, dest}) =>
      `${straightMiles(origin, start) <= NEARBY_MILES ? start.id : origin.id} ${dest.id}`,
  )
    .map(countTogether)
    .filter(wanted => headsTheSameWay(wanted, route))
    .sort(mostWantedFirst);

  const served = new Map(
    all
      .filter(({origin, dest}) => isBeside(origin) && isBeside(dest))
      .slice(0, MAX_ON_ROUTE_TRIES)
      .map(wanted => [wanted, legOn(geography, route, wanted)]),
  );
  const detours = all
    .filter(wanted => !served.get(wanted))
    .map(wanted => ({wanted, via: fartherEnd(wanted, route)}))
    .filter(({via}) => mayBeShortDetour(via, route))
    .slice(0, viasOf(route.stops).length < MAX_VIAS ? MAX_VIA_TRIES : 0)
    .flatMap(({wanted, via}) => servedVia(geography, route, wanted, via) ?? []);
  return [...[...served].flatMap(([wanted, leg]) => (leg ? [{...wanted, leg}] : [])), ...detours];
}

function legOn(geography: Geography, {stops}: RoadRoute, wanted: Wanted): Wanted['leg'] {
  const leg = matchFor(geography, stops, wanted);
  if (!leg) return undefined;
  const {pickup, dropoff, legMiles, tripMiles} = leg;
  return {
    pickupId: stops[pickup]!.place.id,
    dropoffId: stops[dropoff]!.place.id,
    legMiles,
    tripMiles,
  };
}

function headsTheSameWay({origin, dest}: Wanted, {stops}: RoadRoute): boolean {
  const nearest = (place: Place) => {
    const miles = stops.map(stop => straightMiles(stop.place, place));
    return miles.indexOf(Math.min(...miles));
  };
  return nearest(origin) <= nearest(dest);
}

const fartherEnd = ({origin, dest}: Wanted, {stops}: RoadRoute) =>
  straightMilesToStops(origin, stops) > straightMilesToStops(dest, stops) ? origin : dest;

/** A generous guess from straight lines, since another road may pass the place at little cost. */
function mayBeShortDetour(via: Place, {stops, minutes}: RoadRoute): boolean {
  const {first, last} = endsOf(stops);
  if (stops.some(({place}) => place.id === via.id)) return false;
  const stretch =
    (straightMiles(first.place, via) + straightMiles(via, last.place)) /
    straightMiles(first.place, last.place);
  return (
    (stretch - 1) * minutes <= 1.5 * MAX_EXTRA_MINUTES ||
    straightMilesToStops(via, stops) <= NEAR_MILES
  );
}

function servedVia(geography: Geography, route: RoadRoute, wanted: Wanted, via: Place) {
  const {first, last} = endsOf(route.stops);
  const vias = withVia(first.place, last.place, viasOf(route.stops), via);
  const minutes = geography.minutesToDrive(first.place, last.place, vias) ?? Infinity;
  const extraMinutes = Math.max(0, minutes - route.minutes);
  if (extraMinutes > MAX_EXTRA_MINUTES) return undefined;
  const leg = legOn(geography, geography.route(first.place, last.place, vias)!, wanted);
  return leg && {...wanted, leg, extraMinutes, vias, viaIds: vias.map(({id}) => id)};
}
