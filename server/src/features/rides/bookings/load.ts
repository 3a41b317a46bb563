import {isRatingOpen, type Booking} from '@carpool/core';
import {sql} from 'kysely';
import type {RouteStop} from '../../../geo/geography';
import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {loadPersonCards} from '../../members';
import {cancellationOf} from '../states/rules';
import type {BookingAction} from '../states/transitions';
import {holdsSeat} from '../trips/load-trip';
import {timedStop, toTripSummary, TRIP_DETAILS} from '../trips/summary';
import {ABSENCE_COLUMN, absenceOpensAt, toAbsence} from './absence-status';
import {PAYMENT_COLUMNS, paymentStatus} from './payment-status';
import {roleIn} from './roles';
import {stopAt} from './stops';

const END_REASONS: Partial<Record<BookingAction, Booking['endReason']>> = {
  remove: 'removed',
  refund: 'refunded',
};

function required<Value>(found: Map<string, Value>, id: string): Value {
  const value = found.get(id);
  if (!value) throw new Error(`Nothing was loaded for ${id}`);
  return value;
}

/** Bookings with their trips, and the stars that the viewer gave. */
export const selectBookings = (db: Db, viewerId: string) =>
  db
    .selectFrom('bookings')
    .innerJoin(
      db
        .selectFrom('trips')
        .select(['trips.id as tripKey', 'status as tripStatus', 'routeId', ...TRIP_DETAILS])
        .select(holdsSeat(viewerId).as('holdsSeat'))
        .as('trip'),
      'tripKey',
      'tripId',
    )
    .selectAll()
    .select(PAYMENT_COLUMNS)
    .select(ABSENCE_COLUMN)
    .select(
      sql<RouteStop[]>`(
        select stops from routes where id = coalesce(former_route_id, route_id))`.as('stops'),
    )
    .select(
      sql<number | null>`(
        select stars from ratings where booking_id = bookings.id and rater_id = ${viewerId})`.as(
        'myStars',
      ),
    );

type Row = Awaited<ReturnType<ReturnType<typeof selectBookings>['execute']>>[number];

/** Bookings as their rider or driver sees them, in one more query however many there are. */
export async function toBookings(
  services: Services,
  rows: Row[],
  viewerId: string,
): Promise<Booking[]> {
  const peopleIds = {driver: rows.map(row => row.driverId), rider: rows.map(row => row.riderId)};
  const people = await loadPersonCards(services, peopleIds, viewerId);
  const now = services.clock.now();

  return rows.map(row => {
    const role = roleIn(row, viewerId);
    const isRider = role === 'rider';
    // By the trip and not the booking: a phone keeps one copy of it for all her bookings there.
    const withPlate = !isRider || row.holdsSeat;
    const lockedUntil =
      row.codeLockedUntil && row.codeLockedUntil > now ? row.codeLockedUntil : null;
    const pickup = timedStop(row.departAt, stopAt(row.stops, row.pickupId));
    return {
      id: row.id,
      tripId: row.tripId,
      role,
      status: row.status,
      seatNo: row.seatNo,
      fareCents: row.fareCents,
      refundCents: row.refundCents,
      driverShareCents: row.driverShareCents,
      platformShareCents: row.platformShareCents,
      pickupCode:
        isRider && row.status === 'held'
          ? services.secrets.unseal(row.sealedPickupCode)
          : undefined,
      trip: toTripSummary({...row, id: row.tripId, status: row.tripStatus}, {withPlate}),
      driver: required(people.driver, row.driverId),
      rider: required(people.rider, row.riderId),
      pickup,
      dropoff: timedStop(row.departAt, stopAt(row.stops, row.dropoffId)),
      createdAt: row.createdAt.toISOString(),
      boardedAt: row.boardedAt?.toISOString() ?? null,
      cancelRefundCents: isRider ? (cancellationOf(row, now)?.refundCents ?? null) : null,
      ...paymentStatus(row, isRider),
      endReason: (row.statusAction && END_REASONS[row.statusAction]) ?? null,
      codeLockedUntil: lockedUntil?.toISOString() ?? null,
      canRate: row.boardedAt !== null && row.myStars === null && isRatingOpen(row.departAt, now),
      myStars: row.myStars,
      absenceOpensAt:
        absenceOpensAt(row, row.tripStatus, new Date(pickup.at))?.toISOString() ?? null,
      absence: row.absence && toAbsence(row.absence, now),
    };
  });
}

export async function loadBooking(services: Services, id: string, viewerId: string) {
  const rows = await selectBookings(services.db, viewerId).where('id', '=', id).execute();
  const [booking] = await toBookings(services, rows, viewerId);
  if (!booking) throw notFound('booking');
  return booking;
}
