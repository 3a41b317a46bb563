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
import type {IndexedLeg, IndexView} from './trip-index';

const SUGGESTED_TRIPS = 10;
const SUGGESTED_ROUTES = 6;
/** Several routes can join the same two places, so look at more than are shown. */
const BUSIEST_ROUTES = 5 * SUGGESTED_ROUTES;

interface NextPickup {
  leg: IndexedLeg;
  at: number;
}

/** The next rides from the student's campus and where they go, or else the busiest routes. */
export function suggestRides(services: Services, view: IndexView): Suggestions {
  const campus = campusOf(services, view.viewer.schoolId);
  const fromCampus = view.legsFrom(campus, NEAR, route => {
    const dest = route.placeAt(route.stopCount - 1);
    return dest.id === campus.id
      ? undefined
      : matchingLeg(route, maxTotalGap({origin: campus, dest}));
  });
  const soonest = new FirstRides(SUGGESTED_TRIPS);
  for (const leg of fromCampus) {
    const until = (soonest.cutoff?.pickupAt ?? Infinity) - leg.toPickup + 1;
    for (const trip = leg.route.trips(0, until); trip.next();) soonest.add(trip, leg, 0);
  }
  const origin = soonest.items.length > 0 ? campus : undefined;
  const legs = origin
    ? fromCampus
    : view.routes().map(route => toLeg(route, 0, route.stopCount - 1));
  return {
    trips: toMatches(services.settings, view, soonest.items),
    routes: toRoutes(services, view, busiest(legs), origin),
  };
}

/** The next pickup on each of the routes that have the most trips. */
function busiest(legs: IndexedLeg[]): NextPickup[] {
  const pickups = new Shortlist<NextPickup>(
    BUSIEST_ROUTES,
    (one, other) => (other.leg.route.tripCount - one.leg.route.tripCount || one.at - other.at) < 0,
  );
  for (const leg of legs) {
    if (pickups.cutoff && leg.route.tripCount < pickups.cutoff.leg.route.tripCount) continue;
    const trip = leg.route.trips(0, Infinity);
    if (trip.next()) pickups.offer({leg, at: pickupAt(trip, leg)});
  }
  return pickups.items;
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
