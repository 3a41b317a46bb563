import {CODE_ENTRY_LEAD, RATING_WINDOW, shift} from '@carpool/core';
import {sql} from 'kysely';

export interface Reader {
  id: string;
  now: Date;
}

/**
 * SQL on `ratings`: the reader is its subject and can still rate back, so mustn't see it yet.
 * Otherwise the second rating would be an answer to the first. The time of writing is tested only
 * so that an index can skip older ratings.
 */
export function isWithheldFrom({id, now}: Reader) {
  const openSince = shift(now, -RATING_WINDOW);
  return sql<boolean>`(ratings.ratee_id = ${id}
    and ratings.created_at >= ${shift(openSince, -CODE_ENTRY_LEAD)}
    and (select depart_at from bookings where id = ratings.booking_id) >= ${openSince}
    and (select count(*) from ratings pair where pair.booking_id = ratings.booking_id) = 1)`;
}
