import type {Place} from '@carpool/core';
import type {Geography} from '../../geography';
import {bestPair, FAR, gapAllowance, type NumberedRoute, type StopPair} from '../best-pair';
import {pickupStops} from '../pickup-stops';
import {Numbering} from './numbering';
import {StopPlaces, type Surroundings} from './stop-places';
import {Timetable} from './timetable';

export interface RouteRow {
  id: number;
  stopIds: string[];
  stopMinutes: number[];
  endPlaces: [Place, Place];
}

export interface ListedRoute extends NumberedRoute {
  id: number;
  minutes: readonly number[];
  trips: Timetable;
}

export interface Leg extends StopPair {
  route: ListedRoute;
}

/** A call is one route's stop at a place: the route's number, then the stop's position. */
const POSITION_BITS = 10;
const NOWHERE = (1 << POSITION_BITS) - 1;

/** The routes that have open trips, found through the places where they stop. */
export class RouteIndex {
  readonly places: StopPlaces;
  private readonly numbers = new Numbering<number>();
  private readonly routes: (ListedRoute | undefined)[] = [];
  private readonly callsAt: number[][] = [];
  // Scratch space, by place and by route, which every look-up leaves as it found it.
  private readonly fromOrigin: number[] = [];
  private readonly toDest: number[] = [];
  private firstPickups = new Uint16Array(0);

  constructor(geography: Geography) {
    this.places = new StopPlaces(geography);
  }

  get(id: number): ListedRoute | undefined {
    const no = this.numbers.find(id);
    return no === undefined ? undefined : this.routes[no];
  }

  all(): ListedRoute[] {
    return this.routes.filter(route => route !== undefined);
  }

  add({id, stopIds, stopMinutes, endPlaces}: RouteRow): void {
    for (const end of endPlaces) this.places.numberOf(end.id, end);
    const no = this.numbers.assign(id);
    const stops = stopIds.map(stopId => this.places.numberOf(stopId));
    const pickupCount = pickupStops(stopMinutes.map(minutes => ({minutes}))).length;
    const minutes = stopMinutes.map(Math.round);
    this.routes[no] = {id, stops, minutes, pickupCount, trips: new Timetable()};
    this.makeRoom();
    stops.forEach((place, position) => this.callsAt[place]!.push((no << POSITION_BITS) | position));
  }

  dropIfEmpty({id, stops, trips}: ListedRoute): void {
    if (trips.length > 0) return;
    const no = this.numbers.find(id)!;
    stops.forEach((place, position) => {
      const calls = this.callsAt[place]!;
      calls.splice(calls.indexOf((no << POSITION_BITS) | position), 1);
    });
    this.routes[no] = undefined;
    this.numbers.release(id);
  }

  /** The routes heading a rider's way, among those that are `worthMatching`. */
  legsBetween(origin: Place, dest: Place, worthMatching: (route: ListedRoute) => boolean): Leg[] {
    const [nearOrigin, nearDest] = [this.places.around(origin), this.places.around(dest)];
    this.makeRoom();
    const {fromOrigin, toDest, firstPickups} = this;
    const wish = {fromOrigin, toDest, allowance: gapAllowance(origin, dest)};
    const legs: Leg[] = [];
    this.markPickups(nearOrigin, wish.allowance);
    spreadGaps(nearOrigin, fromOrigin);
    spreadGaps(nearDest, toDest);
    for (let at = 0; at < nearDest.length && nearDest[at + 1]! <= wish.allowance; at += 2) {
      const calls = this.callsAt[nearDest[at]!]!;
      for (let next = 0; next < calls.length; next++) {
        const no = calls[next]! >>> POSITION_BITS;
        if (firstPickups[no]! >= (calls[next]! & NOWHERE)) continue;
        firstPickups[no] = NOWHERE;
        const route = this.routes[no]!;
        const pair = worthMatching(route) ? bestPair(route, wish) : undefined;
        if (pair) legs.push(legOf(route, pair));
      }
    }
    firstPickups.fill(NOWHERE);
    spreadGaps(nearOrigin, fromOrigin, FAR);
    spreadGaps(nearDest, toDest, FAR);
    return legs;
  }

  /** The routes that would take a rider from a place to their own destinations. */
  legsFrom(origin: Place): Leg[] {
    const near = this.places.around(origin);
    this.makeRoom();
    const {fromOrigin, toDest, firstPickups} = this;
    const legs: Leg[] = [];
    this.markPickups(near, FAR);
    spreadGaps(near, fromOrigin);
    this.routes.forEach((route, no) => {
      if (!route || firstPickups[no] === NOWHERE) return;
      const end = route.stops.at(-1)!;
      const allowance = gapAllowance(origin, this.places.place(end));
      toDest[end] = 0;
      const pair = allowance > 0 && bestPair(route, {fromOrigin, toDest, allowance});
      toDest[end] = FAR;
      if (pair) legs.push(legOf(route, pair));
    });
    firstPickups.fill(NOWHERE);
    spreadGaps(near, fromOrigin, FAR);
    return legs;
  }

  /** Notes each route's first stop among these places. */
  private markPickups(near: Surroundings, maxGap: number): void {
    const {firstPickups} = this;
    for (let at = 0; at < near.length && near[at + 1]! <= maxGap; at += 2) {
      const calls = this.callsAt[near[at]!]!;
      for (let next = 0; next < calls.length; next++) {
        const no = calls[next]! >>> POSITION_BITS;
        firstPickups[no] = Math.min(firstPickups[no]!, calls[next]! & NOWHERE);
      }
    }
  }

  private makeRoom(): void {
    while (this.callsAt.length < this.places.count) {
      this.callsAt.push([]);
      this.fromOrigin.push(FAR);
      this.toDest.push(FAR);
    }
    if (this.firstPickups.length < this.routes.length) {
      this.firstPickups = new Uint16Array(this.routes.length + 1024).fill(NOWHERE);
    }
  }
}

function spreadGaps(near: Surroundings, gaps: number[], everyGap?: number): void {
  for (let at = 0; at < near.length; at += 2) gaps[near[at]!] = everyGap ?? near[at + 1]!;
}

const legOf = (route: ListedRoute, {pickup, dropoff, pickupGap, dropoffGap}: StopPair): Leg => ({
  route,
  pickup,
  dropoff,
  pickupGap,
  dropoffGap,
});
