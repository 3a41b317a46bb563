import type {Place} from '@carpool/core';
import {once} from '../loading/cache';
import type {Point} from '../roads/distance';
import {accessAt} from '../roads/road-map';
import type {Access} from '../roads/streets';
import {campusRecord, type Campus} from './campus-record';
import {findTwin} from './campus-twins';
import type {Listing} from './listing';
import {markNamesakes} from './namesakes';
import {gazetteer, listOfStops, minorPoints, townAreas, type PlaceList} from './place-list';
import {hasZip} from './zips';

export const LARGE_AIRPORT_SIZE = 100_000;
/** A district such as North Stamford is a less useful name than the town next to it. */
const DISTRICT_SHARE = 0.1;

function isAirportCode(text: string): boolean {
  const {table} = gazetteer();
  const at =
    text.length === 3 ? gazetteer().positionOf(`airport:${text.toUpperCase()}`) : undefined;
  return at !== undefined && table.sizes[at]! >= LARGE_AIRPORT_SIZE;
}

/** Every listed place: those that ship with the server, and the participating schools' campuses. */
export class Directory {
  readonly schools: PlaceList;
  readonly lists: PlaceList[];
  /** For each campus in the gazetteer that is a participating school, its position in `schools`. */
  readonly twins: () => ReadonlyMap<number, number>;

  constructor(campuses: Campus[]) {
    const records = campuses.map(campus => campusRecord(campus, isAirportCode));
    markNamesakes(records);
    this.schools = listOfStops(records);
    this.lists = [gazetteer(), this.schools];
    this.twins = once(() => {
      const twins = new Map<number, number>();
      records.forEach((record, at) => {
        const twin = findTwin(record);
        if (twin !== undefined) twins.set(twin, at);
      });
      return twins;
    });
  }

  /** Builds the indexes that would otherwise wait for their first use. */
  warmUp(): void {
    for (const {names, points, access} of this.lists)
      for (const build of [names, points, access]) build();
    this.twins();
    minorPoints();
  }

  get(id: string): Place | undefined {
    const found = this.locate(id);
    return found?.list.placeAt(found.at);
  }

  /** A minor place is never chosen as a stop on the way, though a trip may go to it. */
  isMinor({id}: Place): boolean {
    return !gazetteer().isStop(id) && gazetteer().positionOf(id) !== undefined;
  }

  /** Its size, but less for a neighbourhood or census district, which has no ZIP code of its own. */
  fameOf(listing: Listing): number {
    const isDistrict = listing.place.kind === 'town' && !hasZip(listing);
    return listing.size * (isDistrict ? DISTRICT_SHARE : 1);
  }

  /** The possible stops within straight-line `miles`, nearest first. */
  around(point: Point, miles: number): {place: Place; miles: number}[] {
    return this.lists
      .flatMap(({points, listings}) =>
        points()
          .within(point, miles)
          .map(found => ({place: listings[found.at]!.place, miles: found.miles})),
      )
      .sort((a, b) => a.miles - b.miles);
  }

  /** The minor places within straight-line `miles`. */
  minorAround(point: Point, miles: number): Place[] {
    const {table, listings} = gazetteer();
    return minorPoints()
      .within(point, miles)
      .map(({at}) => table.placeAt(listings.length + at));
  }

  /** Works for a place that is no longer listed too, such as a removed campus on an old trip. */
  accessOf(place: Place): Access[] {
    const found = this.locate(place.id);
    return found ? found.list.access().of(found.at) : accessAt(place);
  }

  /** Visits the possible stops that join the highways at `node`, with their street miles from it. */
  eachAt(node: number, visit: (listing: Listing, miles: number) => void): void {
    for (const {access, listings} of this.lists) {
      access().eachAt(node, listings, visit);
    }
  }

  /** Visits the other towns that `node` lies inside, with the road miles to their centres. */
  eachAround(node: number, visit: (listing: Listing, miles: number) => void): void {
    townAreas().eachAt(node, gazetteer().listings, visit);
  }

  private locate(id: string): {list: PlaceList; at: number} | undefined {
    const list = this.schools.isStop(id) ? this.schools : gazetteer();
    const at = list.positionOf(id);
    return at === undefined ? undefined : {list, at};
  }
}
