import {isRatingOpen} from '@carpool/core';
import {notify} from '../../notices/notify';
import type {BookingRow, Locked} from './locked';

/** Asks each rider, and the driver once, for the ratings that these bookings still lack. */
export async function inviteRatings({services, trx, trip, now}: Locked, boarded: BookingRow[]) {
  if (boarded.length === 0 || !isRatingOpen(trip.departAt, now)) return;
  const given = await trx
    .selectFrom('ratings')
    .select(['bookingId', 'raterId'])
    .where(
      'bookingId',
      'in',
      boarded.map(({id}) => id),
    )
    .execute();
  const hasRated = ({id}: BookingRow, userId: string) =>
    given.some(({bookingId, raterId}) => bookingId === id && raterId === userId);
  const body = `How was the trip to ${trip.destName}? Your rating helps other students choose.`;
  const invite = (userId: string, title: string, path: string) =>
    notify(services, trx, {userId, kind: 'rating', title, body, path});

  for (const booking of boarded) {
    if (hasRated(booking, booking.riderId)) continue;
    await invite(booking.riderId, 'Rate your ride', `bookings/${booking.id}/rate`);
  }
  if (boarded.some(booking => !hasRated(booking, trip.driverId))) {
    await invite(trip.driverId, 'Rate your riders', `drive/${trip.id}`);
  }
}
