import {pickupStops, type Place} from '@carpool/core';
import type {Geography} from '../../geography';
import {bestPair, FAR, gapAllowance, type StopPair, type Wish} from '../best-pair';
import {Lists, withRoom} from './lists';
import {Numbering} from './numbering';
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

/**
 * A call is one route's stop at a place: the route's number, then the stop's lead. Leads count down
 * along a route and never reach 0, so a larger one is earlier and 0 can mean none.
 */
const LEAD_BITS = 10;
const FIRST_LEAD = (1 << LEAD_BITS) - 1;
const callOf = (routeNo: number, position: number) =>
  (routeNo << LEAD_BITS) | (FIRST_LEAD - position);

/** The routes that have open trips, found through the places where they stop. */
export class RouteIndex {
  readonly places: StopPlaces;
  readonly numbers = new Numbering<number>();
  /** By route: how many stops take pickups, each stop's place, then each stop's minutes. */
  private readonly stops = new Lists();
  /** By place. */
  private readonly calls = new Lists();
  // Scratch space, by place and by route, which every look-up leaves as it found it.
  private fromOrigin: Int32Array = new Int32Array(0);
  private toDest: Int32Array = new Int32Array(0);
  private firstPickups = new Uint16Array(0);

  constructor(geography: Geography) {
    this.places = new StopPlaces(geography);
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
    const no = this.numbers.assign(id);
    const places = stopIds.map(stopId => this.places.numberOf(stopId));
    const pickupCount = pickupStops(stopMinutes.map(minutes => ({minutes}))).length;
    const words = [pickupCount, ...places, ...stopMinutes.map(Math.round)];
    const start = this.stops.open(no, 0, words.length);
    this.stops.words.set(words, start);
    places.forEach((place, position) => {
      const at = this.calls.open(place, this.calls.length(place), 1);
      this.calls.words[at] = callOf(no, position);
    });
    if (no >= this.firstPickups.length) this.firstPickups = new Uint16Array(no + 1024);
  }

  drop(id: number): void {
    const no = this.numbers.find(id)!;
    for (let position = 0; position <= this.lastStop(no); position++) {
      const place = this.placeNoAt(no, position);
      const start = this.calls.start(place);
      this.calls.remove(place, this.calls.words.indexOf(callOf(no, position), start) - start, 1);
    }
    this.stops.clear(no);
    this.numbers.release(id);
  }

  /** The routes heading a rider's way. */
  legsBetween(origin: Place, dest: Place): Leg[] {
    const [nearOrigin, nearDest] = [this.places.around(origin), this.places.around(dest)];
    const wish = this.emptyWish(gapAllowance(origin, dest));
    this.markPickups(nearOrigin, wish.allowance);
    const candidates = this.takeMarked(nearDest, wish.allowance, 0);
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
    this.markPickups(near, FAR);
    spreadGaps(near, this.fromOrigin);
    for (const routeNo of this.takeMarked(near, FAR, 1)) {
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

  /** Marks each route with its first stop among these places. */
  private markPickups(near: Surroundings, maxGap: number): void {
    const {firstPickups, calls} = this;
    const {words} = calls;
    for (let at = 0; at < near.length && near[at + 1]! <= maxGap; at += 2) {
      const start = calls.start(near[at]!);
      for (let next = start, end = start + calls.length(near[at]!); next < end; next++) {
        const no = words[next]! >>> LEAD_BITS;
        // The larger of the two, without a branch that would be guessed wrong half the time.
        const behind = firstPickups[no]! - (words[next]! & FIRST_LEAD);
        firstPickups[no]! -= behind & (behind >> 31);
      }
    }
  }

  /** Clears the marks. Gives the routes that call here after their mark, or with `slack` 1 at it. */
  private takeMarked(near: Surroundings, maxGap: number, slack: 0 | 1): number[] {
    const {firstPickups, calls} = this;
    const {words} = calls;
    const routeNos: number[] = [];
    for (let at = 0; at < near.length && near[at + 1]! <= maxGap; at += 2) {
      const start = calls.start(near[at]!);
      for (let next = start, end = start + calls.length(near[at]!); next < end; next++) {
        const no = words[next]! >>> LEAD_BITS;
        if (firstPickups[no]! + slack <= (words[next]! & FIRST_LEAD)) continue;
        firstPickups[no] = 0;
        routeNos.push(no);
      }
    }
    firstPickups.fill(0);
    return routeNos;
  }
}

function spreadGaps(near: Surroundings, gaps: Int32Array, everyGap?: number): void {
  for (let at = 0; at < near.length; at += 2) gaps[near[at]!] = everyGap ?? near[at + 1]!;
}
