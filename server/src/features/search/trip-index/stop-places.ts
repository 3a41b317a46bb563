import {placeSchema, type Place} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import type {Geography} from '../../../geo/geography';
import {straightMiles} from '../../../geo/roads/distance';
import {jsonFragmentWriter} from '../../../platform/http/serializer';
import {localDay} from '../local-days';
import {FAR, milesCovering, toGap, toMiles} from '../ride';
import {Numbering} from './numbering';

const STRIPS_PER_DEGREE = 3;
const CACHED_NEIGHBOURS = 5_000_000;
const writePlace = jsonFragmentWriter(placeSchema);

/** Roughly where some places lie: a bit for each strip of the map. The strips repeat after 32. */
export interface MapMask {
  latitudes: number;
  longitudes: number;
}

export const EVERYWHERE: MapMask = {latitudes: -1, longitudes: -1};

const maskOf = ({lat, lng}: Place): MapMask => ({
  latitudes: 1 << Math.floor(lat * STRIPS_PER_DEGREE),
  longitudes: 1 << Math.floor(lng * STRIPS_PER_DEGREE),
});

/** The stops around a place. */
export interface Neighbours {
  /** How far it looked. */
  maxGap: number;
  /** Each is a `neighbour`, and the nearest come first. */
  stops: Int32Array;
  timeZones: string[];
  /** How many places had a number when this was last known to be whole. */
  placeCount: number;
}

const GAP_BITS = 10;
const neighbour = (placeNo: number, gap: number) => (placeNo << GAP_BITS) | gap;
const placeNoOf = (stop: number) => stop >> GAP_BITS;
const gapOf = (stop: number) => stop & ((1 << GAP_BITS) - 1);

export const NOWHERE: Neighbours = {
  maxGap: 0,
  stops: new Int32Array(0),
  timeZones: [],
  placeCount: 0,
};

// A place's two gaps share a word, so that one read passes over a stop that is near neither end.
// Their bits are flipped, which makes that word 0.
const [FROM_ORIGIN, TO_DEST] = [0, 16];
export const gapFromOrigin = (word: number) => (~word >> FROM_ORIGIN) & FAR;
export const gapToDest = (word: number) => (~word >> TO_DEST) & FAR;

/** The numbers of the places whose gaps lie between two limits. */
export function within({stops}: Neighbours, minGap: number, maxGap: number): number[] {
  const placeNos: number[] = [];
  for (let at = 0; at < stops.length && gapOf(stops[at]!) <= maxGap; at++) {
    if (gapOf(stops[at]!) >= minGap) placeNos.push(placeNoOf(stops[at]!));
  }
  return placeNos;
}

/** The places where routes stop, by number, and their distances from the places searched for. */
export class StopPlaces {
  private readonly numbers = new Numbering<string>();
  private readonly ids: string[] = [];
  private readonly places: (Place | undefined)[] = [];
  /** The geography measures the way to these only when it is given them. */
  private readonly minorPlaces: Place[] = [];
  private readonly timeZones: string[] = [];
  private readonly fragments: (string | undefined)[] = [];
  /** Two a place. A campus that is moved keeps its first, which its routes were filed under. */
  private readonly masks: number[] = [];
  /** By place, as `setGaps` left them. */
  gaps = new Int32Array(0);
  private readonly neighbours = new LRUCache<string, Neighbours>({
    maxSize: CACHED_NEIGHBOURS,
    sizeCalculation: ({stops}) => stops.length + 100,
  });
  private version: number;

  constructor(private readonly geography: Geography) {
    this.version = geography.version;
  }

