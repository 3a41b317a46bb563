import {AWAITING_BOARDING, chargeOf, type DeletionPreview} from '@carpool/core';
import type {Services} from '../../platform/services';
import {cancellationOf} from '../rides';
import {moneyRefusal} from './money-owed';

const total = (amounts: number[]) => amounts.reduce((sum, cents) => sum + cents, 0);

/** What deleting this account now would cancel, and what that would cost. */
export async function previewDeletion(
  {db, clock}: Services,
  userId: string,
): Promise<DeletionPreview> {
  const now = clock.now();
  const [trips, seats, refusal] = await Promise.all([
    db
      .selectFrom('trips')
      .leftJoin('bookings', 'bookings.tripId', 'trips.id')
      .select(({fn}) => fn.sum<number | null>('driverShareCents').as('earnedCents'))
      .where('trips.driverId', '=', userId)
      .where('trips.status', 'in', ['open', 'full'])
      .where('trips.departAt', '>', now)
      .groupBy('trips.id')
      .execute(),
    db
      .selectFrom('bookings')
      .selectAll()
      .where('riderId', '=', userId)
      .where('status', 'in', AWAITING_BOARDING)
      .execute(),
    moneyRefusal(db, userId, now),
  ]);
  const splits = seats.flatMap(seat => cancellationOf(seat, now) ?? []);
  return {
    tripCount: trips.length,
    forfeitedCents: total(trips.map(({earnedCents}) => earnedCents ?? 0)),
    bookingCount: splits.length,
    refundCents: total(splits.map(({refundCents}) => refundCents)),
    feeCents: total(splits.map(chargeOf)),
    refusal: refusal?.toBody().error ?? null,
  };
}
