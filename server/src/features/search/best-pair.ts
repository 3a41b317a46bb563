import type {Place} from '@carpool/core';
import {straightMiles} from '../../geo/roads/distance';

/** At most 25, since a gap is kept in a byte. */
export const NEAR_MILES = 20;

/** A gap is the road distance from a stop to a place asked for, in whole tenths of a mile. */
export const toGap = (miles: number) => Math.round(miles * 10);
export const toMiles = (gap: number) => gap / 10;

/** The gap of a stop that is not near: more than any two places allow. */
const FAR = 1_000_000;
const OWN_END_ADVANTAGE = toGap(5);

/** The two gaps together may be at most half the rider's own straight-line distance. */
export const gapAllowance = (origin: Place, dest: Place) =>
  Math.floor((straightMiles(origin, dest) / 2) * 10);

// Both gaps of a place share 16 bits, so that one read passes over a stop that is near neither end.
export const nearOrigin = (gap: number) => gap + 1;
export const nearDest = (gap: number) => (gap + 1) << 8;
const gapFromOrigin = (nearness: number) => (nearness & 0xff ? (nearness & 0xff) - 1 : FAR);
const gapToDest = (nearness: number) => (nearness >> 8 ? (nearness >> 8) - 1 : FAR);

/** What a rider asks for. */
export interface Wish {
  /** By place number: its `nearOrigin` and its `nearDest`, where it has them, added together. */
  nearness: Uint16Array;
  allowance: number;
}

export interface NumberedRoute {
  /** From `start` on, the place number of each stop in driving order. */
  places: Int32Array;
  start: number;
  stopCount: number;
  /** Riders can join at this many of the first stops. */
  pickupCount: number;
}

/** Positions among a route's stops, with their gaps. */
export interface StopPair {
  pickup: number;
  dropoff: number;
  pickupGap: number;
  dropoffGap: number;
}

/** Where a rider would join and leave a route, or undefined if it isn't heading their way. */
export function bestPair(route: NumberedRoute, wish: Wish): StopPair | undefined {
  const {places, start, stopCount, pickupCount} = route;
  const {nearness, allowance} = wish;
  let best: StopPair | undefined;
  let toBeat = allowance + 1;
  let pickup = 0;
  let pickupGap = FAR;
  for (let at = 0; at < stopCount; at++) {
    const near = nearness[places[start + at]!]!;
    if (near === 0) continue;
    const dropoffGap = gapToDest(near);
    if (pickupGap + dropoffGap < toBeat) {
      toBeat = pickupGap + dropoffGap;
      best = {pickup, dropoff: at, pickupGap, dropoffGap};
    }
    if (at < pickupCount && gapFromOrigin(near) < pickupGap) {
      pickup = at;
      pickupGap = gapFromOrigin(near);
    }
  }
  if (!best) return undefined;

  const startGap = gapFromOrigin(nearness[places[start]!]!);
  if (startGap <= Math.min(best.pickupGap + OWN_END_ADVANTAGE, allowance - best.dropoffGap)) {
    best.pickup = 0;
    best.pickupGap = startGap;
  }
  const endGap = gapToDest(nearness[places[start + stopCount - 1]!]!);
  if (endGap <= Math.min(best.dropoffGap + OWN_END_ADVANTAGE, allowance - best.pickupGap)) {
    best.dropoff = stopCount - 1;
    best.dropoffGap = endGap;
  }
  return best;
}
