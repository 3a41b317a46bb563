import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {roundMiles} from './distance';
import {network, streets, sweep} from './road-map';
import {NEIGHBOURHOOD_MILES} from './streets';

export interface NearbyPlace {
  place: Place;
  miles: number;
}

/** `centre` itself, then every listed place within `limit` road miles, nearest first. */
export function placesByRoad(centre: Place, limit: number, directory: Directory): NearbyPlace[] {
  const shortest = new Map<Place, number>();
  const offer = (place: Place, miles: number) => {
    if (place.id === centre.id || miles > limit) return;
    shortest.set(place, Math.min(miles, shortest.get(place) ?? Infinity));
  };

  for (const {place} of directory.around(centre, NEIGHBOURHOOD_MILES)) {
    offer(place, streets().milesBetween(centre, place) ?? Infinity);
  }
  sweep().run({
    weights: network().miles,
    starts: directory.accessOf(centre).map(({node, miles}) => ({node, total: miles})),
    visit(node, total) {
      if (total > limit) return 'stop';
      directory.eachAt(node, ({place}, miles) => offer(place, total + miles));
      return 'expand';
    },
  });

  const others = [...shortest]
    .sort((a, b) => a[1] - b[1])
    .map(([place, miles]) => ({place, miles: roundMiles(miles)}));
  return [{place: centre, miles: 0}, ...others];
}
