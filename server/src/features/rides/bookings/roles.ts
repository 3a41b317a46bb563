import type {Role} from '@carpool/core';
import {forbidden, notFound} from '../../../platform/http/errors';
import type {BookingRow} from '../states/lock';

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
