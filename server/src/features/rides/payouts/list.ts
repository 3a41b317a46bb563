import {firstName, UPCOMING_TRIP, type Earning, type Payouts} from '@carpool/core';
import {sql} from 'kysely';
import * as z from 'zod';
import type {Db} from '../../../platform/db/database';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';
import type {Services} from '../../../platform/services';

const selectEarnings = (db: Db) =>
  db
    .selectFrom('bookings')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .select(['bookings.id as bookingId', 'boardedAt', 'originName', 'destName', 'users.name']);

const toEarning = <Row extends {boardedAt: Date | null; name: string}>({name, ...row}: Row) => ({
  ...row,
  reason: (row.boardedAt ? 'ride' : 'late_cancellation') as Earning['reason'],
  riderName: firstName(name),
});

const listUpcoming = (db: Db, driverId: string) =>
  selectEarnings(db)
    .innerJoin('holds', 'holds.id', 'paymentIntentId')
    .select('driverShareCents as amountCents')
    .where('trips.driverId', '=', driverId)
    .where('trips.status', 'in', UPCOMING_TRIP)
    .where('driverShareCents', '>', 0)
    .where('holds.state', '=', 'captured')
    .orderBy('trips.departAt')
    .orderBy('seatNo')
    .limit(PAGE_SIZE)
    .execute();

const hasFailedPayout = sql<boolean>`exists (
  select from payouts where driver_id = users.id and status = 'failed')`;

export async function loadBank({db, gateway}: Services, driverId: string) {
  const {payoutAccountId, isFailing, paidCents, owedCents} = await db
    .selectFrom('users')
    .leftJoin('driverBalances', 'driverBalances.driverId', 'users.id')
    .select(['payoutAccountId', 'paidCents', 'owedCents', hasFailedPayout.as('isFailing')])
    .where('users.id', '=', driverId)
    .executeTakeFirstOrThrow();
  return {
    bank: !payoutAccountId ? 'missing' : isFailing ? 'failing' : 'connected',
    bankName: payoutAccountId && (await gateway.bankName(payoutAccountId)),
    paidCents: paidCents ?? 0,
    owedCents: owedCents ?? 0,
  } as const;
}

/** Newest first. */
export async function listPayouts(
  services: Services,
  driverId: string,
  cursor?: string,
): Promise<Payouts> {
  let query = selectEarnings(services.db)
    .innerJoin('payouts', 'payouts.bookingId', 'bookings.id')
    .select(['payouts.id', 'position', 'amountCents', 'payouts.status', 'payouts.createdAt'])
    .where('payouts.driverId', '=', driverId)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where('position', '<', decodeCursor(cursor, z.int()));
  const {page, nextCursor} = toPage(await query.execute(), ({position}) => position);
  return {
    payouts: page.map(row => ({...toEarning(row), createdAt: row.createdAt.toISOString()})),
    upcoming: cursor ? [] : (await listUpcoming(services.db, driverId)).map(toEarning),
    ...(await loadBank(services, driverId)),
    nextCursor,
  };
}
