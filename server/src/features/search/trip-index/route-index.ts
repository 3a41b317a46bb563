import {pickupStops, type Place} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {bestPair, gapAllowance, nearDest, nearOrigin, type StopPair, type Wish} from '../best-pair';
import {Calls} from './calls';
import {Lists} from './lists';
import {RouteNumbers, type RouteChoice} from './route-numbers';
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
  /** Every look-up leaves it clear. */
  private nearness = new Uint16Array(0);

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

  /** The routes heading a rider's way, among those that `choose` keeps. */
  legsBetween(origin: Place, dest: Place, choose: RouteChoice): Leg[] {
    const [aroundOrigin, aroundDest] = [this.places.around(origin), this.places.around(dest)];
    const wish = this.wishFrom(aroundOrigin, gapAllowance(origin, dest));
    const {nearness} = wish;
    const {gaps} = aroundDest;
    for (let at = 0; at < gaps.length; at += 2) nearness[gaps[at]!]! += nearDest(gaps[at + 1]!);
    const candidates = this.calls.between(aroundOrigin, aroundDest, wish.allowance, choose);
    const legs: Leg[] = [];
    this.stops.prefetch(candidates);
    for (const routeNo of candidates) this.addLeg(legs, routeNo, wish);
    this.forget(aroundOrigin);
    this.forget(aroundDest);
    return legs;
  }

  /** The routes that would take a rider from a place to their own destinations. */
  legsFrom(origin: Place): Leg[] {
    const around = this.places.around(origin);
    const wish = this.wishFrom(around, 0);
    const allowances = new Map<number, number>();
    const legs: Leg[] = [];
    const candidates = this.calls.leaving(around);
    this.stops.prefetch(candidates);
    for (const routeNo of candidates) {
      const end = this.placeNoAt(routeNo, this.lastStop(routeNo));
      wish.allowance = allowances.get(end) ?? gapAllowance(origin, this.places.place(end));
      allowances.set(end, wish.allowance);
      wish.nearness[end]! += nearDest(0);
      if (wish.allowance > 0) this.addLeg(legs, routeNo, wish);
      wish.nearness[end]! -= nearDest(0);
    }
    this.forget(around);
    return legs;
  }

  private wishFrom({gaps}: Surroundings, allowance: number): Wish {
    const {count} = this.places;
    if (this.nearness.length < count) this.nearness = new Uint16Array(2 * count);
    const {nearness} = this;
    for (let at = 0; at < gaps.length; at += 2) nearness[gaps[at]!] = nearOrigin(gaps[at + 1]!);
    return {nearness, allowance};
  }

  private forget({gaps}: Surroundings): void {
    const {nearness} = this;
    for (let at = 0; at < gaps.length; at += 2) nearness[gaps[at]!] = 0;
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
