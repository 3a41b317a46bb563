import {DAY, shift, tripWindows} from '@carpool/core';
import {updateBooking, type BookingRow, type Locked} from '../rides/bookings/locked';
import {announce} from '../rides/bookings/news';
import {chargeOf} from '../rides/bookings/rules';
import {dropAttempt} from '../rides/bookings/transitions';
import {recordPayout} from './payouts/payout';
import type {HoldTerms, Outcome} from './gateway';
import {postEntries} from './ledger';
import type {Operation} from './operations';
import {MAX_CHARGE_FAILURES} from './plan';

const HOLD_STATES = {capture: 'captured', void: 'released', refund: 'refunded'} as const;

/** Writes down the gateway's answer and what follows from it, unless another process already has. */
export async function recordOutcome(
  locked: Locked,
  booking: BookingRow,
  operation: Operation,
  outcome: Outcome,
): Promise<BookingRow> {
  const {trx, now} = locked;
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
  if (!isFirst) return booking;

  if (kind === 'payout') {
    await recordPayout(locked, booking, operation, outcome);
    return booking;
  }
  if (outcome.status === 'declined') return recordDecline(locked, booking, operation);
  if (!movesHold) return recordHold(locked, booking, operation, outcome);

  await trx.updateTable('holds').set({state: HOLD_STATES[kind]}).where('id', '=', target).execute();
  if (kind !== 'void') {
    const sign = kind === 'capture' ? 1 : -1;
    await postEntries(locked, operation, {
      rider: -sign * amountCents,
      platform: sign * platformCents,
      driver: sign * (amountCents - platformCents),
    });
  }
  return booking;
}

/** The newest hold stands for the booking. If the booking has ended meanwhile, it is voided next. */
async function recordHold(
  locked: Locked,
  booking: BookingRow,
  {bookingId, amountCents}: Operation,
  {ref, terms}: {ref: string; terms?: HoldTerms},
): Promise<BookingRow> {
  if (!terms) throw new Error('The gateway gave a hold without its terms');
  const {trx, now, services} = locked;
  const expiresAt = new Date(terms.expiresAt);
  await trx
    .insertInto('holds')
    .values({id: ref, bookingId, amountCents, state: 'held', createdAt: now, expiresAt})
    .execute();
  const sealedCardRef = services.secrets.seal(terms.cardRef);
  await trx
    .insertInto('bookingCards')
    .values({bookingId, sealedCardRef})
    .onConflict(existing => existing.column('bookingId').doUpdateSet({sealedCardRef}))
    .execute();
  if (booking.status !== 'pending_payment') {
    return updateBooking(locked, booking, {paymentIntentId: ref, needsCardBy: null});
  }
  const held = await updateBooking(locked, booking, {
    paymentIntentId: ref,
    status: 'held',
    heldAt: now,
  });
  await announce(locked, held, 'booked');
  return held;
}

async function recordDecline(locked: Locked, booking: BookingRow, {kind}: Operation) {
  if (kind === 'change_card') return booking;
  if (kind === 'hold') {
    if (booking.status !== 'pending_payment') return booking;
    // Nothing was booked, so the same key may be sent again with another card.
    return dropAttempt(locked, await updateBooking(locked, booking, {idempotencyKey: null}));
  }
  if (kind === 'renew_hold') {
    if (booking.status !== 'held') return booking;
    const needsCardBy = tripWindows(booking.departAt).freeCancellationEndsAt;
    if (locked.now < needsCardBy) await announce(locked, booking, 'cardNeeded');
    return updateBooking(locked, booking, {needsCardBy});
  }

  const paymentFailures = booking.paymentFailures + 1;
  const isCharge = kind === 'capture' || kind === 'recover_hold';
  if (isCharge && chargeOf(booking) > 0 && paymentFailures === MAX_CHARGE_FAILURES) {
    await announce(locked, booking, 'uncollected');
  }
  return updateBooking(locked, booking, {
    paymentFailures,
    paymentRetryAt: paymentFailures > 1 ? shift(locked.now, DAY) : null,
    // A hold that can't be captured, most likely because it lapsed, gives way to a new one.
    ...(kind === 'capture' && {paymentIntentId: null}),
  });
}
