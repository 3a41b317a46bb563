import {firstName, isDroppedOff, isRatingOpen, type NewRating, type Rating} from '@carpool/core';
import {defineEvent} from '../../platform/events';
import {conflict} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {currentAccountId, selectPeople} from '../members';
import {notify} from '../notices';
import {loadBooking} from '../rides';

export const driverRated = defineEvent<{driverId: string; averageBefore: number | null}>();

/** Names nobody, since the review is withheld from its subject. */
const WITHHELD = {
  title: 'You have a new rating',
  body: 'You can read it once you have rated that ride too, or 14 days after it.',
};

const shown = (raterName: string) => ({
  title: `${firstName(raterName)} rated your ride`,
  body: 'The rating is now on your profile.',
});

/** Either party rates the other once. Boarding is never undone, so no lock on the trip is needed. */
export async function rateBooking(
  services: Services,
  raterId: string,
  {bookingId, stars, comment}: NewRating,
): Promise<Rating> {
  const now = services.clock.now();
  const booking = await loadBooking(services, bookingId, raterId);
  if (!booking.boardedAt) {
    throw conflict('not_boarded', 'A ride can be rated once its pickup code has been entered');
  }
  if (!isRatingOpen(new Date(booking.trip.departAt), now)) {
    throw conflict('rating_closed', 'Rating closes 14 days after departure');
  }
  const role = booking.role === 'rider' ? 'driver' : 'rider';
  const rateeId = await currentAccountId(services.db, booking[role].id);

  return services.db.transaction().execute(async trx => {
    const rating = await trx
      .insertInto('ratings')
      .values({bookingId, raterId, rateeId, role, stars, comment: comment || null, createdAt: now})
      .onConflict(second => second.columns(['bookingId', 'raterId']).doNothing())
      .returning(['id', 'bookingId', 'stars', 'comment'])
      .executeTakeFirst();
    if (!rating) throw conflict('already_rated', "You've already rated this ride");

    if (role === 'driver') {
      const averageBefore = booking.driver.driverRatingAvg;
      await driverRated.emit(services, trx, {driverId: rateeId, averageBefore});
    }

    const both = await trx
      .selectFrom('ratings')
      .select('id')
      .where('bookingId', '=', bookingId)
      .execute();
    const text = both.length > 1 ? shown(booking[booking.role].name) : WITHHELD;
    // No notice before the drop-off: the two are still in the car, so its author would be obvious.
    if (isDroppedOff(booking, now)) {
      await notify(services, trx, {
        userId: rateeId,
        kind: 'rating',
        ...text,
        path: `people/${rateeId}`,
      });
    }
    const ratee = await selectPeople(trx)
      .where('users.id', '=', booking[role].id)
      .executeTakeFirstOrThrow();
    return {...rating, ratee};
  });
}