  /** `stored` stands in for a campus that is no longer listed. */
  numberOf(id: string, stored?: Place): number {
    const no = this.numbers.assign(id);
    if (!this.places[no]) this.store(no, this.geography.place(id) ?? stored);
    if (no === this.ids.length) {
      const place = this.places[no];
      const {latitudes, longitudes} = place ? maskOf(place) : EVERYWHERE;
      this.ids.push(id);
      if (place && this.geography.isMinor(place)) this.minorPlaces.push(place);
      this.masks.push(latitudes, longitudes);
      if (this.gaps.length <= no) this.gaps = new Int32Array(no + 128);
    }
    return no;
  }

  /** Takes a route's end, or a stop found through `around`. */
  place(no: number): Place {
    return this.places[no]!;
  }

  /** Saves a search from reading the place itself for every route. */
  timeZone(no: number): string {
    return this.timeZones[no]!;
  }

  json(no: number): string {
    return (this.fragments[no] ??= writePlace(this.place(no)));
  }

  /** Every place's number, from west to east along each degree of latitude. */
  inMapOrder(): number[] {
    const keys = this.places.map(place => (place ? 360 * Math.floor(place.lat) + place.lng : 0));
    return [...keys.keys()].sort((one, other) => keys[one]! - keys[other]!);
  }

  addToMask(mask: MapMask, no: number): void {
    mask.latitudes |= this.masks[2 * no]!;
    mask.longitudes |= this.masks[2 * no + 1]!;
  }

  /** Every place beyond `maxGap` is `FAR`. */
  setGaps(origin: Neighbours, dest: Neighbours, maxGap: number): void {
    this.gaps.fill(0);
    this.writeGaps(origin.stops, FROM_ORIGIN, maxGap);
    this.writeGaps(dest.stops, TO_DEST, maxGap);
  }

  private writeGaps(stops: Int32Array, side: number, maxGap: number): void {
    const {gaps} = this;
    for (let at = 0; at < stops.length && gapOf(stops[at]!) <= maxGap; at++) {
      gaps[placeNoOf(stops[at]!)]! ^= (FAR ^ gapOf(stops[at]!)) << side;
    }
  }

  withDestination(no: number, look: () => void): void {
    this.gaps[no]! ^= FAR << TO_DEST;
    look();
    this.gaps[no]! ^= FAR << TO_DEST;
  }

  /** Looks at least as far as `maxGap`. */
  around(centre: Place, maxGap: number): Neighbours {
    if (this.version !== this.geography.version) this.followCampuses();
    let near = this.neighbours.get(centre.id);
    if (!near || near.maxGap < maxGap || this.hasNewStop(centre, near)) {
      const isStop = ({id}: Place) => this.numbers.find(id) !== undefined;
      const stops = this.geography
        .placesWithin(centre, milesCovering(maxGap), {among: isStop, also: this.minorPlaces})
        .slice(isStop(centre) ? 0 : 1);
      near = {
        maxGap,
        stops: new Int32Array(
          stops.map(({place, miles}) => neighbour(this.numbers.find(place.id)!, toGap(miles))),
        ),
        timeZones: [...new Set([centre.timeZone, ...stops.map(({place}) => place.timeZone)])],
        placeCount: this.ids.length,
      };
      this.neighbours.set(centre.id, near);
    }
    return near;
  }

  /** No road is shorter than the straight line, and the extra mile covers rounding. */
  private hasNewStop(centre: Place, near: Neighbours): boolean {
    for (; near.placeCount < this.ids.length; near.placeCount++) {
      const place = this.places[near.placeCount];
      if (place && straightMiles(centre, place) <= toMiles(near.maxGap) + 1) return true;
    }
    return false;
  }

  private followCampuses(): void {
    this.version = this.geography.version;
    this.neighbours.clear();
    this.ids.forEach((id, no) => this.store(no, this.geography.place(id) ?? this.places[no]));
  }

  private store(no: number, place: Place | undefined): void {
    this.places[no] = place;
    // The one copy of the zone's name, which compares quickest.
    this.timeZones[no] = localDay(0, place?.timeZone ?? 'UTC').timeZone;
    this.fragments[no] = undefined;
  }
}
