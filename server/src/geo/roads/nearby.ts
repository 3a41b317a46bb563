import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {boxAround, ROUNDING_MILES, roundMiles} from './distance';
import {network, streets, sharedSearch} from './road-map';

export interface NearbyPlace {
  place: Place;
  miles: number;
}

/** `centre` itself, then in no order the possible stops and any of `also` within `limit` road miles. */
export function placesByRoad(
  centre: Place,
  limit: number,
  directory: Directory,
  also: readonly Place[],
): NearbyPlace[] {
  const search = sharedSearch();
  search.run({
    weights: network().miles,
    starts: directory.accessOf(centre).map(({node, miles}) => ({node, total: miles})),
    visit: (_node, total) => (total > limit ? 'stop' : 'expand'),
  });
  const milesTo = (node: number) => search.totalAt(node);

  const found = [{place: centre, miles: 0}];
  const offer = (place: Place, byHighway: number) => {
    const miles = Math.min(byHighway, streets().milesBetween(centre, place) ?? Infinity);
    if (miles <= limit && place.id !== centre.id) found.push({place, miles: roundMiles(miles)});
  };
  const box = boxAround(centre, limit + ROUNDING_MILES);
  for (const {points, listings, access} of directory.lists) {
    for (const at of points().inside(box)) offer(listings[at]!.place, access().least(at, milesTo));
  }
  for (const place of also) {
    const ways = directory.accessOf(place).map(({node, miles}) => milesTo(node) + miles);
    offer(place, Math.min(...ways));
  }
  return found;
}
