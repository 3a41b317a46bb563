import type {Db} from '../../platform/db/database';
import type {Outcome} from './gateway';
import {ledgerWrite} from './ledger';
import type {Intent, Operation} from './operations';
import type {Consequences, PaymentContext, PaymentOrder} from './order';

/** For a charge that has been captured. An account that refused the payout is not tried again. */
export async function planPayout(
  {trx, now}: PaymentContext,
  {bookingId, payee, chargeCents, platformCents}: PaymentOrder,
): Promise<Intent | undefined> {
  if (!payee) return undefined;
  const {driverId, fallbackAccountId} = payee;
  const amountCents = chargeCents - platformCents;
  const {payoutAccountId, status, failedAccountId} = await trx
    .selectFrom('users')
    .leftJoin('payouts', payout => payout.on('payouts.bookingId', '=', bookingId))
    .select(['payoutAccountId', 'payouts.status', 'failedAccountId'])
    .where('users.id', '=', driverId)
    .executeTakeFirstOrThrow();
  const accountId = payoutAccountId ?? fallbackAccountId;
  if (status === 'paid' || (status === 'failed' && accountId === failedAccountId)) return undefined;

  await trx
    .insertInto('payouts')
    .values({bookingId, driverId, amountCents, createdAt: now})
    .onConflict(existing => existing.column('bookingId').doUpdateSet({status: 'scheduled'}))
    .execute();
  return accountId ? {kind: 'payout', target: accountId, amountCents} : undefined;
}

export function payoutConsequences(
  context: PaymentContext,
  operation: Operation,
  outcome: Outcome,
): Consequences {
  const {bookingId, amountCents, target} = operation;
  const payout = context.trx.updateTable('payouts').where('bookingId', '=', bookingId);
  if (outcome.status === 'declined') {
    return {
      result: 'payout_refused',
      writes: [payout.set({status: 'failed', failedAccountId: target})],
    };
  }
  const writes = [
    payout.set({status: 'paid', providerRef: outcome.ref, failedAccountId: null}),
    ledgerWrite(context, operation, {driver: -amountCents, driver_bank: amountCents}),
  ];
  return {result: 'paid_out', writes};
}

export const dropUnpaidPayout = (db: Db, bookingId: string) =>
  db
    .deleteFrom('payouts')
    .where('bookingId', '=', bookingId)
    .where('status', '<>', 'paid')
    .execute();
