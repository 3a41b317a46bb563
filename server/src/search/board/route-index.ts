import {pickupStops, type Place} from '@carpool/core';
import type {Geography} from '../../geography';
import {bestPair, FAR, gapAllowance, type StopPair, type Wish} from '../best-pair';
import {Calls} from './calls';
import {Lists, withRoom} from './lists';
import {RouteNumbers} from './route-numbers';
import {StopPlaces, type Surroundings} from './stop-places';

export interface RouteRow {
  id: number;
  stopIds: string[];
  stopMinutes: number[];
  endPlaces: [Place, Place];
}

export interface Leg extends StopPair {
  routeNo: number;
}

/** The routes that have open trips, found through the places where they stop. */
export class RouteIndex {
  readonly places: StopPlaces;
  readonly numbers = new RouteNumbers();
  /** By route: how many stops take pickups, each stop's place, then each stop's minutes. */
  private readonly stops = new Lists();
  private readonly calls: Calls;
  // Gaps by place, which every look-up leaves as it found them.
  private fromOrigin: Int32Array = new Int32Array(0);
  private toDest: Int32Array = new Int32Array(0);

  constructor(geography: Geography) {
    this.places = new StopPlaces(geography);
    this.calls = new Calls(this.places);
  }

  lastStop(routeNo: number): number {
    return (this.stops.length(routeNo) >> 1) - 1;
  }

  placeNoAt(routeNo: number, position: number): number {
    return this.stops.words[this.stops.start(routeNo) + 1 + position]!;
  }

  placeAt(routeNo: number, position: number): Place {
    return this.places.place(this.placeNoAt(routeNo, position));
  }

  minutesTo(routeNo: number, position: number): number {
    return this.stops.words[this.stops.start(routeNo) + this.lastStop(routeNo) + 2 + position]!;
  }

  add({id, stopIds, stopMinutes, endPlaces}: RouteRow): void {
    for (const end of endPlaces) this.places.numberOf(end.id, end);
    const no = this.numbers.assign(id, endPlaces);
    const places = stopIds.map(stopId => this.places.numberOf(stopId));
    const pickupCount = pickupStops(stopMinutes.map(minutes => ({minutes}))).length;
    const words = [pickupCount, ...places, ...stopMinutes.map(Math.round)];
    const start = this.stops.open(no, 0, words.length);
    this.stops.words.set(words, start);
    this.calls.add(no, places);
  }

  drop(id: number): void {
    const no = this.numbers.find(id)!;
    const places = Array.from({length: this.lastStop(no) + 1}, (_, at) => this.placeNoAt(no, at));
    this.calls.drop(no, places);
    this.stops.clear(no);
    this.numbers.release(id);
  }

  /** The routes heading a rider's way, among those that `narrow` keeps. */
  legsBetween(origin: Place, dest: Place, narrow: (routeNos: number[]) => number[]): Leg[] {
    const [nearOrigin, nearDest] = [this.places.around(origin), this.places.around(dest)];
    const wish = this.emptyWish(gapAllowance(origin, dest));
    const candidates = narrow(this.calls.between(nearOrigin, nearDest, wish.allowance));
    spreadGaps(nearOrigin, this.fromOrigin);
    spreadGaps(nearDest, this.toDest);
    const legs: Leg[] = [];
    this.stops.prefetch(candidates);
    for (const routeNo of candidates) this.addLeg(legs, routeNo, wish);
    spreadGaps(nearOrigin, this.fromOrigin, FAR);
    spreadGaps(nearDest, this.toDest, FAR);
    return legs;
  }

  /** The routes that would take a rider from a place to their own destinations. */
  legsFrom(origin: Place): Leg[] {
    const near = this.places.around(origin);
    const wish = this.emptyWish(0);
    const allowances = new Map<number, number>();
    const legs: Leg[] = [];
    spreadGaps(near, this.fromOrigin);
    const candidates = this.calls.leaving(near);
    this.stops.prefetch(candidates);
    for (const routeNo of candidates) {
      const end = this.placeNoAt(routeNo, this.lastStop(routeNo));
      wish.allowance = allowances.get(end) ?? gapAllowance(origin, this.places.place(end));
      allowances.set(end, wish.allowance);
      this.toDest[end] = 0;
      if (wish.allowance > 0) this.addLeg(legs, routeNo, wish);
      this.toDest[end] = FAR;
    }
    spreadGaps(near, this.fromOrigin, FAR);
    return legs;
  }

  private emptyWish(allowance: number): Wish {
    this.fromOrigin = withRoom(this.fromOrigin, this.places.count, FAR);
    this.toDest = withRoom(this.toDest, this.places.count, FAR);
    return {fromOrigin: this.fromOrigin, toDest: this.toDest, allowance};
  }

  private addLeg(legs: Leg[], routeNo: number, wish: Wish): void {
    const {words} = this.stops;
    const start = this.stops.start(routeNo);
    const stopCount = this.lastStop(routeNo) + 1;
    const pair = bestPair(
      {places: words, start: start + 1, stopCount, pickupCount: words[start]!},
      wish,
    );
    if (!pair) return;
    const {pickup, dropoff, pickupGap, dropoffGap} = pair;
    legs.push({routeNo, pickup, dropoff, pickupGap, dropoffGap});
  }
}

function spreadGaps({gaps: near}: Surroundings, gaps: Int32Array, everyGap?: number): void {
  for (let at = 0; at < near.length; at += 2) gaps[near[at]!] = everyGap ?? near[at + 1]!;
}
