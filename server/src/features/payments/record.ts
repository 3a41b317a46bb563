import {DAY, shift} from '@carpool/core';
import {writeTogether} from '../../platform/db/write-together';
import type {HoldTerms, Outcome} from './gateway';
import {ledgerWrite} from './ledger';
import type {Operation} from './operations';
import {
  lacksCard,
  type Consequences,
  type PaymentContext,
  type PaymentOrder,
  type PaymentReport,
} from './order';
import {payoutConsequences} from './payout';
import {MAX_CHARGE_FAILURES} from './plan';

const HOLD_STATES = {capture: 'captured', void: 'released', refund: 'refunded'} as const;

/** Stores the gateway's answer to an operation that is still pending, and reports on it. */
export async function recordOutcome(
  context: PaymentContext,
  order: PaymentOrder,
  operation: Operation,
  outcome: Outcome,
): Promise<PaymentReport> {
  const {trx, now} = context;
  const {id, kind, target} = operation;
  const {writes = [], ...report} = consequencesOf(context, order, operation, outcome);
  const settled = trx
    .updateTable('paymentOperations')
    .set({
      status: outcome.status,
      providerRef: outcome.status === 'succeeded' ? outcome.ref : null,
      settledAt: now,
      // A card is forgotten once it has been used.
      target: kind in HOLD_STATES || kind === 'payout' ? target : '',
    })
    .where('id', '=', id);
  await writeTogether(trx, [settled, ...writes]);
  return report;
}

function consequencesOf(
  context: PaymentContext,
  order: PaymentOrder,
  operation: Operation,
  outcome: Outcome,
): Consequences {
  const {kind, target, amountCents, platformCents} = operation;
  if (kind === 'payout') return payoutConsequences(context, operation, outcome);
  if (outcome.status === 'declined') return reportDecline(order, operation, context.now);
  if (kind !== 'capture' && kind !== 'void' && kind !== 'refund')
    return newHold(context, operation, outcome);

  const hold = context.trx
    .updateTable('holds')
    .set({state: HOLD_STATES[kind]})
    .where('id', '=', target);
  if (kind === 'void') return {writes: [hold]};
  const sign = kind === 'capture' ? 1 : -1;
  const entries = ledgerWrite(context, operation, {
    rider: -sign * amountCents,
    platform: sign * platformCents,
    driver: sign * (amountCents - platformCents),
  });
  return {writes: [hold, entries], result: kind === 'capture' ? 'charged' : undefined};
}

/** The newest hold becomes the current one. If it is no longer wanted, it is voided next. */
function newHold(
  {trx, now, services}: PaymentContext,
  {bookingId, amountCents, kind}: Operation,
  {ref, terms}: {ref: string; terms?: HoldTerms},
): Consequences {
  if (!terms) throw new Error('The gateway gave a hold without its terms');
  const expiresAt = new Date(terms.expiresAt);
  const sealedCardRef = services.secrets.seal(terms.cardRef);
  const writes = [
    trx
      .insertInto('holds')
      .values({id: ref, bookingId, amountCents, state: 'held', createdAt: now, expiresAt}),
    trx
      .insertInto('bookingCards')
      .values({bookingId, sealedCardRef})
      .onConflict(existing => existing.column('bookingId').doUpdateSet({sealedCardRef})),
  ];
  const freshStart = kind === 'change_card' && {paymentFailures: 0, paymentRetryAt: null};
  return {writes, result: 'held', progress: {paymentIntentId: ref, ...freshStart}};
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
