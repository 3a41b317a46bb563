import {MINUTE, shift, type Stop, type TripSummary} from '@carpool/core';
import type {RouteStop} from '../../../geo/geography';
import type {TripRow} from '../states/lock';

/** When the car reaches a stop, to the minute. */
export const timeAtStop = (departAt: Date, {minutes}: Pick<RouteStop, 'minutes'>): Date =>
  shift(departAt, Math.round(minutes) * MINUTE);

export const timedStop = (departAt: Date, stop: RouteStop): Stop => ({
  ...stop,
  at: timeAtStop(departAt, stop).toISOString(),
});

export function endsOf<Item>(stops: Item[]): {first: Item; last: Item} {
  const [first, last] = [stops[0], stops.at(-1)];
  if (!first || !last) throw new Error('A route has at least its two ends');
  return {first, last};
}

/** What a summary shows besides the id, status and time. */
export const TRIP_DETAILS = [
  'priceCents',
  'seatsFree',
  'pickupNote',
  'luggage',
  'carModel',
  'carColor',
  'carLayout',
  'carPlate',
] as const;
export const SUMMARY_COLUMNS = ['trips.id', 'status', 'departAt', ...TRIP_DETAILS] as const;
type SummaryRow = Pick<TripRow, 'id' | 'status' | 'departAt' | (typeof TRIP_DETAILS)[number]>;

/** Takes a trip joined to its route's stops, of which the two ends are enough. */
export function toTripSummary(
  trip: SummaryRow & {stops: Pick<RouteStop, 'place'>[]},
  {withPlate}: {withPlate: boolean},
): TripSummary {
  const plate = withPlate && trip.carPlate ? {plate: trip.carPlate} : {};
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
    luggage: trip.luggage,
    car: {model: trip.carModel, color: trip.carColor, layout: trip.carLayout, ...plate},
  };
}
