import {MINUTE, shift, type Stop, type TripSummary} from '@carpool/core';
import type {RouteStop} from '../geography';
import type {TripRow} from './lock';

/** When the car reaches a stop, to the minute. */
export const timeAtStop = (departAt: Date, {minutes}: Pick<RouteStop, 'minutes'>): Date =>
  shift(departAt, Math.round(minutes) * MINUTE);

export const timedStop = (departAt: Date, stop: RouteStop): Stop => ({
  ...stop,
  at: timeAtStop(departAt, stop).toISOString(),
});

export function endsOf(stops: RouteStop[]): {first: RouteStop; last: RouteStop} {
  const [first, last] = [stops[0], stops.at(-1)];
  if (!first || !last) throw new Error('A route has at least its two ends');
  return {first, last};
}

/** Takes a trip joined to its route's stops. */
export function toTripSummary(trip: TripRow & {stops: RouteStop[]}): TripSummary {
  const {first, last} = endsOf(trip.stops);
  return {
    id: trip.id,
    status: trip.status,
    departAt: trip.departAt.toISOString(),
    origin: first.place,
    dest: last.place,
    priceCents: trip.priceCents,
    seatsFree: trip.seatsFree,
    pickupNote: trip.pickupNote,
    car: {model: trip.carModel, color: trip.carColor, layout: trip.carLayout},
  };
}
