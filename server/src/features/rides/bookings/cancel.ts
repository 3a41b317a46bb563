import {formatMoney} from '@carpool/core';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {transitionBooking} from '../states/apply';
import type {BookingRow} from '../states/lock';
import {awaitsBoarding, cancellationOf} from '../states/rules';
import {withBooking} from '../states/settle';
import {requireRole} from './roles';

function refusal(booking: BookingRow) {
  if (awaitsBoarding(booking)) {
    return conflict(
      'trip_departed',
      "This trip has left. You won't be charged unless your code is entered.",
    );
  }
  return booking.status === 'boarded' || booking.status === 'completed'
    ? conflict('already_boarded', "You can't cancel after boarding")
    : conflict('booking_ended', 'This booking has already ended');
}

/** The rider's cancellation. Repeating it changes nothing. */
export async function cancelBooking(
  services: Services,
  bookingId: string,
  riderId: string,
  previewedRefundCents?: number,
): Promise<void> {
  await withBooking(services, bookingId, async (locked, booking) => {
    requireRole(booking, riderId, 'rider');
    if (booking.status === 'cancelled_rider') return;
    const cancellation = cancellationOf(booking, locked.now);
    if (!cancellation) throw refusal(booking);
    const {action, refundCents} = cancellation;
    if ((previewedRefundCents ?? refundCents) !== refundCents) {
      throw conflict(
        'refund_changed',
        `Your refund is now ${formatMoney(refundCents)}. Nothing has been cancelled yet.`,
      );
    }
    await transitionBooking(locked, booking, action);
  });
}
