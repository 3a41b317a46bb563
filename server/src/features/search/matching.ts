import {CLOSE_MILES, MINUTE, NEAR_MILES} from '@carpool/core';
import {straightMiles} from '../../geo/roads/distance';
import {FAR, toGap, totalGap, type Journey, type Leg, type Reach, type Route} from './ride';

export const NEAR: Reach = {pickup: toGap(NEAR_MILES), dropoff: toGap(NEAR_MILES)};
export const FAR_DROPOFF: Reach = {...NEAR, dropoff: toGap(CLOSE_MILES)};
export const FAR_PICKUP: Reach = {...NEAR, pickup: toGap(CLOSE_MILES)};
const OWN_END_ADVANTAGE = toGap(5);

/** The two gaps together may be at most half the rider's own straight-line distance. */
export const maxTotalGap = ({origin, dest}: Journey) =>
  Math.floor((straightMiles(origin, dest) / 2) * 10);

/** Where a rider would join and leave a route, or undefined if it isn't heading her way. */
export const matchingLeg = <On extends Route>(route: On, maxTotal: number) =>
  bestLeg(route, NEAR, maxTotal);

/** The same for a route that fails to match only because one gap is too long. */
export function closeLeg<On extends Route>(route: On, maxTotal: number): Leg<On> | undefined {
  const [one, other] = [
    bestLeg(route, FAR_DROPOFF, maxTotal),
    bestLeg(route, FAR_PICKUP, maxTotal),
  ];
  if (!one || !other) return one ?? other;
  if (matchingLeg(route, maxTotal)) return undefined;
  return totalGap(other) < totalGap(one) ? other : one;
}

export const isClose = (leg: Leg) => leg.pickupGap > NEAR.pickup || leg.dropoffGap > NEAR.dropoff;

/** The pickup and later drop-off with the smallest gaps, or the trip's own ends if near and nearly as good. */
function bestLeg<On extends Route>(route: On, reach: Reach, maxTotal: number): Leg<On> | undefined {
  const {stopCount, pickupCount} = route;
  let [pickup, dropoff, pickupGap, dropoffGap] = [0, 0, FAR, FAR];
  let [nearest, nearestGap] = [0, FAR];
  for (let stop = 0; stop < stopCount; stop++) {
    const toDest = route.gapToDest(stop);
    if (toDest <= reach.dropoff && nearestGap + toDest < pickupGap + dropoffGap) {
      pickup = nearest;
      pickupGap = nearestGap;
      dropoff = stop;
      dropoffGap = toDest;
    }
    const fromOrigin = route.gapFromOrigin(stop);
    if (fromOrigin <= reach.pickup && fromOrigin < nearestGap && stop < pickupCount) {
      nearest = stop;
      nearestGap = fromOrigin;
    }
  }
  if (pickupGap + dropoffGap > maxTotal) return undefined;

  const startGap = route.gapFromOrigin(0);
  if (startGap <= Math.min(pickupGap + OWN_END_ADVANTAGE, NEAR.pickup, maxTotal - dropoffGap)) {
    pickup = 0;
    pickupGap = startGap;
  }
  const endGap = route.gapToDest(stopCount - 1);
  if (endGap <= Math.min(dropoffGap + OWN_END_ADVANTAGE, NEAR.dropoff, maxTotal - pickupGap)) {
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
