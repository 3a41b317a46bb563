import {MINUTE, pickupStops, type Place} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {Lists} from './lists';
import {gapFromOrigin, gapToDest, isInReach} from './neighbours';
import type {OpenTrips} from './open-trips';
import type {RouteRow} from './queries';
import {RouteNumbers} from './route-numbers';
import {RoutesByStop} from './routes-by-stop';
import {StopPlaces} from './stop-places';
import {TripCursor} from './trip-rows';
import type {IndexedRoute} from './view';

/** The routes that have open trips. */
export class Routes {
  readonly places: StopPlaces;
  readonly numbers = new RouteNumbers();
  /** By route: its pickup count, each stop's place, then each stop's minutes and tenths of a mile. */
  readonly stops = new Lists();
  readonly byStop = new RoutesByStop();

  constructor(geography: Geography) {
    this.places = new StopPlaces(geography);
  }

  add({id, stopIds, stopMinutes, stopMiles, endPlaces}: RouteRow): void {
    for (const end of endPlaces) this.places.numberOf(end.id, end);
    const no = this.numbers.assign(id, endPlaces);
    const placeNos = stopIds.map(stopId => this.places.numberOf(stopId));
    const words = [pickupStops(stopMinutes.map(minutes => ({minutes}))).length, ...placeNos];
    stopMinutes.forEach((minutes, at) =>
      words.push(Math.round(minutes), Math.round(10 * stopMiles[at]!)),
    );
    const start = this.stops.open(no, 0, words.length);
    this.stops.words.set(words, start);
    this.byStop.add(no, placeNos, this.places.onwardHeadings(placeNos));
  }

  toLastPickup(no: number): number {
    const {words} = this.stops;
    const start = this.stops.start(no);
    return words[start + countStops(this.stops, no) + 2 * words[start]! - 1]! * MINUTE;
  }

  drop(id: number): void {
    const no = this.numbers.find(id)!;
    const first = this.stops.start(no) + 1;
    this.byStop.drop(no, this.stops.words.subarray(first, first + countStops(this.stops, no)));
    this.stops.clear(no);
    this.numbers.release(id);
  }
}

const countStops = (stops: Lists, routeNo: number) => (stops.length(routeNo) / 3) | 0;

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
    return this.words[this.first + stop]!;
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
    return this.words[this.first + this.stopCount + 2 * stop]!;
  }

  milesTo(stop: number): number {
    return this.words[this.first + this.stopCount + 2 * stop + 1]! / 10;
  }

  nextInReach(from: number): number {
    const {words, first, stopCount} = this;
    let stop = from;
    while (stop < stopCount && !isInReach(words[first + stop]!)) stop++;
    return stop;
  }

  gapFromOrigin(stop: number): number {
    return gapFromOrigin(this.placeNoAt(stop));
  }

  gapToDest(stop: number): number {
    return gapToDest(this.placeNoAt(stop));
  }
}
