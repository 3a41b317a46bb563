import {pickupStops, type Place} from '@carpool/core';
import type {Geography, RouteStop} from '../../geo/geography';
import {bestPair, gapAllowance, NEAR_MILES, nearDest, nearOrigin, toGap} from './best-pair';
import type {Journey} from './wanted-ride';

/** Search's rule, for one route that is already at hand. */
export function matchStops(geography: Geography, stops: RouteStop[], {origin, dest}: Journey) {
  const around = (centre: Place, toNearness: (gap: number) => number) => {
    const near = geography.placesWithin(centre, NEAR_MILES);
    return new Map(near.map(({place, miles}) => [place.id, toNearness(toGap(miles))]));
  };
  const [fromOrigin, toDest] = [around(origin, nearOrigin), around(dest, nearDest)];
  const pair = bestPair(
    {
      places: Int32Array.from(stops.keys()),
      start: 0,
      stopCount: stops.length,
      pickupCount: pickupStops(stops).length,
    },
    {
      nearness: Uint16Array.from(
        stops,
        ({place: {id}}) => (fromOrigin.get(id) ?? 0) + (toDest.get(id) ?? 0),
      ),
      allowance: gapAllowance(origin, dest),
    },
  );
  return pair && {pickup: stops[pair.pickup]!, dropoff: stops[pair.dropoff]!};
}
