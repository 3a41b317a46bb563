import {chargeOf, tripWindows} from '@carpool/core';
import type {Write} from '../../../platform/db/write-together';
import {
  beginOperation,
  type Attempt,
  type Intent,
  type PaymentOrder,
  type PaymentReport,
} from '../../payments';
import {transitionBooking, updateBooking} from './apply';
import {paymentReported} from './events';
import type {BookingRow, LockedBooking, LockedTrip} from './lock';

/** What a booking's state asks of payments. */
export function paymentOrder({trip}: LockedTrip, booking: BookingRow): PaymentOrder {
  const {paymentIntentId, paymentFailures, paymentRetryAt, driverId} = booking;
  const {holdRenewsAt, codeClosesAt} = tripWindows(booking.departAt);
  const renewsAt = booking.needsCardBy ? undefined : holdRenewsAt;
  const hold = {amountCents: booking.fareCents, until: codeClosesAt, renewsAt};
  const payee = {driverId, fallbackAccountId: booking.lastPayoutAccountId};
  return {
    bookingId: booking.id,
    hold: booking.status === 'held' ? hold : undefined,
    chargeCents: chargeOf(booking),
    platformCents: booking.platformShareCents,
    payee: trip.status === 'completed' ? payee : undefined,
    paymentIntentId,
    paymentFailures,
    paymentRetryAt,
  };
}

/** Holds a card that the rider has just given, in place of the booking's next planned step. */
export async function holdCard(
  locked: LockedTrip,
  bookingId: string,
  hold: Intent,
  ...alongside: Write[]
) {
  const attempt = await beginOperation(locked, bookingId, hold, ...alongside);
  locked.unsettled.delete(bookingId);
  locked.attempts.push(attempt);
  return attempt;
}

/** What payments' answer means for the booking. */
export async function applyReport(
  locked: LockedTrip,
  before: LockedBooking,
  {result, progress}: PaymentReport,
  {operation: {amountCents}, resumed}: Attempt,
): Promise<unknown> {
  const {services, trx, trip, now} = locked;
  if (before.status === 'pending_payment' && result === 'held') {
    return transitionBooking(locked, before, 'confirm', {...progress, heldAt: now});
  }
  if (before.status === 'pending_payment' && result === 'hold_declined') {
    // Nothing was booked, so the same key may be sent again with another card.
    return transitionBooking(locked, before, resumed ? 'decline_late' : 'decline', {
      idempotencyKey: null,
    });
  }
  // The request that gave the card answers with this itself.
  if (result === 'new_card_declined' && !resumed) return undefined;
  const needsCard = before.status === 'held' && result === 'renewal_declined';
  const details = needsCard
    ? {needsCardBy: tripWindows(before.departAt).freeCancellationEndsAt}
    : progress && {...progress, ...(result === 'held' && {needsCardBy: null})};
  const booking = details ? await updateBooking(locked, before, details) : before;
  return result && paymentReported.emit(services, trx, {trip, now, booking, result, amountCents});
}
