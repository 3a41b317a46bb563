import {chargeOf, isFreeCancellation, PAYMENT_WINDOW, shift, tripWindows} from '@carpool/core';
import {lacksCard} from '../../payments';
import type {BookingRow} from './lock';
import {BOOKING_TRANSITIONS, type BookingAction} from './transitions';

/** The statuses that keep a seat. */
export const SEATED = ['pending_payment', 'held', 'boarded', 'completed'] as const;

export const isSeated = ({status}: Pick<BookingRow, 'status'>) =>
  SEATED.some(seated => seated === status);
export const awaitsBoarding = ({status}: BookingRow) =>
  status === 'pending_payment' || status === 'held';

/** The ride or the late fee is still owed, since the card was declined. */
export const isChargeDeclined = (booking: BookingRow) =>
  chargeOf(booking) > 0 && lacksCard(booking);

/** When and how a booking ends by itself, unless something happens first. */
export function expiryOf(booking: BookingRow): {at: Date; action: BookingAction} | undefined {
  const {status, createdAt, needsCardBy, departAt} = booking;
  if (status === 'pending_payment')
    return {at: shift(createdAt, PAYMENT_WINDOW), action: 'time_out'};
  if (status !== 'held') return undefined;
  return needsCardBy
    ? {at: needsCardBy, action: 'miss_card'}
    : {at: tripWindows(departAt).codeClosesAt, action: 'no_show'};
}

/** The transition, and where the fare would go, if the rider cancelled now. Undefined when they can't. */
export function cancellationOf(booking: BookingRow, now: Date) {
  if (!awaitsBoarding(booking) || now >= booking.departAt) return undefined;
  const isHeld = booking.status === 'held' && !booking.needsCardBy;
  const action =
    isHeld && !isFreeCancellation(booking.departAt, now) ? 'cancel_late' : 'cancel_free';
  return {action, ...BOOKING_TRANSITIONS[action].fare(booking.fareCents)} as const;
}
