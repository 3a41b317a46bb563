import {formatMoney} from '@carpool/core';
import type {BookingRow, Locked} from '../../rides/bookings/locked';
import {notify} from '../../notices/notify';
import type {Outcome} from '../gateway';
import {postEntries} from '../ledger';
import type {Intent, Operation} from '../operations';

/** For a booking whose charge has been captured: pays the driver's part once the trip is over. */
export async function planPayout(
  {trx, trip, now}: Locked,
  booking: BookingRow,
): Promise<Intent | undefined> {
  if (trip.status !== 'completed') return undefined;
  const {id: bookingId, driverId, driverShareCents: amountCents} = booking;
  const {payoutAccountId, status, failedAccountId} = await trx
    .selectFrom('users')
    .leftJoin('payouts', payout => payout.on('payouts.bookingId', '=', bookingId))
    .select(['payoutAccountId', 'payouts.status', 'failedAccountId'])
    .where('users.id', '=', driverId)
    .executeTakeFirstOrThrow();
  const accountId = payoutAccountId ?? booking.lastPayoutAccountId;
  if (status === 'paid' || (status === 'failed' && accountId === failedAccountId)) return undefined;

  await trx
    .insertInto('payouts')
    .values({bookingId, driverId, amountCents, createdAt: now})
    .onConflict(existing => existing.column('bookingId').doUpdateSet({status: 'scheduled'}))
    .execute();
  return accountId ? {kind: 'payout', target: accountId, amountCents} : undefined;
}

export async function recordPayout(
  locked: Locked,
  booking: BookingRow,
  operation: Operation,
  outcome: Outcome,
): Promise<void> {
  const {services, trx, trip} = locked;
  const {amountCents, target} = operation;
  const paid = outcome.status === 'succeeded';
  await trx
    .updateTable('payouts')
    .set(
      paid
        ? {status: 'paid', providerRef: outcome.ref, failedAccountId: null}
        : {status: 'failed', failedAccountId: target},
    )
    .where('bookingId', '=', booking.id)
    .execute();
  if (paid) await postEntries(locked, operation, {driver: -amountCents, driver_bank: amountCents});

  const amount = formatMoney(amountCents);
  const earnedFor = `seat ${booking.seatNo}, ${trip.originName} to ${trip.destName}`;
  await notify(services, trx, {
    userId: booking.driverId,
    kind: 'money',
    path: 'payouts',
    title: paid ? `${amount} is on its way to your bank` : `Your bank refused a ${amount} payout`,
    body: paid
      ? `This is your payout for ${earnedFor}.`
      : `Your money for ${earnedFor}, is safe. Connect a working bank account and we'll send it again.`,
  });
}

export async function dropUnpaidPayout({trx}: Locked, booking: BookingRow): Promise<void> {
  await trx
    .deleteFrom('payouts')
    .where('bookingId', '=', booking.id)
    .where('status', '<>', 'paid')
    .execute();
}
