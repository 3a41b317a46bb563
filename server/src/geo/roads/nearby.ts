import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import type {Listing} from '../places/listing';
import {roundMiles} from './distance';
import {network, streets, sharedSearch} from './road-map';
import {NEIGHBOURHOOD_MILES} from './streets';

export interface NearbyPlace {
  place: Place;
  miles: number;
}

/** The road miles to `centre` itself and the possible stops within `limit`, and to any of `also`. */
export function milesByRoad(
  centre: Place,
  limit: number,
  directory: Directory,
  also: readonly Place[],
): Map<Place, number> {
  const shortest = new Map([[centre, 0]]);
  const offer = (place: Place, miles: number) => {
    if (miles > limit || miles >= (shortest.get(place) ?? Infinity)) return;
    if (place.id !== centre.id) shortest.set(place, miles);
  };

  for (const {place} of directory.around(centre, NEIGHBOURHOOD_MILES)) {
    offer(place, streets().milesBetween(centre, place) ?? Infinity);
  }
  let totalSoFar = 0;
  const offerBeside = ({place}: Listing, streetMiles: number) =>
    offer(place, totalSoFar + streetMiles);
  sharedSearch().run({
    weights: network().miles,
    starts: directory.accessOf(centre).map(({node, miles}) => ({node, total: miles})),
    visit(node, total) {
      if (total > limit) return 'stop';
      totalSoFar = total;
      directory.eachAt(node, offerBeside);
      return 'expand';
    },
  });
  for (const place of also) {
    offer(place, streets().milesBetween(centre, place) ?? Infinity);
    for (const {node, miles} of directory.accessOf(place))
      offer(place, sharedSearch().totalAt(node) + miles);
  }
  return shortest;
}

export const nearestFirst = (distances: Map<Place, number>): NearbyPlace[] =>
  [...distances]
    .sort((a, b) => a[1] - b[1])
    .map(([place, miles]) => ({place, miles: roundMiles(miles)}));
