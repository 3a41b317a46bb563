import {CLOSE_MILES, type Place} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import type {Geography} from '../../../geo/geography';
import {straightMiles} from '../../../geo/roads/distance';
import {FAR, toGap} from '../ride';
import {Numbering} from './numbering';

const STRIPS_PER_DEGREE = 3;
const CACHED_NEIGHBOURS = 4_000_000;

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

/** The stops within the longest reach of a place. */
export interface Neighbours {
  /** Place numbers and their gaps, in turn, nearest first. */
  gaps: Int32Array;
  timeZones: string[];
  /** How many places had a number when this was last known to be whole. */
  placeCount: number;
}

/** The places where routes stop, by number, and their distances from the places searched for. */
export class StopPlaces {
  private readonly numbers = new Numbering<string>();
  private readonly ids: string[] = [];
  private readonly places: (Place | undefined)[] = [];
  /** The geography measures the way to these only when it is given them. */
  private readonly minorPlaces: Place[] = [];
  /** Two a place. A campus that is moved keeps its first, which its routes were filed under. */
  private readonly masks: number[] = [];
  /** Two a place: from the origin and to the destination. `FAR` between searches. */
  private gaps = new Uint16Array(0);
  private readonly neighbours = new LRUCache<string, Neighbours>({
    maxSize: CACHED_NEIGHBOURS,
    sizeCalculation: ({gaps}) => gaps.length + 100,
  });
  private version: number;

  constructor(private readonly geography: Geography) {
    this.version = geography.version;
  }

  /** `stored` stands in for a campus that is no longer listed. */
  numberOf(id: string, stored?: Place): number {
    const no = this.numbers.assign(id);
    const place = (this.places[no] ??= this.geography.place(id) ?? stored);
    if (no === this.ids.length) {
      const {latitudes, longitudes} = place ? maskOf(place) : EVERYWHERE;
      this.ids.push(id);
      if (place && this.geography.isMinor(place)) this.minorPlaces.push(place);
      this.masks.push(latitudes, longitudes);
      if (this.gaps.length <= 2 * no) this.gaps = new Uint16Array(4 * no + 2).fill(FAR);
    }
    return no;
  }

  /** Takes a route's end, or a stop found through `around`. */
  place(no: number): Place {
    return this.places[no]!;
  }

  addToMask(mask: MapMask, no: number): void {
    mask.latitudes |= this.masks[2 * no]!;
    mask.longitudes |= this.masks[2 * no + 1]!;
  }

  gapFromOrigin(no: number): number {
    return this.gaps[2 * no]!;
  }

  gapToDest(no: number): number {
    return this.gaps[2 * no + 1]!;
  }

  /** Runs `look` while the places within reach know their gaps. */
  withGaps<Result>(
    origin: Neighbours,
    dest: Neighbours | undefined,
    reach: number,
    look: () => Result,
  ) {
    const write = (isSet: boolean) =>
      [origin, dest].forEach((near, side) => {
        const [all, some] = [this.gaps, near?.gaps ?? NONE];
        for (let at = 0; at < some.length && some[at + 1]! <= reach; at += 2) {
          all[2 * some[at]! + side] = isSet ? some[at + 1]! : FAR;
        }
      });
    write(true);
    try {
      return look();
    } finally {
      write(false);
    }
  }

  withDestination<Result>(no: number, look: () => Result): Result {
    this.gaps[2 * no + 1] = 0;
    try {
      return look();
    } finally {
      this.gaps[2 * no + 1] = FAR;
    }
  }

  around(centre: Place): Neighbours {
    if (this.version !== this.geography.version) this.followCampuses();
    let near = this.neighbours.get(centre.id);
    if (!near || this.hasNewStop(centre, near)) {
      const isStop = ({id}: Place) => this.numbers.find(id) !== undefined;
      const stops = this.geography
        .placesWithin(centre, CLOSE_MILES, {among: isStop, also: this.minorPlaces})
        .slice(isStop(centre) ? 0 : 1);
      near = {
        gaps: Int32Array.from(
          stops.flatMap(({place, miles}) => [this.numbers.find(place.id)!, toGap(miles)]),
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
      if (place && straightMiles(centre, place) <= CLOSE_MILES + 1) return true;
    }
    return false;
  }

  private followCampuses(): void {
    this.version = this.geography.version;
    this.neighbours.clear();
    this.ids.forEach((id, no) => (this.places[no] = this.geography.place(id) ?? this.places[no]));
  }
}

const NONE = new Int32Array(0);
