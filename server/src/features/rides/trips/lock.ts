import {sql, type Selectable} from 'kysely';
import type {Trx} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import {notFound} from '../../../platform/http/errors';

export type TripRow = Selectable<Tables['trips']>;

const selectLocked = (trx: Trx) => trx.selectFrom('trips').selectAll().forNoKeyUpdate();

/** Every change to a trip, its seats or its bookings takes this lock first, and so takes turns. */
export const lockTrip = (trx: Trx, tripId: string): Promise<TripRow> =>
  selectLocked(trx)
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow(() => notFound('trip'));

/** The same lock, found from a booking, which never changes its trip. */
export const lockTripOf = (trx: Trx, bookingId: string): Promise<TripRow> =>
  selectLocked(trx)
    .where('id', '=', trx.selectFrom('bookings').select('tripId').where('id', '=', bookingId))
    .executeTakeFirstOrThrow(() => notFound('booking'));

/** After changing seats under the lock: recounts them, and moves the trip between open and full. */
export async function recountSeats(trx: Trx, tripId: string): Promise<void> {
  await sql`
    update trips set seats_free = free.seats, status = case
      when status not in ('open', 'full') then status
      when free.seats = 0 then 'full' else 'open' end
    from (select count(*) as seats from seats where trip_id = ${tripId} and state = 'available') free
    where id = ${tripId}`.execute(trx);
}
