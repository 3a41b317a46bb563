import {sql, type Selectable} from 'kysely';
import type {RouteStop} from '../../../geo/geography';
import type {Db, Trx} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';
import {notFound} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {pendingOperationId, type Attempt} from '../../payments';

export type TripRow = Selectable<Tables['trips']>;
export type BookingRow = Selectable<Tables['bookings']>;
/** A booking as read under its trip's lock, with what it takes to describe it. */
export type LockedBooking = BookingRow & {
  stops: RouteStop[];
  riderName: string;
  driverName: string;
  pendingOperationId: string | null;
};

/** A transaction that holds a trip's lock, as every change to it, its seats or its bookings does. */
export interface LockedTrip {
  services: Services;
  trx: Trx;
  /** Kept up to date as it is changed. */
  trip: TripRow;
  /** Read after the wait for the lock. */
  now: Date;
  /** Bookings whose next payment step is planned just before the commit. */
  unsettled: Map<string, LockedBooking>;
  /** Gateway calls to make after the commit. */
  attempts: Attempt[];
}

const selectLocked = (trx: Trx) => trx.selectFrom('trips').selectAll().forNoKeyUpdate();

export const lockTrip = (trx: Trx, tripId: string): Promise<TripRow> =>
  selectLocked(trx)
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow(() => notFound('trip'));

export const lockTripOf = (trx: Trx, bookingId: string): Promise<TripRow> =>
  selectLocked(trx)
    .where('id', '=', trx.selectFrom('bookings').select('tripId').where('id', '=', bookingId))
    .executeTakeFirstOrThrow(() => notFound('booking'));

export const stopsOf = ({routeId}: TripRow) =>
  sql<RouteStop[]>`(select stops from routes where id = ${routeId})`.as('stops');

export const selectTripBookings = ({trx, trip}: {trx: Db; trip: TripRow}) =>
  trx
    .selectFrom('bookings')
    .selectAll()
    .select([
      sql<RouteStop[]>`(
        select stops from routes where id = coalesce(former_route_id, ${trip.routeId}))`.as(
        'stops',
      ),
      sql<string>`(select name from users where id = rider_id)`.as('riderName'),
      sql<string>`(select name from users where id = driver_id)`.as('driverName'),
      pendingOperationId.as('pendingOperationId'),
    ])
    .where('tripId', '=', trip.id)
    .orderBy('seatNo');
