import type {Place} from '@carpool/core';
import type {Point} from '../roads/distance';
import {accessAt} from '../roads/road-map';
import type {Access} from '../roads/streets';
import {campusListing, type Campus} from './campus-listing';
import type {Listing} from './listing';
import {gazetteer, PlaceList, townAreas} from './place-list';
import {hasZip} from './zips';

/** Every listed place: the towns and airports that ship with the server, and a set of campuses. */
export class Directory {
  readonly lists: PlaceList[];

  constructor(campuses: Campus[]) {
    this.lists = [gazetteer(), new PlaceList(campuses.map(campusListing))];
  }

  /** Builds the indexes that would otherwise wait for their first use. */
  warmUp(): void {
    for (const {names, points, access} of this.lists)
      for (const build of [names, points, access]) build();
  }

  get(id: string): Place | undefined {
    return this.lists.find(list => list.positions.has(id))?.get(id)?.place;
  }

  /** A neighbourhood or census district, which has no ZIP code of its own. */
  isDistrict(listing: Listing): boolean {
    return listing.place.kind === 'town' && !hasZip(listing);
  }

  /** Places within straight-line `miles`, nearest first. */
  around(point: Point, miles: number): {place: Place; miles: number}[] {
    return this.lists
      .flatMap(({points, listings}) =>
        points()
          .within(point, miles)
          .map(found => ({place: listings[found.at]!.place, miles: found.miles})),
      )
      .sort((a, b) => a.miles - b.miles);
  }

  /** Works for a place that is no longer listed too, such as a removed campus on an old trip. */
  accessOf(place: Place): Access[] {
    const list = this.lists.find(({positions}) => positions.has(place.id));
    return list ? list.access().of(list.positions.get(place.id)!) : accessAt(place);
  }

  /** Visits the places that join the highways at `node`, with their street miles from it. */
  eachAt(node: number, visit: (listing: Listing, miles: number) => void): void {
    for (const {access, listings} of this.lists) {
      access().eachAt(node, listings, visit);
    }
  }

  /** Visits the other towns that `node` lies inside, with the road miles to their centres. */
  eachAround(node: number, visit: (listing: Listing, miles: number) => void): void {
    townAreas().eachAt(node, gazetteer().listings, visit);
  }
}
