import {isRatingOpen} from '@carpool/core';
import {notify} from '../notices';
import {ridesCompleted} from '../rides';

/** Asks each rider, and the driver once, for the ratings that these bookings still lack. */
export const inviteRatings = ridesCompleted.subscribe(
  async (services, trx, {trip, bookings, now}) => {
    if (!isRatingOpen(trip.departAt, now)) return;
    const bookingIds = bookings.map(({id}) => id);
    const given = await trx
      .selectFrom('ratings')
      .select(['bookingId', 'raterId'])
      .where('bookingId', 'in', bookingIds)
      .execute();
    const hasRated = (id: string, userId: string) =>
      given.some(({bookingId, raterId}) => bookingId === id && raterId === userId);
    const body = `How was the trip to ${trip.destName}? Your rating helps other students choose.`;
    const invite = (userId: string, title: string, path: string) =>
      notify(services, trx, {userId, kind: 'rating', title, body, path});

    for (const {id, riderId} of bookings) {
      if (!hasRated(id, riderId)) await invite(riderId, 'Rate your ride', `bookings/${id}/rate`);
    }
    if (bookingIds.some(id => !hasRated(id, trip.driverId))) {
      await invite(trip.driverId, 'Rate your riders', `drive/${trip.id}`);
    }
  },
);
