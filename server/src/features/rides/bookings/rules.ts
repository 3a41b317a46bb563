import {
  fullRefundSplit,
  PAYMENT_WINDOW,
  riderCancellationSplit,
  shift,
  tripWindows,
  type Role,
  type Split,
} from '@carpool/core';
import {forbidden, notFound} from '../../../platform/http/errors';
import type {BookingRow} from './locked';

/** The statuses that keep a seat. */
export const SEATED = ['pending_payment', 'held', 'boarded', 'completed'] as const;
/** The statuses of a ride that is still ahead or under way. */
export const UPCOMING = ['pending_payment', 'held', 'boarded'] as const;

export const isSeated = ({status}: BookingRow) => SEATED.some(seated => seated === status);
export const awaitsBoarding = ({status}: BookingRow) =>
  status === 'pending_payment' || status === 'held';

/** What the rider pays in the end, as the booking now stands. */
export const chargeOf = (booking: BookingRow) =>
  booking.driverShareCents + booking.platformShareCents;

/** When a booking ends by itself unless something happens first. */
export function lapsesAt(booking: BookingRow): Date | undefined {
  if (booking.status === 'pending_payment') return shift(booking.createdAt, PAYMENT_WINDOW);
  if (booking.status !== 'held') return undefined;
  return booking.needsCardBy ?? tripWindows(booking.departAt).codeClosesAt;
}

/** Where the fare would go if the rider cancelled now. Undefined when they can't. */
export function cancellationSplit(booking: BookingRow, now: Date): Split | undefined {
  if (!awaitsBoarding(booking) || now >= booking.departAt) return undefined;
  return booking.status === 'held' && !booking.needsCardBy
    ? riderCancellationSplit(booking.fareCents, booking.departAt, now)
    : fullRefundSplit(booking.fareCents);
}

/** The driver learns of a booking only once its fare has been held. */
export function roleIn(booking: BookingRow, viewerId: string): Role {
  if (booking.riderId === viewerId) return 'rider';
  if (booking.driverId === viewerId && booking.heldAt) return 'driver';
  throw notFound('booking');
}

export function requireRole(booking: BookingRow, viewerId: string, role: Role): void {
  if (roleIn(booking, viewerId) !== role) {
    throw forbidden(`not_the_${role}`, `Only the ${role} can do this`);
  }
}
