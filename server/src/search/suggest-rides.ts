import {dayIn, MINUTE, type Place, type Suggestions} from '@carpool/core';
import {campusOf} from '../schools/campuses';
import type {Services} from '../services';
import type {BoardView} from './board/live-board';
import type {Leg, ListedRoute} from './board/route-index';
import {findRides} from './find-rides';
import {precedes, toMatch, type Ride} from './ride';
import {Shortlist} from './shortlist';
import {DAYS_EITHER_SIDE} from './week';

const SUGGESTED_TRIPS = 10;
const SUGGESTED_ROUTES = 6;
/** Routes between the same two places can differ in their stops, so look at more than are shown. */
const BUSIEST_ROUTES = 5 * SUGGESTED_ROUTES;

/** The next rides from the student's campus and where they go, or else the busiest routes. */
export function suggestRides(services: Services, view: BoardView): Suggestions {
  const {board} = view;
  const {places} = board.routes;
  const now = services.clock.now().getTime();
  const campus = campusOf(services, view.viewer.schoolId);

  function nextRide(leg: Leg, from = leg.route.trips.firstFrom(now + 1)): Ride | undefined {
    const {trips, minutes} = leg.route;
    for (let row = from; row < trips.length; row++) {
      if (trips.seatsFree(row) === 0 || view.hides(trips.driverNo(row))) continue;
      return {leg, row, rank: 0, pickupAt: trips.departAt(row) + minutes[leg.pickup]! * MINUTE};
    }
    return undefined;
  }

  /** Each destination's next day, busiest first, priced by the search that a tap will make. */
  function routesOf(rides: Ride[], originOf: (route: ListedRoute) => Place) {
    const journeys = new Map<string, {origin: Place; dest: Place; next: Ride; trips: number}>();
    for (const ride of rides) {
      const {route} = ride.leg;
      const [origin, dest] = [originOf(route), places.place(route.stops.at(-1)!)];
      const key = `${origin.id} ${dest.id}`;
      const journey = journeys.get(key) ?? {origin, dest, next: ride, trips: 0};
      if (ride.pickupAt < journey.next.pickupAt) journey.next = ride;
      journey.trips += route.trips.length - ride.row;
      journeys.set(key, journey);
    }
    return [...journeys.values()]
      .filter(({origin, dest}) => [origin, dest].every(({id}) => services.geography.place(id)))
      .sort((a, b) => b.trips - a.trips || a.next.pickupAt - b.next.pickupAt)
      .slice(0, SUGGESTED_ROUTES)
      .flatMap(({origin, dest, next: {leg, pickupAt}}) => {
        const date = dayIn(new Date(pickupAt), places.place(leg.route.stops[leg.pickup]!).timeZone);
        const query = {origin: origin.id, dest: dest.id, date, seats: 1, sort: 'earliest'} as const;
        const {fromCents} = findRides(services, view, {origin, dest}, query).days[
          DAYS_EITHER_SIDE
        ]!;
        return fromCents === null ? [] : [{origin, dest, date, fromCents}];
      });
  }

  function busiestElsewhere(): Ride[] {
    const size = ({leg}: Ride) => leg.route.trips.length;
    const busiest = new Shortlist<Ride>(BUSIEST_ROUTES, (a, b) => size(a) > size(b));
    for (const route of board.routes.all()) {
      if (busiest.cutoff && route.trips.length <= size(busiest.cutoff)) continue;
      const dropoff = route.stops.length - 1;
      const ride = nextRide({route, pickup: 0, dropoff, pickupGap: 0, dropoffGap: 0});
      if (ride) busiest.offer(ride);
    }
    return busiest.items;
  }

  const firsts = board.routes.legsFrom(campus).flatMap(leg => nextRide(leg) ?? []);
  const soonest = new Shortlist(SUGGESTED_TRIPS, precedes);
  for (const first of firsts) {
    let ride: Ride | undefined = first;
    for (; ride; ride = nextRide(ride.leg, ride.row + 1)) {
      if (soonest.cutoff && ride.pickupAt > soonest.cutoff.pickupAt) break;
      soonest.offer(ride);
    }
  }
  return {
    trips: soonest.items.map(ride => toMatch(services.geography, board, ride)),
    routes:
      firsts.length > 0
        ? routesOf(firsts, () => campus)
        : routesOf(busiestElsewhere(), ({stops}) => places.place(stops[0]!)),
  };
}
