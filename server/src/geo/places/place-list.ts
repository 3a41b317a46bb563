import {AccessTable, packAccess, type AccessFile} from '../roads/access-table';
import {PointIndex} from '../roads/point-index';
import {accessAt, network} from '../roads/road-map';
import {readGeoFile} from '../loading/geo-files';
import {listingOf, type Listing, type PlaceRow} from './listing';
import {NameIndex} from './name-index';
import {once} from '../loading/cache';

/** A fixed list of places, with indexes that are built on first use. */
export class PlaceList {
  readonly positions: ReadonlyMap<string, number>;
  readonly names = once(() => new NameIndex(this.listings));
  readonly points = once(
    () => new PointIndex(this.listings.length, at => this.listings[at]!.place),
  );
  readonly access: () => AccessTable;

  constructor(
    readonly listings: readonly Listing[],
    findAccess = () => packAccess(listings.map(({place}) => accessAt(place))),
  ) {
    this.positions = new Map(listings.map(({place}, at) => [place.id, at]));
    this.access = once(() => new AccessTable(findAccess(), network().nodeCount));
  }

  get(id: string): Listing | undefined {
    const at = this.positions.get(id);
    return at === undefined ? undefined : this.listings[at];
  }
}

/** Towns, largest first, then airports. */
export const gazetteer = once(
  () =>
    new PlaceList(readGeoFile<PlaceRow[]>('places').map(listingOf), () =>
      readGeoFile<AccessFile>('access'),
    ),
);

/** The highway nodes inside each town, by its position in the gazetteer. */
export const townAreas = once(
  () => new AccessTable(readGeoFile<AccessFile>('areas'), network().nodeCount),
);

export const townList = once(
  () => new PlaceList(gazetteer().listings.filter(({place}) => place.kind === 'town')),
);
