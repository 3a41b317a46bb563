import {
  CLOSE_MILES,
  dayIn,
  fareFor,
  NEAR_MILES,
  pickupStops,
  type Place,
  type SearchFilters,
} from '@carpool/core';
import type {Geography, RouteStop} from '../../geo/geography';
import {filtersFor, passesAll} from './filters';
import {dayNumber, localDay} from './local-days';
import {closeLeg, isClose, matchingLeg, maxTotalGap} from './matching';
import {
  FAR,
  milesCovering,
  toGap,
  toMiles,
  type Journey,
  type Leg,
  type Route,
  type Trip,
} from './ride';

// Search's rule and filters, for one trip that is already at hand. Whether the trip is open and
// who is blocked or suspended are the caller's to check.

/** The stops as a route, with the gaps of those within `reach` miles of the journey's ends. */
function routeFor(
  geography: Geography,
  stops: RouteStop[],
  journey: Journey,
  reach: number,
): Route {
  const gapsAround = (centre: Place) => {
    const near = geography.placesWithin(centre, milesCovering(toGap(reach)), {
      also: stops.map(({place}) => place),
    });
    const gaps = new Map(near.map(({place, miles}) => [place.id, toGap(miles)]));
    return (stop: number) => gaps.get(stops[stop]!.place.id) ?? FAR;
  };
  return {
    stopCount: stops.length,
    pickupCount: pickupStops(stops).length,
    placeAt: stop => stops[stop]!.place,
    minutesTo: stop => stops[stop]!.minutes,
    milesTo: stop => stops[stop]!.miles,
    nextInReach: stop => stop,
    gapFromOrigin: gapsAround(journey.origin),
    gapToDest: gapsAround(journey.dest),
  };
}

/** Where a rider would join and leave these stops, if they match her journey. */
export const matchFor = (
  geography: Geography,
  stops: RouteStop[],
  journey: Journey,
): Leg | undefined =>
  matchingLeg(routeFor(geography, stops, journey, NEAR_MILES), maxTotalGap(journey));

/** The same, or else where they get her close. It is the same for all who ask for the journey. */
export const legFor = (
  geography: Geography,
  stops: RouteStop[],
  journey: Journey,
): Leg | undefined =>
  matchFor(geography, stops, journey) ??
  closeLeg(routeFor(geography, stops, journey, CLOSE_MILES), maxTotalGap(journey));

export interface SavedSearch extends SearchFilters {
  date: string;
  lastDate?: string;
  seats: number;
}

/** The ride that a rider's search would list on that leg of a trip, as a match or a close ride. */
export function rideFor(trip: Trip, leg: Leg, wanted: SavedSearch, rider: {schoolId: string}) {
  const stop = (at: number, after: number, gap: number) => ({
    place: leg.route.placeAt(at),
    at: new Date(trip.departAt + after),
    milesAway: toMiles(gap),
  });
  const pickup = stop(leg.pickup, leg.toPickup, leg.pickupGap);
  const dropoff = stop(leg.dropoff, leg.toDropoff, leg.dropoffGap);
  const date = dayIn(pickup.at, pickup.place.timeZone);
  if (date < wanted.date || date > (wanted.lastDate ?? wanted.date)) return undefined;
  const day = localDay(dayNumber(date), pickup.place.timeZone);
  if (trip.seatsFree < wanted.seats || !passesAll(filtersFor(wanted, rider), trip, leg, day)) {
    return undefined;
  }
  return {date, pickup, dropoff, fareCents: fareFor(trip, leg), isClose: isClose(leg)};
}
