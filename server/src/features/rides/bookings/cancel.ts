import {formatMoney} from '@carpool/core';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {transitionBooking} from '../states/apply';
import type {BookingRow} from '../states/lock';
import {awaitsBoarding, cancellationOf} from '../states/rules';
import {withBooking} from '../states/settle';
import {requireRole} from './roles';

const tooLate = ({status}: BookingRow, ifBoarded: string) =>
  status === 'boarded' || status === 'completed'
    ? conflict('already_boarded', ifBoarded)
    : conflict('booking_ended', 'This booking has already ended');

const refusal = (booking: BookingRow) =>
  awaitsBoarding(booking)
    ? conflict(
        'trip_departed',
        "This trip has left. You won't be charged unless your code is entered.",
      )
    : tooLate(booking, "You can't cancel after boarding");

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

/** The driver's removal of one rider. Repeating it changes nothing. */
export const removeRider = (services: Services, bookingId: string, driverId: string) =>
  withBooking(services, bookingId, async (locked, booking) => {
    requireRole(booking, driverId, 'driver');
    if (booking.status === 'cancelled_driver') return;
    if (booking.status === 'held') await transitionBooking(locked, booking, 'remove');
    else throw tooLate(booking, 'This rider has already boarded');
  });
