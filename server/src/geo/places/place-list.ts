import type {Place} from '@carpool/core';
import {once} from '../loading/cache';
import {readGeoFile} from '../loading/geo-files';
import {AccessTable, packAccess, type AccessFile} from '../roads/access-table';
import {PointIndex} from '../roads/point-index';
import {accessAt, network} from '../roads/road-map';
import {listingOf, type Listing, type PlaceRecord} from './listing';
import {NameIndex, packNames, type NamesFile} from './name-index';
import {bisect} from './packed-strings';
import {packTable, PlaceTable, type TableFile} from './place-table';

/** The places that can be stops come first. The minor ones follow, in order of id. */
export interface PlacesFile extends TableFile {
  stopSizes: number[];
}

/** A fixed list of places, with indexes that are built on first use. */
export class PlaceList {
  readonly table: PlaceTable;
  /** The places that can be stops, which keep their positions. */
  readonly listings: readonly Listing[];
  readonly names: () => NameIndex;
  readonly access: () => AccessTable;
  readonly points = once(() => new PointIndex(this.listings.length, this.table.pointAt));
  private readonly stopPositions: ReadonlyMap<string, number>;

  constructor(file: PlacesFile, loadNames: () => NamesFile, loadAccess: () => AccessFile) {
    this.table = new PlaceTable(file);
    this.listings = file.stopSizes.map((size, at) => listingOf(this.table.placeAt(at), size));
    this.stopPositions = new Map(this.listings.map(({place}, at) => [place.id, at]));
    this.names = once(() => new NameIndex(loadNames()));
    this.access = once(
      () => new AccessTable(loadAccess(), network().nodeCount, this.listings.length),
    );
  }

  isStop(id: string): boolean {
    return this.stopPositions.has(id);
  }

  positionOf(id: string): number | undefined {
    return this.stopPositions.get(id) ?? this.minorPositionOf(id);
  }

  placeAt(at: number): Place {
    return this.listings[at]?.place ?? this.table.placeAt(at);
  }

  private minorPositionOf(id: string): number | undefined {
    const {ids, count} = this.table;
    const at = bisect(this.listings.length, count, other => ids.get(other) < id);
    return at < count && ids.get(at) === id ? at : undefined;
  }
}

/** A list in which every place can be a stop. */
export const listOfStops = (records: PlaceRecord[]) =>
  new PlaceList(
    {...packTable(records), stopSizes: records.map(({size}) => size)},
    () => packNames(records),
    () => packAccess(records.map(({place}) => accessAt(place))),
  );

/** Main towns, largest first, then airports, then the minor towns and campuses. */
export const gazetteer = once(
  () =>
    new PlaceList(
      readGeoFile<PlacesFile>('places'),
      () => readGeoFile<NamesFile>('names'),
      () => readGeoFile<AccessFile>('access'),
    ),
);

/** The highway nodes inside each main town, by its position in the gazetteer. */
export const townAreas = once(
  () => new AccessTable(readGeoFile<AccessFile>('areas'), network().nodeCount),
);

/** Largest first. */
export const mainTowns = once(() =>
  gazetteer().listings.filter(({place}) => place.kind === 'town'),
);

export const mainTownPoints = once(
  () => new PointIndex(mainTowns().length, gazetteer().table.pointAt),
);

export const minorPoints = once(() => {
  const {table, listings} = gazetteer();
  return new PointIndex(table.count - listings.length, at => table.pointAt(listings.length + at));
});
