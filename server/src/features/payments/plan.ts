import {balancesOf} from './ledger';
import {beginOperation, type Attempt, type Intent} from './operations';
import type {PaymentContext, PaymentOrder} from './order';
import {dropUnpaidPayout, planPayout} from './payout';

/** About a week of daily tries. Refunds and voids are never given up. */
export const MAX_CHARGE_FAILURES = 8;

/** A pending operation, or one that placed a hold that is still held or captured. */
type OpenOperation = Awaited<ReturnType<typeof openOperations>>[number];

const openOperations = ({trx}: PaymentContext, bookingId: string) =>
  trx
    .selectFrom('paymentOperations')
    .leftJoin('holds', 'holds.id', 'providerRef')
    .selectAll('paymentOperations')
    .select(['state', 'expiresAt', 'holds.createdAt as heldAt'])
    .where('paymentOperations.bookingId', '=', bookingId)
    .where(row => row('status', '=', 'pending').or('state', 'in', ['held', 'captured']))
    .orderBy('paymentOperations.createdAt')
    .execute();

/** The next step towards an order: an operation to send, or when to ask again, or nothing. */
export async function nextAttempt(
  context: PaymentContext,
  order: PaymentOrder,
): Promise<Attempt | Date | undefined> {
  const {bookingId, paymentRetryAt} = order;
  const open = await openOperations(context, bookingId);
  const pending = open.find(({status}) => status === 'pending');
  if (pending) return {operation: pending, resumed: true};
  if (paymentRetryAt && paymentRetryAt > context.now) return paymentRetryAt;

  const plan = await planNext(context, order, open.flatMap(toHold));
  if (plan) return plan instanceof Date ? plan : beginOperation(context, bookingId, plan);
  if (!order.hold) {
    await context.trx.deleteFrom('bookingCards').where('bookingId', '=', bookingId).execute();
  }
  return undefined;
}

const toHold = ({providerRef: id, amountCents, state, heldAt, expiresAt}: OpenOperation) =>
  id && heldAt && expiresAt ? [{id, amountCents, state, heldAt, expiresAt}] : [];
type Hold = ReturnType<typeof toHold>[number];

async function planNext(
  context: PaymentContext,
  order: PaymentOrder,
  holds: Hold[],
): Promise<Intent | Date | undefined> {
  const {chargeCents, platformCents} = order;
  const current = holds.find(({id}) => id === order.paymentIntentId);
  const kept = order.hold || chargeCents > 0 ? current : undefined;
  const stray = holds.find(({id, state}) => state === 'held' && id !== kept?.id);

  if (stray) return {kind: 'void', target: stray.id, amountCents: stray.amountCents};
  if (order.hold) return current && planRenewal(context, order, current);
  if (current?.state === 'captured') {
    return chargeCents > 0 ? planPayout(context, order) : planRefund(context, order, current);
  }
  if (chargeCents === 0 || order.paymentFailures >= MAX_CHARGE_FAILURES) return undefined;
  return current
    ? {kind: 'capture', target: current.id, amountCents: chargeCents, platformCents}
    : {kind: 'recover_hold', target: await savedCard(context, order), amountCents: chargeCents};
}

async function planRenewal(context: PaymentContext, order: PaymentOrder, current: Hold) {
  if (!order.hold?.renewsAt) return undefined;
  const {amountCents, until, renewsAt} = order.hold;
  if (current.expiresAt >= until || current.heldAt >= renewsAt) return undefined;
  if (context.now < renewsAt) return renewsAt;
  return {kind: 'renew_hold', target: await savedCard(context, order), amountCents} as const;
}

/** A payout is never taken back: the platform bears whatever has reached the driver's bank. */
async function planRefund({trx}: PaymentContext, order: PaymentOrder, hold: Hold): Promise<Intent> {
  await dropUnpaidPayout(trx, order.bookingId);
  const {rider, driver} = await balancesOf(trx, order.bookingId);
  return {kind: 'refund', target: hold.id, amountCents: -rider, platformCents: -rider - driver};
}

async function savedCard({trx}: PaymentContext, {bookingId}: PaymentOrder): Promise<string> {
  const {sealedCardRef} = await trx
    .selectFrom('bookingCards')
    .select('sealedCardRef')
    .where('bookingId', '=', bookingId)
    .executeTakeFirstOrThrow();
  return sealedCardRef;
}
