import {isRatingOpen} from '@carpool/core';
import {schedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {notify, type NewNotice} from '../notices';
import {ridesCompleted, stopAt, timeAtStop} from '../rides';

/** A driver may mark a trip complete early, and nobody should be asked for stars in the car. */
export const scheduleInvitations = ridesCompleted.subscribe(
  async (_, trx, {trip, bookings, now}) => {
    const dropoffs = bookings.map(
      ({stops, dropoffId}) => +timeAtStop(trip.departAt, stopAt(stops, dropoffId)),
    );
    const bookingIds = bookings.map(({id}) => id).join();
    await schedule(trx, 'invite_ratings', bookingIds, new Date(Math.max(+now, ...dropoffs)));
  },
);

/** Asks each rider, and the driver once, for the ratings that one trip's bookings still lack. */
export async function inviteRatings(services: Services, bookingIds: string): Promise<void> {
  const {db, clock} = services;
  const rides = await db
    .selectFrom('bookings')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .leftJoin('ratings', 'ratings.bookingId', 'bookings.id')
    .select(['bookings.id', 'riderId', 'tripId', 'trips.driverId', 'trips.departAt', 'destName'])
    .select(({fn}) => fn.agg<(string | null)[]>('array_agg', ['raterId']).as('raterIds'))
    .where('bookings.id', 'in', bookingIds.split(','))
    .groupBy(['bookings.id', 'trips.id'])
    .execute();
  const [trip] = rides;
  if (!trip || !isRatingOpen(trip.departAt, clock.now())) return;

  const body = `How was the trip to ${trip.destName}? Your rating helps other students choose.`;
  const invitation = (userId: string, title: string, path: string): NewNotice => ({
    userId,
    kind: 'rating',
    title,
    body,
    path,
  });
  const invitations = rides
    .filter(({riderId, raterIds}) => !raterIds.includes(riderId))
    .map(({id, riderId}) => invitation(riderId, 'Rate your ride', `bookings/${id}/rate`));
  if (rides.some(({raterIds}) => !raterIds.includes(trip.driverId))) {
    invitations.push(invitation(trip.driverId, 'Rate your riders', `drive/${trip.tripId}`));
  }
  await notify(services, db, ...invitations);
}
