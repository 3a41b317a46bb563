import {dayIn, MINUTE, type Place, type Suggestions} from '@carpool/core';
import {campusOf} from '../members/schools/campuses';
import type {Services} from '../../platform/services';
import type {BoardView} from './trip-index/live-board';
import type {Leg} from './trip-index/route-index';
import {ROW} from './trip-index/timetables';
import {findRides} from './find-rides';
import {firstRides, toMatches, type Ride} from './ride';
import {Shortlist} from './shortlist';

const SUGGESTED_TRIPS = 10;
const SUGGESTED_ROUTES = 6;
/** Several routes can join the same two places, so look at more than are shown. */
const BUSIEST_ROUTES = 5 * SUGGESTED_ROUTES;

/** The next rides from the student's campus and where they go, or else the busiest routes. */
export function suggestRides(services: Services, view: BoardView): Suggestions {
  const {board} = view;
  const campus = campusOf(services, view.viewer.schoolId);
  const fromCampus = board.routes.legsFrom(campus);
  board.trips.prefetch(fromCampus.map(({routeNo}) => routeNo));
  const soonest = firstRides(board, SUGGESTED_TRIPS);
  for (const leg of fromCampus) {
    for (let ride = nextRide(view, leg); ride; ride = nextRide(view, leg, ride.row + ROW)) {
      if (soonest.cutoff && ride.pickupAt > soonest.cutoff.pickupAt) break;
      soonest.offer(ride);
    }
  }
  const origin = soonest.items.length > 0 ? campus : undefined;
  return {
    trips: toMatches(board, soonest.items),
    routes: toRoutes(
      services,
      view,
      busiest(view, origin ? fromCampus : wholeRoutes(view)),
      origin,
    ),
  };
}

function nextRide({board, now}: BoardView, leg: Leg, from?: number): Ride | undefined {
  const {trips, routes, drivers} = board;
  const end = trips.end(leg.routeNo);
  for (let row = from ?? trips.firstFrom(leg.routeNo, now + 1); row < end; row += ROW) {
    if (trips.seatsFree(row) === 0 || drivers.hidden[trips.driverNo(row)]! > 0) continue;
    const pickupAt = trips.departAt(row) + routes.minutesTo(leg.routeNo, leg.pickup) * MINUTE;
    return {leg, row, rank: 0, pickupAt, tripId: undefined};
  }
  return undefined;
}

const wholeRoutes = ({board: {routes}}: BoardView): Leg[] =>
  Array.from(routes.numbers.all(), routeNo => {
    return {routeNo, pickup: 0, dropoff: routes.lastStop(routeNo), pickupGap: 0, dropoffGap: 0};
  });

/** The next ride on each of the routes that have the most trips. */
function busiest(view: BoardView, legs: Leg[]): Ride[] {
  const size = ({routeNo}: Leg) => view.board.trips.count(routeNo);
  const rides = new Shortlist<Ride>(
    BUSIEST_ROUTES,
    (one, other) => (size(other.leg) - size(one.leg) || one.pickupAt - other.pickupAt) < 0,
  );
  for (const leg of legs) {
    const ride =
      rides.cutoff && size(leg) < size(rides.cutoff.leg) ? undefined : nextRide(view, leg);
    if (ride) rides.offer(ride);
  }
  return rides.items;
}

/** Each journey once, on its next day, priced by the search that a tap will make. */
function toRoutes({geography}: Services, view: BoardView, rides: Ride[], from?: Place) {
  const {routes} = view.board;
  const journeys = new Map<string, {origin: Place; dest: Place; next: Ride}>();
  for (const ride of rides) {
    const origin = from ?? routes.placeAt(ride.leg.routeNo, 0);
    const dest = routes.placeAt(ride.leg.routeNo, ride.leg.dropoff);
    if (!geography.place(origin.id) || !geography.place(dest.id)) continue;
    const key = `${origin.id} ${dest.id}`;
    const isSooner = ride.pickupAt < (journeys.get(key)?.next.pickupAt ?? Infinity);
    if (isSooner) journeys.set(key, {origin, dest, next: ride});
  }
  return [...journeys.values()].slice(0, SUGGESTED_ROUTES).flatMap(({origin, dest, next}) => {
    const {timeZone} = routes.placeAt(next.leg.routeNo, next.leg.pickup);
    const date = dayIn(new Date(next.pickupAt), timeZone);
    const query = {origin: origin.id, dest: dest.id, date, seats: 1, sort: 'earliest'} as const;
    const {fromCents} = findRides(view, {origin, dest}, query, 0).days[0]!;
    return fromCents === null ? [] : [{origin, dest, date, fromCents}];
  });
}
