import {
  CLOSE_MILES,
  fareFor,
  NEAR_MILES,
  pickupStops,
  type Place,
  type SearchFilters,
} from '@carpool/core';
import type {Geography, RouteStop} from '../../geo/geography';
import {leastRoadMiles} from '../../geo/roads/distance';
import {filtersFor, passesAll} from './filters';
import {closeLeg, isClose, matchingLeg, maxTotalGap} from './matching';
import {
  FAR,
  milesCovering,
  pickupDay,
  toGap,
  toMiles,
  type Journey,
  type Leg,
  type Route,
  type Trip,
} from './ride';

// Search's rule and filters, for one trip that is already at hand. Whether the trip is open and
// who is blocked or suspended are the caller's to check.

type Gaps = (stop: number) => number;

/** The gaps of the stops within `reach` road miles of a place. */
function roadGaps(geography: Geography, stops: RouteStop[], centre: Place, reach: number): Gaps {
  const near = geography.placesWithin(
    centre,
    milesCovering(toGap(reach)),
    stops.map(({place}) => place),
  );
  const gaps = new Map(near.map(({place, miles}) => [place.id, toGap(miles)]));
  return stop => gaps.get(stops[stop]!.place.id) ?? FAR;
}

/** No gap by road is shorter than these. */
function leastGaps(stops: RouteStop[], centre: Place): Gaps {
  const gaps = stops.map(({place}) => toGap(leastRoadMiles(centre, place)));
  return stop => gaps[stop]!;
}

const routeOf = (stops: RouteStop[], gapFromOrigin: Gaps, gapToDest: Gaps): Route => ({
  stopCount: stops.length,
  pickupCount: pickupStops(stops).length,
  placeAt: stop => stops[stop]!.place,
  minutesTo: stop => stops[stop]!.minutes,
  milesTo: stop => stops[stop]!.miles,
  nextInReach: stop => stop,
  gapFromOrigin,
  gapToDest,
});

/**
 * Where a rider would join and leave these stops, if they match her journey. The roads around an
 * end are searched only if a stop other than that very place could be the best.
 */
export function matchFor(
  geography: Geography,
  stops: RouteStop[],
  journey: Journey,
): Leg | undefined {
  const endAt = (place: Place) => ({place, gaps: leastGaps(stops, place), isByRoad: false});
  const [from, to] = [endAt(journey.origin), endAt(journey.dest)];
  const isSure = (end: typeof from, stop: number) =>
    end.isByRoad || stops[stop]!.place.id === end.place.id;
  for (;;) {
    const leg = matchingLeg(routeOf(stops, from.gaps, to.gaps), maxTotalGap(journey));
    if (!leg || (isSure(from, leg.pickup) && isSure(to, leg.dropoff))) return leg;
    const unsure = isSure(from, leg.pickup) ? to : from;
    unsure.gaps = roadGaps(geography, stops, unsure.place, NEAR_MILES);
    unsure.isByRoad = true;
  }
}

/** The same, or else where they get her close. It is the same for all who ask for the journey. */
export function legFor(
  geography: Geography,
  stops: RouteStop[],
  journey: Journey,
): Leg | undefined {
  const gapsOf = (place: Place) => roadGaps(geography, stops, place, CLOSE_MILES);
  return (
    matchFor(geography, stops, journey) ??
    closeLeg(routeOf(stops, gapsOf(journey.origin), gapsOf(journey.dest)), maxTotalGap(journey))
  );
}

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
  const day = pickupDay(trip, leg);
  const {date} = day;
  if (date < wanted.date || date > (wanted.lastDate ?? wanted.date)) return undefined;
  if (trip.seatsFree < wanted.seats || !passesAll(filtersFor(wanted, rider), trip, leg, day)) {
    return undefined;
  }
  return {date, pickup, dropoff, fareCents: fareFor(trip, leg), isClose: isClose(leg)};
}
