import type {Selectable, Updateable} from 'kysely';
import type {Trx} from '../db/database';
import type {Tables} from '../db/tables';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {lockTrip, type TripRow} from '../trips/lock';

export type BookingRow = Selectable<Tables['bookings']>;

/** A transaction that holds a trip's lock. `now` is read after the wait for it. */
export interface Locked {
  services: Services;
  trx: Trx;
  trip: TripRow;
  now: Date;
}

export const withTrip = <Result>(
  services: Services,
  tripId: string,
  work: (locked: Locked) => Promise<Result>,
): Promise<Result> =>
  services.db.transaction().execute(async trx => {
    const trip = await lockTrip(trx, tripId);
    return work({services, trx, trip, now: services.clock.now()});
  });

export async function withBooking<Result>(
  services: Services,
  bookingId: string,
  work: (locked: Locked, booking: BookingRow) => Promise<Result>,
): Promise<Result> {
  const found = await services.db
    .selectFrom('bookings')
    .select('tripId')
    .where('id', '=', bookingId)
    .executeTakeFirst();
  if (!found) throw notFound('booking');
  return withTrip(services, found.tripId, async locked =>
    work(
      locked,
      await locked.trx
        .selectFrom('bookings')
        .selectAll()
        .where('id', '=', bookingId)
        .executeTakeFirstOrThrow(),
    ),
  );
}

export const bookingsOf = ({trx, trip}: Locked): Promise<BookingRow[]> =>
  trx.selectFrom('bookings').selectAll().where('tripId', '=', trip.id).orderBy('seatNo').execute();

export const updateBooking = (
  {trx}: Locked,
  {id}: BookingRow,
  changes: Updateable<Tables['bookings']>,
): Promise<BookingRow> =>
  trx
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
