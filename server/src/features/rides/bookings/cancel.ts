import {formatMoney} from '@carpool/core';
import {conflict} from '../../../platform/http/errors';
import {settleBooking} from '../../payments/settle';
import type {Services} from '../../../platform/services';
import {withBooking, type BookingRow} from './locked';
import {awaitsBoarding, cancellationSplit, requireRole} from './rules';
import {decideBooking, lapseIfDue} from './transitions';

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
  await withBooking(services, bookingId, async (locked, stored) => {
    requireRole(stored, riderId, 'rider');
    if (stored.status === 'cancelled_rider') return;
    const booking = await lapseIfDue(locked, stored);
    const split = cancellationSplit(booking, locked.now);
    if (!split) throw refusal(booking);
    if ((previewedRefundCents ?? split.refundCents) !== split.refundCents) {
      throw conflict(
        'refund_changed',
        `Your refund is now ${formatMoney(split.refundCents)}. Nothing has been cancelled yet.`,
      );
    }
    await decideBooking(locked, booking, {
      status: 'cancelled_rider',
      split,
      news: 'riderCancelled',
    });
  });
  await settleBooking(services, bookingId);
}
