import type {chooseLeg, Stop, Trip} from '@carpool/core';

export type Leg = ReturnType<typeof chooseLeg<Stop>>;

type Standing = 'open' | 'own' | 'booked' | 'removed' | 'full' | 'departed' | 'cancelled';

/** What a trip is to this viewer. The time counts too, since a saved copy may be old. */
export function standingOf(trip: Trip, viewerId: string, now: Date): Standing {
  if (trip.status === 'cancelled') return 'cancelled';
  if (trip.driver.id === viewerId) return 'own';
  if (trip.myBookingId) return 'booked';
  if (trip.wasRemoved) return 'removed';
  if (trip.status === 'departed' || trip.status === 'completed') return 'departed';
  return now >= new Date(trip.departAt) ? 'departed' : trip.status;
}
