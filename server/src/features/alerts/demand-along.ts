import {
  CLOSE_MILES,
  groupBy,
  MAX_EXTRA_MINUTES,
  MAX_VIAS,
  NEAR_MILES,
  pickupStops,
  viasOf,
  withVia,
  type KnownTerms,
  type Place,
  type Wanted,
} from '@carpool/core';
import type {Geography, RoadRoute} from '../../geo/geography';
import {isInside, straightMiles} from '../../geo/roads/distance';
import {endsOf} from '../rides';
import {dayNumber, matchFor, type Journey} from '../search';
import {commonestOrigin, mostWantedFirst, type Countable} from './count-students';
import {NEARBY_MILES} from './demand-near';
import {edgesOf, nearestOf, pickupDays} from './locations';
import {countServed} from './served';

/** Searching the roads is what takes the time, so only the most wanted routes are tried. */
const MAX_ON_ROUTE_TRIES = 30;
const MAX_VIA_TRIES = 4;

/** Settles ties the same way in every process. */
const comesFirst = (a: Journey, b: Journey) =>
  a.dest.id === b.dest.id ? a.origin.id < b.origin.id : a.dest.id < b.dest.id;

/** The day's wanted rides that a route serves, then those that one more via place would. */
export function demandAlong(
  geography: Geography,
  {open, counts}: Countable,
  route: RoadRoute,
  day: string,
  terms: KnownTerms,
): Wanted[] {
  const {stops} = route;
  const days = terms.departAt ? pickupDays(new Date(terms.departAt), stops) : [day, day];
  const [first, last] = days.map(dayNumber) as [number, number];
  const box = edgesOf(
    stops.map(({place}) => place),
    CLOSE_MILES,
  );
  const nearest = nearestOf(stops);
  const isBeside = (place: Place) => nearest(place).miles <= NEAR_MILES;
  const isInReach = (origin: Place, dest: Place) =>
    isInside(box, dest.lat, dest.lng) && (isBeside(origin) || isBeside(dest));
  const thatDay = open.find(first, last, box, isInReach).filter(counts);
  // A campus and its town are one starting point to a driver.
  const start = stops[0]!.place;
  const journeys = groupBy(
    thatDay,
    ({origin, dest}) =>
      `${straightMiles(origin, start) <= NEARBY_MILES ? start.id : origin.id} ${dest.id}`,
  )
    .map(alerts => ({origin: commonestOrigin(alerts), dest: alerts[0]!.dest, alerts}))
    .filter(({origin, dest}) => nearest(origin).at <= nearest(dest).at)
    .sort((a, b) => b.alerts.length - a.alerts.length || (comesFirst(a, b) ? -1 : 1));

  const isOnRoad = ({origin, dest}: Journey) => isBeside(origin) && isBeside(dest);
  const matched = new Map(
    journeys
      .filter(isOnRoad)
      .slice(0, MAX_ON_ROUTE_TRIES)
      .map(journey => [journey, matchFor(geography, stops, journey)]),
  );
  const served = [...matched].flatMap(([{alerts}, leg]) => countServed(alerts, leg, terms));
  const detours = journeys
    // One on the road that wasn't tried may well be served already.
    .filter(journey => (matched.has(journey) ? !matched.get(journey) : !isOnRoad(journey)))
    .map(journey => {
      const {origin, dest} = journey;
      return {journey, via: nearest(origin).miles > nearest(dest).miles ? origin : dest};
    })
    .filter(({via}) => !stops.some(({place}) => place.id === via.id))
    .filter(({via}) => isBeside(via) || mayBeShortDetour(via, route))
    .slice(0, viasOf(stops).length < MAX_VIAS ? MAX_VIA_TRIES : 0)
    .flatMap(({journey, via}) => {
      const found = shortDetour(geography, route, via, journey);
      if (!found) return [];
      return countServed(journey.alerts, found.leg, terms).map(wanted => ({
        ...wanted,
        ...found.cost,
      }));
    });
  return [...served.sort(mostWantedFirst), ...detours.sort(mostWantedFirst)];
}

/** A generous guess from straight lines, since another road may pass the place at little cost. */
function mayBeShortDetour(via: Place, {stops, minutes}: RoadRoute): boolean {
  const {first, last} = endsOf(stops);
  const stretch =
    (straightMiles(first.place, via) + straightMiles(via, last.place)) /
    straightMiles(first.place, last.place);
  return (stretch - 1) * minutes <= 1.5 * MAX_EXTRA_MINUTES;
}

function shortDetour(geography: Geography, route: RoadRoute, via: Place, journey: Journey) {
  const {first, last} = endsOf(route.stops);
  const vias = withVia(first.place, last.place, viasOf(route.stops), via);
  const sketch = geography.sketch(first.place, last.place, vias);
  if (!sketch) return undefined;
  const {waypoints} = sketch;
  const extraMinutes = Math.max(0, waypoints.at(-1)!.minutes - route.minutes);
  if (extraMinutes > MAX_EXTRA_MINUTES) return undefined;
  const positionOf = ({id}: Place) => waypoints.findIndex(({place}) => place.id === id);
  const [from, to] = [positionOf(journey.origin), positionOf(journey.dest)];
  // Finding the other stops is slow, and none could suit a rider better than her own two places.
  const stops =
    from >= 0 && to > from && pickupStops(waypoints).length > from
      ? waypoints
      : sketch.route().stops;
  return {
    leg: matchFor(geography, stops, journey),
    cost: {extraMinutes, vias, viaIds: vias.map(({id}) => id)},
  };
}
