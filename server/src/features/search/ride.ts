import {dayIn, type LegMiles, type Luggage, type Place, type SeatPrice} from '@carpool/core';
import {dayNumber, localDay, type LocalDay} from './local-days';

export interface Journey {
  origin: Place;
  dest: Place;
}

/** A route's stops, numbered from 0 in driving order. */
export interface Route {
  readonly stopCount: number;
  /** Riders can join at this many of the first stops. */
  readonly pickupCount: number;
  placeAt(stop: number): Place;
  minutesTo(stop: number): number;
  milesTo(stop: number): number;
  /** The first stop from this one on that may be near either end, or else `stopCount`. */
  nextInReach(stop: number): number;
  /** In the units of `toGap`, or `FAR`. */
  gapFromOrigin(stop: number): number;
  gapToDest(stop: number): number;
}

/** A gap is the road distance between a stop and a place asked for, in whole tenths of a mile. */
export const toGap = (miles: number) => Math.round(miles * 10);
export const toMiles = (gap: number) => gap / 10;
/** How far to look for every distance that rounds to this gap or less. */
export const milesCovering = (gap: number) => toMiles(gap + 1);
/** The gap of a stop that is out of reach. */
export const FAR = 0xffff;

/** The gaps allowed at each end, both limits included. */
export interface Reach {
  pickup: Gaps;
  dropoff: Gaps;
}

export interface Gaps {
  min: number;
  max: number;
}

/** The part of a route that a rider would travel. */
export interface Leg<On extends Route = Route> extends LegMiles {
  route: On;
  pickup: number;
  dropoff: number;
  pickupGap: number;
  dropoffGap: number;
  /** Milliseconds after the departure. */
  toPickup: number;
  toDropoff: number;
}

/** What filters know of a trip. Instants in search are milliseconds since 1970. */
export interface Trip extends Readonly<SeatPrice> {
  readonly departAt: number;
  readonly seatsFree: number;
  readonly luggage: Luggage | null;
  readonly driverSchoolId: string;
  /** As the driver's card shows it, or 0 for a new driver. */
  readonly driverRating: number;
}

export const pickupAt = (trip: Pick<Trip, 'departAt'>, leg: Leg) => trip.departAt + leg.toPickup;
export const dropoffAt = (trip: Trip, leg: Leg) => trip.departAt + leg.toDropoff;
export const totalGap = (leg: Leg) => leg.pickupGap + leg.dropoffGap;

/** By the clocks at the pickup stop. */
export function pickupDay(trip: Pick<Trip, 'departAt'>, leg: Leg): LocalDay {
  const {timeZone} = leg.route.placeAt(leg.pickup);
  return localDay(dayNumber(dayIn(new Date(pickupAt(trip, leg)), timeZone)), timeZone);
}
