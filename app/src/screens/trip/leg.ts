import {pickupStops, type Stop, type Trip} from '@carpool/core';

export interface ChosenStops {
  pickupId?: string;
  dropoffId?: string;
}

/** The part of a trip that a rider travels, and the stops that each end could move to. */
export interface Leg {
  pickup: Stop;
  dropoff: Stop;
  pickups: Stop[];
  dropoffs: Stop[];
}

/** A link can name any stops, so one that can't be booked gives way to the trip's own end. */
export function chooseLeg(stops: Stop[], {pickupId, dropoffId}: ChosenStops): Leg {
  const boardable = pickupStops(stops);
  const pickup = boardable.find(({place}) => place.id === pickupId) ?? stops[0];
  const dropoffs = pickup ? stops.slice(stops.indexOf(pickup) + 1) : [];
  const dropoff = dropoffs.find(({place}) => place.id === dropoffId) ?? dropoffs.at(-1);
  if (!pickup || !dropoff) throw new Error('A trip has at least two stops.');
  return {pickup, dropoff, pickups: boardable.slice(0, stops.indexOf(dropoff)), dropoffs};
}

export type Standing = 'open' | 'own' | 'booked' | 'removed' | 'full' | 'departed' | 'cancelled';

/** What a trip is to this viewer. The time counts too, since a saved copy may be old. */
export function standingOf(trip: Trip, viewerId: string, now: Date): Standing {
  if (trip.status === 'cancelled') return 'cancelled';
  if (trip.driver.id === viewerId) return 'own';
  if (trip.myBookingId) return 'booked';
  if (trip.wasRemoved) return 'removed';
  if (trip.status === 'departed' || trip.status === 'completed') return 'departed';
  return now >= new Date(trip.departAt) ? 'departed' : trip.status;
}
