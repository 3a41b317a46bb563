import {isRatingOpen, type Booking} from '@carpool/core';
import type {Services} from '../../platform/services';

interface RatedBooking {
  id: string;
  boardedAt: Date | null;
  departAt: Date;
}

/** For each booking: what the viewer gave, and whether they can still rate it. */
export async function ratingStates(
  {db, clock}: Services,
  viewerId: string,
  bookings: RatedBooking[],
): Promise<Map<string, Pick<Booking, 'canRate' | 'myStars'>>> {
  const boardedIds = bookings.filter(({boardedAt}) => boardedAt).map(({id}) => id);
  const given =
    boardedIds.length === 0
      ? []
      : await db
          .selectFrom('ratings')
          .select(['bookingId', 'stars'])
          .where('bookingId', 'in', boardedIds)
          .where('raterId', '=', viewerId)
          .execute();
  const starsByBooking = new Map(given.map(({bookingId, stars}) => [bookingId, stars]));
  return new Map(
    bookings.map(({id, boardedAt, departAt}) => {
      const myStars = starsByBooking.get(id) ?? null;
      const canRate = boardedAt !== null && myStars === null && isRatingOpen(departAt, clock.now());
      return [id, {canRate, myStars}];
    }),
  );
}
