import type {Payouts} from '@carpool/core';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';
import type {Services} from '../../../platform/services';

/** Newest first. */
export async function listPayouts(
  {db}: Services,
  driverId: string,
  cursor?: string,
): Promise<Payouts> {
  let query = db
    .selectFrom('payouts')
    .innerJoin('bookings', 'bookings.id', 'payouts.bookingId')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .selectAll('payouts')
    .select(['boardedAt', 'originName', 'destName'])
    .where('payouts.driverId', '=', driverId)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where('position', '<', decodeCursor(cursor, z.int()));
  const {page, nextCursor} = toPage(await query.execute(), ({position}) => position);

  const {payoutAccountId, isFailing, paidCents, owedCents} = await db
    .selectFrom('users')
    .leftJoin('driverBalances', 'driverBalances.driverId', 'users.id')
    .select(({exists, selectFrom}) => [
      'payoutAccountId',
      'paidCents',
      'owedCents',
      exists(
        selectFrom('payouts')
          .select('payouts.id')
          .where('payouts.driverId', '=', driverId)
          .where('status', '=', 'failed'),
      ).as('isFailing'),
    ])
    .where('users.id', '=', driverId)
    .executeTakeFirstOrThrow();

  return {
    payouts: page.map(payout => ({
      ...payout,
      reason: payout.boardedAt ? 'ride' : 'late_cancellation',
      createdAt: payout.createdAt.toISOString(),
    })),
    bank: !payoutAccountId ? 'missing' : isFailing ? 'failing' : 'connected',
    paidCents: paidCents ?? 0,
    owedCents: owedCents ?? 0,
    nextCursor,
  };
}
