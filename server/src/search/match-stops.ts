import {pickupStops, type Place} from '@carpool/core';
import type {Geography, RouteStop} from '../geography';
import {bestPair, FAR, gapAllowance, NEAR_MILES, toGap} from './best-pair';
import type {Journey} from './wanted-ride';

/** Search's rule, for one route that is already at hand. */
export function matchStops(geography: Geography, stops: RouteStop[], {origin, dest}: Journey) {
  const gapsAround = (centre: Place) => {
    const near = geography.placesWithin(centre, NEAR_MILES);
    const gaps = new Map(near.map(({place, miles}) => [place.id, toGap(miles)]));
    return Int32Array.from(stops, ({place}) => gaps.get(place.id) ?? FAR);
  };
  const pair = bestPair(
    {
      places: Int32Array.from(stops.keys()),
      start: 0,
      stopCount: stops.length,
      pickupCount: pickupStops(stops).length,
    },
    {
      fromOrigin: gapsAround(origin),
      toDest: gapsAround(dest),
      allowance: gapAllowance(origin, dest),
    },
  );
  return pair && {pickup: stops[pair.pickup]!, dropoff: stops[pair.dropoff]!};
}
