import {CLOSE_MILES, placeSchema, type Place} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import {setTimeout} from 'node:timers/promises';
import type {Geography} from '../../../geo/geography';
import {leastRoadMiles, ROUNDING_MILES, straightMiles} from '../../../geo/roads/distance';
import {serializerOf} from '../../../platform/http/serializer';
import {localDay} from '../local-days';
import {milesCovering, toGap, toMiles, type Gaps, type Journey} from '../ride';
import {Fragments} from './fragments';
import {headingsBetween, onwardHeadings} from './headings';
import {nearestFirst, neighbour, within, type Neighbours} from './neighbours';
import {Numbering} from './numbering';
import type {Area} from './route-entries';
import {RoutesAround} from './routes-around';
import type {RoutesByStop} from './routes-by-stop';

const CACHED_NEIGHBOURS = 5_000_000;
const placeJson = serializerOf(placeSchema);

interface Surroundings {
  /** Undefined if no route has ever stopped at the place itself. */
  centreNo: number | undefined;
  /** How far it looked. */
  maxGap: number;
  stops: Neighbours;
  timeZones: string[];
  /** How many places had a number when this was last known to be whole. */
  placeCount: number;
}

/** The places where routes stop, by number, and their distances from the places searched for. */
export class StopPlaces {
  readonly json = new Fragments();
  private readonly numbers = new Numbering<string>();
  private readonly ids: string[] = [];
  private readonly places: (Place | undefined)[] = [];
  /** The geography measures the way to these only when it is given them. */
  private readonly minorPlaces: Place[] = [];
  private readonly timeZones: string[] = [];
  /** Where each place was when its routes were filed, and the farthest that any has moved since. */
  private readonly filedAt: (Place | undefined)[] = [];
  private milesMoved = 0;
  private readonly neighbours = new LRUCache<string, Surroundings>({
    maxSize: CACHED_NEIGHBOURS,
    sizeCalculation: ({stops}) => stops.length + 100,
  });
  private rings = new WeakMap<Gaps, RoutesAround>();
  private version: number;

  constructor(
    private readonly geography: Geography,
    private readonly byStop: RoutesByStop,
  ) {
    this.version = geography.version;
  }

  /** `stored` stands in for a campus that is no longer listed. */
  numberOf(id: string, stored?: Place): number {
    // The geography's own copy of an id compares quickest with those that it gives.
    const no = this.numbers.find(id) ?? this.numbers.assign(this.geography.place(id)?.id ?? id);
    if (!this.places[no]) this.store(no, this.geography.place(id) ?? stored);
    if (no === this.ids.length) {
      const place = this.places[no];
      this.ids.push(id);
      if (place && this.geography.isMinor(place)) this.minorPlaces.push(place);
      this.filedAt.push(place);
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

  /** Every place's number, from west to east along each degree of latitude. */
  inMapOrder(): number[] {
    const keys = this.places.map(place => (place ? 360 * Math.floor(place.lat) + place.lng : 0));
    return [...keys.keys()].sort((one, other) => keys[one]! - keys[other]!);
  }

  onwardHeadings(nos: number[]): number[] {
    return onwardHeadings(nos.map(no => this.filedAt[no]));
  }

  /** The headings that a leg of this journey can have, if its gaps are this long together at most. */
  headingsOf({origin, dest}: Journey, totalGap: number): number {
    const eachEnd = ROUNDING_MILES + this.milesMoved;
    return headingsBetween(origin, dest, toMiles(totalGap) + 2 * eachEnd);
  }

  /** Looks at least as far as `maxGap`. */
  around(centre: Place, maxGap: number): Surroundings {
    if (this.version !== this.geography.version) this.followCampuses();
    let near = this.neighbours.get(centre.id);
    if (!near || near.maxGap < maxGap || this.hasNewStop(centre, near)) {
      near = this.measure(centre, maxGap);
      this.neighbours.set(centre.id, near);
    }
    return near;
  }

  /** The routes that stop in a ring around a place, no farther out than `maxGap`. Pass a constant `ring`, since its lists are kept by it. */
  routesIn({centreNo, stops}: Surroundings, ring: Gaps, maxGap: number): Area {
    if (centreNo === undefined || maxGap < ring.max) {
      return this.byStop.at(within(stops, ring.min, Math.min(ring.max, maxGap)));
    }
    let routes = this.rings.get(ring);
    if (!routes) this.rings.set(ring, (routes = new RoutesAround(this.byStop, ring)));
    return routes.of(centreNo, stops);
  }

  /** Looks around each stop in turn, between other work, so that few searches have to. */
  async measureAhead(): Promise<void> {
    for (const id of [...this.ids]) {
      await setTimeout(0, undefined, {ref: false});
      const place = this.geography.place(id);
      if (place) this.around(place, toGap(CLOSE_MILES));
    }
  }

  private measure(centre: Place, maxGap: number): Surroundings {
    const [stops, timeZones] = [[] as number[], new Set([centre.timeZone])];
    const near = this.geography.measureAround(centre, milesCovering(maxGap), this.minorPlaces);
    for (const {place, miles} of near) {
      const no = this.numbers.find(place.id);
      if (no === undefined) continue;
      stops.push(neighbour(no, toGap(miles)));
      timeZones.add(place.timeZone);
    }
    return {
      centreNo: this.numbers.find(centre.id),
      maxGap,
      stops: nearestFirst(stops),
      timeZones: [...timeZones],
      placeCount: this.ids.length,
    };
  }

  private hasNewStop(centre: Place, near: Surroundings): boolean {
    for (; near.placeCount < this.ids.length; near.placeCount++) {
      const place = this.places[near.placeCount];
      if (place && leastRoadMiles(centre, place) <= toMiles(near.maxGap)) return true;
    }
    return false;
  }

  private followCampuses(): void {
    this.version = this.geography.version;
    this.neighbours.clear();
    this.rings = new WeakMap();
    this.ids.forEach((id, no) => this.store(no, this.geography.place(id) ?? this.places[no]));
  }

  private store(no: number, place: Place | undefined): void {
    if (place && place !== this.places[no]) this.json.set(no, placeJson(place));
    const filedAt = this.filedAt[no];
    if (filedAt) this.milesMoved = Math.max(this.milesMoved, straightMiles(filedAt, place!));
    this.places[no] = place;
    // The one copy of the zone's name, which compares quickest.
    this.timeZones[no] = localDay(0, place?.timeZone ?? 'UTC').timeZone;
  }
}
