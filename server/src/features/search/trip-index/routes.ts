import {MINUTE, pickupStops, type Place} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {Lists} from './lists';
import {gapFromOrigin, gapToDest, isInReach, PLACE_BITS, placeNoOf} from './neighbours';
import type {OpenTrips} from './open-trips';
import type {RouteRow} from './queries';
import {RouteNumbers} from './route-numbers';
import {RoutesByStop} from './routes-by-stop';
import {StopPlaces} from './stop-places';
import {TripCursor} from './trip-rows';
import type {IndexedRoute} from './view';

/** The bits above the place hold 22 days. A trip is at most four drives across the country. */
const minutesOf = (word: number) => word >>> PLACE_BITS;

/** The routes that have open trips. */
export class Routes {
  readonly byStop = new RoutesByStop();
  readonly places: StopPlaces;
  readonly numbers = new RouteNumbers();
  /** By route: its pickup count, each stop's minutes above its place, then each stop's tenths of a mile. */
  readonly stops = new Lists();

  constructor(geography: Geography) {
    this.places = new StopPlaces(geography, this.byStop);
  }

  add({id, stopIds, stopMinutes, stopMiles, endPlaces}: RouteRow): void {
    for (const end of endPlaces) this.places.numberOf(end.id, end);
    const no = this.numbers.assign(id, endPlaces);
    const placeNos = stopIds.map(stopId => this.places.numberOf(stopId));
    this.stops.replace(no, [
      pickupStops(stopMinutes.map(minutes => ({minutes}))).length,
      ...stopMinutes.map((minutes, at) => (Math.round(minutes) << PLACE_BITS) | placeNos[at]!),
      ...stopMiles.map(miles => Math.round(10 * miles)),
    ]);
    this.byStop.add(no, placeNos, this.places.onwardHeadings(placeNos));
  }

  toLastPickup(no: number): number {
    const {words} = this.stops;
    const start = this.stops.start(no);
    return minutesOf(words[start + words[start]!]!) * MINUTE;
  }

  drop(id: number): void {
    const no = this.numbers.find(id)!;
    const first = this.stops.start(no) + 1;
    const stops = this.stops.words.subarray(first, first + countStops(this.stops, no));
    this.byStop.drop(no, stops.map(placeNoOf));
    this.stops.clear(no);
    this.numbers.release(id);
  }
}

/** Two words each. The shift drops the odd word, which is the pickup count. */
const countStops = (stops: Lists, routeNo: number) => stops.length(routeNo) >> 1;

/** Reads one route where it lies. */
export class StoredRoute implements IndexedRoute {
  readonly stopCount: number;
  private readonly words: Int32Array;
  private readonly first: number;

  constructor(
    private readonly open: OpenTrips,
    readonly no: number,
    private readonly view: {now: number},
  ) {
    const {stops} = open.routes;
    this.words = stops.words;
    this.first = stops.start(no) + 1;
    this.stopCount = countStops(stops, no);
  }

  get pickupCount(): number {
    return this.words[this.first - 1]!;
  }

  get tripCount(): number {
    return this.open.timetables.count(this.no);
  }

  trips(from: number, until: number): TripCursor {
    const {timetables} = this.open;
    const row = timetables.firstFrom(this.no, Math.max(from, this.view.now + 1));
    return new TripCursor(this.open, this.no, row, until);
  }

  placeNoAt(stop: number): number {
    return placeNoOf(this.words[this.first + stop]!);
  }

  placeAt(stop: number): Place {
    return this.open.routes.places.place(this.placeNoAt(stop));
  }

  timeZoneAt(stop: number): string {
    return this.open.routes.places.timeZone(this.placeNoAt(stop));
  }

  writePlace(stop: number): void {
    this.open.routes.places.json.write(this.placeNoAt(stop));
  }

  minutesTo(stop: number): number {
    return minutesOf(this.words[this.first + stop]!);
  }

  milesTo(stop: number): number {
    return this.words[this.first + this.stopCount + stop]! / 10;
  }

  nextInReach(from: number): number {
    const {words, first, stopCount} = this;
    let stop = from;
    while (stop < stopCount && !isInReach(placeNoOf(words[first + stop]!))) stop++;
    return stop;
  }

  gapFromOrigin(stop: number): number {
    return gapFromOrigin(this.placeNoAt(stop));
  }

  gapToDest(stop: number): number {
    return gapToDest(this.placeNoAt(stop));
  }
}
