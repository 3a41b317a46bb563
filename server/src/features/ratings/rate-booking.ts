import {firstName, isRatingOpen, type NewRating, type Rating} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {conflict, notFound} from '../../platform/http/errors';
import {notify} from '../notices';
import {selectPeople} from '../members';
import type {Services} from '../../platform/services';

async function findOwnBooking(db: Db, bookingId: string, userId: string) {
  const booking = await db
    .selectFrom('bookings')
    .innerJoin('users', user => user.on('users.id', '=', userId))
    .select(['riderId', 'driverId', 'boardedAt', 'departAt', 'users.name as raterName'])
    .where('bookings.id', '=', bookingId)
    .where(row => row('riderId', '=', userId).or('driverId', '=', userId))
    .executeTakeFirst();
  if (!booking) throw notFound('booking');
  return booking;
}

/** Either party rates the other once. Boarding is never undone, so no lock on the trip is needed. */
export async function rateBooking(
  services: Services,
  raterId: string,
  {bookingId, stars, comment}: NewRating,
): Promise<Rating> {
  const now = services.clock.now();
  const booking = await findOwnBooking(services.db, bookingId, raterId);
  if (!booking.boardedAt) {
    throw conflict('not_boarded', 'A ride can be rated once its pickup code has been entered');
  }
  if (!isRatingOpen(booking.departAt, now)) {
    throw conflict('rating_closed', 'Rating closes 14 days after departure');
  }
  const role = raterId === booking.riderId ? 'driver' : 'rider';
  const rateeId = role === 'driver' ? booking.driverId : booking.riderId;

  return services.db.transaction().execute(async trx => {
    const rating = await trx
      .insertInto('ratings')
      .values({bookingId, raterId, rateeId, role, stars, comment: comment || null, createdAt: now})
      .onConflict(second => second.columns(['bookingId', 'raterId']).doNothing())
      .returning(['id', 'bookingId', 'stars', 'comment'])
      .executeTakeFirst();
    if (!rating) throw conflict('already_rated', "You've already rated this ride");
    await notify(services, trx, {
      userId: rateeId,
      kind: 'rating',
      title: `${firstName(booking.raterName)} rated your ride`,
      body: 'The rating is now on your profile.',
      path: `people/${rateeId}`,
    });
    const ratee = await selectPeople(trx).where('users.id', '=', rateeId).executeTakeFirstOrThrow();
    return {...rating, ratee};
  });
}
