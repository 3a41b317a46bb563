import type {Booking} from '@carpool/core';
import {notFound} from '../../../platform/http/errors';
import {loadCards} from '../../members/profiles/cards';
import {ratingStates} from '../../ratings/states';
import type {Services} from '../../../platform/services';
import {timedStop, toTripSummary} from '../trips/summary';
import type {BookingRow} from './locked';
import {cancellationSplit, roleIn} from './rules';
import {stopAt} from './stops';

function required<Value>(found: Map<string, Value>, id: string): Value {
  const value = found.get(id);
  if (!value) throw new Error(`Nothing was loaded for ${id}`);
  return value;
}

/** Bookings as their rider or driver sees them, in three queries however many there are. */
export async function toBookings(
  services: Services,
  rows: BookingRow[],
  viewerId: string,
): Promise<Booking[]> {
  if (rows.length === 0) return [];
  const tripIds = rows.map(({tripId}) => tripId);
  const peopleIds = rows.flatMap(({riderId, driverId}) => [riderId, driverId]);
  const [tripRows, cards, ratings] = await Promise.all([
    services.db
      .selectFrom('trips')
      .innerJoin('routes', 'routes.id', 'trips.routeId')
      .selectAll('trips')
      .select('stops')
      .where('trips.id', 'in', tripIds)
      .execute(),
    loadCards(services, peopleIds, viewerId),
    ratingStates(services, viewerId, rows),
  ]);
  const trips = new Map(tripRows.map(trip => [trip.id, trip]));
  const now = services.clock.now();

  return rows.map(row => {
    const role = roleIn(row, viewerId);
    const isRider = role === 'rider';
    const trip = required(trips, row.tripId);
    const lockedUntil =
      row.codeLockedUntil && row.codeLockedUntil > now ? row.codeLockedUntil : null;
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
      trip: toTripSummary(trip),
      driver: required(cards, row.driverId),
      rider: required(cards, row.riderId),
      pickup: timedStop(row.departAt, stopAt(trip.stops, row.pickupId)),
      dropoff: timedStop(row.departAt, stopAt(trip.stops, row.dropoffId)),
      createdAt: row.createdAt.toISOString(),
      boardedAt: row.boardedAt?.toISOString() ?? null,
      cancelRefundCents: isRider ? (cancellationSplit(row, now)?.refundCents ?? null) : null,
      needsCardBy: isRider ? (row.needsCardBy?.toISOString() ?? null) : null,
      codeLockedUntil: lockedUntil?.toISOString() ?? null,
      ...required(ratings, row.id),
    };
  });
}

export async function loadBooking(services: Services, id: string, viewerId: string) {
  const rows = await services.db.selectFrom('bookings').selectAll().where('id', '=', id).execute();
  const [booking] = await toBookings(services, rows, viewerId);
  if (!booking) throw notFound('booking');
  return booking;
}
