import {CLOSE_MILES, MINUTE, NEAR_MILES} from '@carpool/core';
import {straightMiles} from '../../geo/roads/distance';
import {FAR, toGap, totalGap, type Journey, type Leg, type Reach, type Route} from './ride';

export const NEAR = {min: 0, max: toGap(NEAR_MILES)};
const BEYOND = {min: NEAR.max + 1, max: toGap(CLOSE_MILES)};

export const MATCH: Reach = {pickup: NEAR, dropoff: NEAR};
export const FAR_DROPOFF: Reach = {pickup: NEAR, dropoff: BEYOND};
export const FAR_PICKUP: Reach = {pickup: BEYOND, dropoff: NEAR};
const OWN_END_ADVANTAGE = toGap(5);

/** The two gaps together may be at most half the rider's own straight-line distance. */
export const maxTotalGap = ({origin, dest}: Journey) =>
  Math.floor((straightMiles(origin, dest) / 2) * 10);

/** Where a rider would join and leave a route, or undefined if it isn't heading her way. */
export const matchingLeg = <On extends Route>(route: On, maxTotal: number) =>
  bestLeg(route, MATCH, maxTotal);

/** The same for a route that fails to match only because one gap is too long. */
export function closeLeg<On extends Route>(route: On, maxTotal: number): Leg<On> | undefined {
  const one = bestLeg(route, FAR_DROPOFF, maxTotal);
  const other = bestLeg(route, FAR_PICKUP, maxTotal);
  // A route that matches is within both reaches.
  if (!one || !other) return one ?? other;
  if (matchingLeg(route, maxTotal)) return undefined;
  return totalGap(other) < totalGap(one) ? other : one;
}

export const isClose = (leg: Leg) => leg.pickupGap > NEAR.max || leg.dropoffGap > NEAR.max;

/** The pickup and later drop-off with the smallest gaps, or the trip's own ends if near and nearly as good. */
function bestLeg<On extends Route>(route: On, reach: Reach, maxTotal: number): Leg<On> | undefined {
  const {stopCount, pickupCount} = route;
  const maxPickupGap = reach.pickup.max;
  const maxDropoffGap = reach.dropoff.max;
  let pickup = 0;
  let pickupGap = FAR;
  let dropoff = 0;
  let dropoffGap = FAR;
  // The best pickup among the stops so far.
  let nearest = 0;
  let nearestGap = FAR;
  for (let stop = route.nextInReach(0); stop < stopCount; stop = route.nextInReach(stop + 1)) {
    const toDest = route.gapToDest(stop);
    if (toDest <= maxDropoffGap && nearestGap + toDest < pickupGap + dropoffGap) {
      pickup = nearest;
      pickupGap = nearestGap;
      dropoff = stop;
      dropoffGap = toDest;
    }
    const fromOrigin = route.gapFromOrigin(stop);
    if (fromOrigin <= maxPickupGap && fromOrigin < nearestGap && stop < pickupCount) {
      nearest = stop;
      nearestGap = fromOrigin;
    }
  }
  if (pickupGap + dropoffGap > maxTotal) return undefined;

  const startGap = route.gapFromOrigin(0);
  if (startGap <= Math.min(pickupGap + OWN_END_ADVANTAGE, NEAR.max, maxTotal - dropoffGap)) {
    pickup = 0;
    pickupGap = startGap;
  }
  const endGap = route.gapToDest(stopCount - 1);
  if (endGap <= Math.min(dropoffGap + OWN_END_ADVANTAGE, NEAR.max, maxTotal - pickupGap)) {
    dropoff = stopCount - 1;
    dropoffGap = endGap;
  }
  return toLeg(route, pickup, dropoff, pickupGap, dropoffGap);
}

export const toLeg = <On extends Route>(
  route: On,
  pickup: number,
  dropoff: number,
  pickupGap = 0,
  dropoffGap = 0,
): Leg<On> => ({
  route,
  pickup,
  dropoff,
  pickupGap,
  dropoffGap,
  toPickup: route.minutesTo(pickup) * MINUTE,
  toDropoff: route.minutesTo(dropoff) * MINUTE,
  legMiles: route.milesTo(dropoff) - route.milesTo(pickup),
  tripMiles: route.milesTo(route.stopCount - 1),
});
