import {
  idSchema,
  isDroppedOff,
  RATING_WINDOW,
  shift,
  type Bookings,
  type PeriodQuery,
  UPCOMING,
} from '@carpool/core';
import {sql} from 'kysely';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';
import type {Services} from '../../../platform/services';
import {pageByDeparture} from '../trips/page-by-departure';
import {selectBookings, toBookings} from './load';
import {isSeated, SEATED} from '../states/rules';
import {requireDriverOf} from '../trips/require-driver';

const seatPosition = z.tuple([z.boolean(), z.int32(), idSchema]);

/** A card declined at once leaves nothing in Past. A payment that failed after a wait is listed. */
const wasListed = sql<boolean>`(held_at is not null or status_action <> 'decline')`;

export async function listRiderBookings(
  services: Services,
  riderId: string,
  period: PeriodQuery,
): Promise<Bookings> {
  const isUpcoming = period.when === 'upcoming';
  const query = selectBookings(services.db, riderId)
    .where('riderId', '=', riderId)
    .where('status', isUpcoming ? 'in' : 'not in', UPCOMING)
    .$if(!isUpcoming, past => past.where(wasListed));
  const {page, nextCursor} = await pageByDeparture(query, 'bookings.id', period);
  return {bookings: await toBookings(services, page, riderId), nextCursor};
}

/** For the driver. Everyone with a seat is on the first page, ahead of bookings that ended. */
export async function listTripBookings(
  services: Services,
  tripId: string,
  driverId: string,
  cursor?: string,
): Promise<Bookings> {
  const {db} = services;
  await requireDriverOf(db, tripId, driverId);

  const position = sql`(status not in (${sql.join(SEATED)}), seat_no, id)`;
  let query = selectBookings(db, driverId)
    .where('tripId', '=', tripId)
    .where('heldAt', 'is not', null)
    .orderBy(position)
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(position, '>', sql`(${sql.join(decodeCursor(cursor, seatPosition))})`);
  }
  const rows = await query.execute();
  const {page, nextCursor} = toPage(rows, row => [!isSeated(row), row.seatNo, row.id]);
  return {bookings: await toBookings(services, page, driverId), nextCursor};
}

/** What a driver who blocks a rider can still remove. */
export async function listHeldSeats(
  services: Services,
  driverId: string,
  riderId: string,
): Promise<Bookings> {
  const rows = await selectBookings(services.db, driverId)
    .where(({and}) => and({riderId, driverId, status: 'held'}))
    .orderBy('departAt')
    .limit(PAGE_SIZE)
    .execute();
  return {bookings: await toBookings(services, rows, driverId), nextCursor: null};
}

/** Rides that are over, in either role, that the viewer can still rate: the latest page of them. */
export async function listRatingsOwed(services: Services, viewerId: string): Promise<Bookings> {
  const rows = await selectBookings(services.db, viewerId)
    .where(({or}) => or({riderId: viewerId, driverId: viewerId}))
    .where('boardedAt', 'is not', null)
    .where('departAt', '>=', shift(services.clock.now(), -RATING_WINDOW))
    .where(
      sql<boolean>`not exists (
      select from ratings where booking_id = bookings.id and rater_id = ${viewerId})`,
    )
    .orderBy('departAt', 'desc')
    .orderBy('seatNo')
    .limit(PAGE_SIZE)
    .execute();
  const bookings = await toBookings(services, rows, viewerId);
  return {
    bookings: bookings.filter(booking => isDroppedOff(booking, services.clock.now())),
    nextCursor: null,
  };
}
