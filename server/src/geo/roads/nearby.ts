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

export interface NearbyChoice {
  /** Keeps only some of the possible stops. Such a list is not cached. */
  among?: (place: Place) => boolean;
  /** Minor places to measure too. */
  also?: readonly Place[];
}

/** `centre` itself, then the chosen places within `limit` road miles, nearest first. */
export function placesByRoad(
  centre: Place,
  limit: number,
  directory: Directory,
  {among = () => true, also = []}: NearbyChoice = {},
): NearbyPlace[] {
  const shortest = new Map<Place, number>();
  const offer = (place: Place, miles: number) => {
    if (place.id === centre.id || miles > limit) return;
    shortest.set(place, Math.min(miles, shortest.get(place) ?? Infinity));
  };

  for (const {place} of directory.around(centre, NEIGHBOURHOOD_MILES)) {
    if (among(place)) offer(place, streets().milesBetween(centre, place) ?? Infinity);
  }
  let totalSoFar = 0;
  // A place joins the highways at several nodes, so each is looked at once, after the search.
  const beside = new Map<Listing, number>();
  const offerBeside = (listing: Listing, streetMiles: number) => {
    const miles = totalSoFar + streetMiles;
    if (miles <= limit && miles < (beside.get(listing) ?? Infinity)) beside.set(listing, miles);
  };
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
  for (const [{place}, miles] of beside) if (among(place)) offer(place, miles);
  for (const place of also) {
    offer(place, streets().milesBetween(centre, place) ?? Infinity);
    for (const {node, miles} of directory.accessOf(place))
      offer(place, sharedSearch().totalAt(node) + miles);
  }

  const found = [...shortest]
    .sort((a, b) => a[1] - b[1])
    .map(([place, miles]) => ({place, miles: roundMiles(miles)}));
  return [{place: centre, miles: 0}, ...found];
}
