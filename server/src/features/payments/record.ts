import {DAY, shift} from '@carpool/core';
import {writeTogether} from '../../platform/db/write-together';
import type {HoldTerms, Outcome} from './gateway';
import {ledgerWrite} from './ledger';
import type {Operation} from './operations';
import {lacksCard, type PaymentContext, type PaymentOrder, type PaymentReport} from './order';
import {recordPayout} from './payout';
import {MAX_CHARGE_FAILURES} from './plan';

const HOLD_STATES = {capture: 'captured', void: 'released', refund: 'refunded'} as const;

/** Stores the gateway's answer and reports on it, unless another process already has. */
export async function recordOutcome(
  context: PaymentContext,
  order: PaymentOrder,
  operation: Operation,
  outcome: Outcome,
): Promise<PaymentReport> {
  const {trx, now} = context;
  const {kind, target, amountCents, platformCents} = operation;
  const movesHold = kind === 'capture' || kind === 'void' || kind === 'refund';
  const isFirst = await trx
    .updateTable('paymentOperations')
    .set({
      status: outcome.status,
      providerRef: outcome.status === 'succeeded' ? outcome.ref : null,
      settledAt: now,
      target: movesHold || kind === 'payout' ? target : '',
    })
    .where('id', '=', operation.id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  if (!isFirst) return {};

  if (kind === 'payout') return recordPayout(context, operation, outcome);
  if (outcome.status === 'declined') return reportDecline(order, operation, now);
  if (!movesHold) return recordHold(context, operation, outcome);

  const sign = kind === 'capture' ? 1 : -1;
  const amounts = {
    rider: -sign * amountCents,
    platform: sign * platformCents,
    driver: sign * (amountCents - platformCents),
  };
  await writeTogether(trx, [
    trx.updateTable('holds').set({state: HOLD_STATES[kind]}).where('id', '=', target),
    ...(kind === 'void' ? [] : [ledgerWrite(context, operation, amounts)]),
  ]);
  return kind === 'capture' ? {result: 'charged'} : {};
}

/** The newest hold becomes the current one. If it is no longer wanted, it is voided next. */
async function recordHold(
  {trx, now, services}: PaymentContext,
  {bookingId, amountCents, kind}: Operation,
  {ref, terms}: {ref: string; terms?: HoldTerms},
): Promise<PaymentReport> {
  if (!terms) throw new Error('The gateway gave a hold without its terms');
  const expiresAt = new Date(terms.expiresAt);
  const sealedCardRef = services.secrets.seal(terms.cardRef);
  await writeTogether(trx, [
    trx
      .insertInto('holds')
      .values({id: ref, bookingId, amountCents, state: 'held', createdAt: now, expiresAt}),
    trx
      .insertInto('bookingCards')
      .values({bookingId, sealedCardRef})
      .onConflict(existing => existing.column('bookingId').doUpdateSet({sealedCardRef})),
  ]);
  const freshStart = kind === 'change_card' && {paymentFailures: 0, paymentRetryAt: null};
  return {result: 'held', progress: {paymentIntentId: ref, ...freshStart}};
}

function reportDecline(order: PaymentOrder, {kind}: Operation, now: Date): PaymentReport {
  if (kind === 'change_card') return {result: 'new_card_declined'};
  if (kind === 'hold') return {result: 'hold_declined'};
  if (kind === 'renew_hold') return {result: 'renewal_declined'};

  const paymentFailures = order.paymentFailures + 1;
  const progress = {
    paymentFailures,
    paymentRetryAt: paymentFailures > 1 ? shift(now, DAY) : null,
    // A hold that can't be captured, most likely because it lapsed, gives way to a new one.
    paymentIntentId: kind === 'capture' ? null : order.paymentIntentId,
  };
  if (order.chargeCents === 0 || !lacksCard(progress)) return {progress};
  if (paymentFailures === MAX_CHARGE_FAILURES) return {result: 'charge_abandoned', progress};
  return {result: lacksCard(order) ? undefined : 'charge_declined', progress};
}
