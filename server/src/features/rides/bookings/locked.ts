import type {Selectable, Updateable} from 'kysely';
import type {Trx} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import type {Services} from '../../../platform/services';
import {lockTrip, lockTripOf, type TripRow} from '../trips/lock';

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

export const withBooking = <Result>(
  services: Services,
  bookingId: string,
  work: (locked: Locked, booking: BookingRow) => Promise<Result>,
): Promise<Result> =>
  services.db.transaction().execute(async trx => {
    const trip = await lockTripOf(trx, bookingId);
    const booking = await trx
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', bookingId)
      .executeTakeFirstOrThrow();
    return work({services, trx, trip, now: services.clock.now()}, booking);
  });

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
