import {dayIn, type Place, type Suggestions} from '@carpool/core';
import type {Services} from '../../platform/services';
import {campusOf} from '../members';
import {countDays} from './day-counts';
import {dayNumber} from './local-days';
import {matchingLeg, maxTotalGap, NEAR, toLeg} from './matching';
import {FirstRides} from './ranking';
import {toMatches} from './results-json';
import {pickupAt, type Journey} from './ride';
import {Search} from './search';
import {Shortlist} from './shortlist';
import type {IndexedLeg, IndexedRoute, IndexView} from './trip-index';

const SUGGESTED_TRIPS = 10;
const SUGGESTED_ROUTES = 6;
/** Several routes can join the same two places, so look at more than are shown. */
const BUSIEST_ROUTES = 5 * SUGGESTED_ROUTES;

interface NextPickup {
  leg: IndexedLeg;
  at: number;
}

/** The next pickup on each of the routes that have the most trips. */
class BusiestRoutes extends Shortlist<NextPickup> {
  constructor() {
    super(
      BUSIEST_ROUTES,
      (one, other) =>
        (other.leg.route.tripCount - one.leg.route.tripCount || one.at - other.at) < 0,
    );
  }

  mayTake({tripCount}: IndexedRoute): boolean {
    return tripCount >= (this.cutoff?.leg.route.tripCount ?? 0);
  }

  add(leg: IndexedLeg): void {
    const trip = leg.route.trips(0, Infinity);
    if (trip.next()) this.offer({leg, at: pickupAt(trip, leg)});
  }
}

/** The next rides from the student's campus and where they go, or else the busiest routes. */
export function suggestRides(services: Services, view: IndexView): Suggestions {
  const campus = campusOf(services, view.viewer.schoolId);
  const [soonest, busiest] = [new FirstRides(SUGGESTED_TRIPS), new BusiestRoutes()];
  view.eachRouteFrom(campus, NEAR, route => {
    const until = (soonest.cutoff?.pickupAt ?? Infinity) + 1;
    // A large campus has thousands of routes, and few are worth trying the rule on.
    if (!busiest.mayTake(route) && !route.trips(0, until).next()) return;
    const dest = route.placeAt(route.stopCount - 1);
    const leg = dest.id !== campus.id && matchingLeg(route, maxTotalGap({origin: campus, dest}));
    if (!leg) return;
    for (const trip = route.trips(0, until); trip.next();) soonest.add(trip, leg, 0);
    busiest.add(leg);
  });
  const origin = soonest.items.length > 0 ? campus : undefined;
  for (const route of origin ? [] : view.routes()) {
    if (busiest.mayTake(route)) busiest.add(toLeg(route, 0, route.stopCount - 1));
  }
  return {
    trips: toMatches(services.settings, view, soonest.items),
    routes: toRoutes(services, view, busiest.items, origin),
  };
}

/** Each journey once, on its next day, priced by the search that a tap will make. */
function toRoutes({geography}: Services, view: IndexView, pickups: NextPickup[], from?: Place) {
  const journeys = new Map<string, Journey & NextPickup>();
  for (const {leg, at} of pickups) {
    const [origin, dest] = [from ?? leg.route.placeAt(0), leg.route.placeAt(leg.dropoff)];
    if (!geography.place(origin.id) || !geography.place(dest.id)) continue;
    const key = `${origin.id} ${dest.id}`;
    if (at < (journeys.get(key)?.at ?? Infinity)) journeys.set(key, {origin, dest, leg, at});
  }
  return [...journeys.values()].slice(0, SUGGESTED_ROUTES).flatMap(({origin, dest, leg, at}) => {
    const date = dayIn(new Date(at), leg.route.placeAt(leg.pickup).timeZone);
    const days = {first: dayNumber(date), last: dayNumber(date)};
    const {fromCents} = countDays(new Search(view, {origin, dest}, {seats: 1}), days)[0]!;
    return fromCents === null ? [] : [{origin, dest, date, fromCents}];
  });
}
