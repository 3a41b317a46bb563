import {fullRefundSplit, type BookingStatus, type Split} from '@carpool/core';
import {settleSoon} from '../../payments/settlement-deadline';
import {recountSeats} from '../trips/lock';
import {updateBooking, type BookingRow, type Locked} from './locked';
import {announce, type News} from './news';
import {isSeated, lapsesAt} from './rules';

export async function setSeat({trx, trip}: Locked, seatNo: number, state: 'available' | 'booked') {
  await trx
    .updateTable('seats')
    .set({state})
    .where('tripId', '=', trip.id)
    .where('seatNo', '=', seatNo)
    .execute();
  await recountSeats(trx, trip.id);
}

interface Verdict {
  status: BookingStatus;
  /** A full refund unless given. */
  split?: Split;
  news?: News;
}

/** Says where a booking's fare goes. The money follows once the transaction has committed. */
export async function decideBooking(
  locked: Locked,
  before: BookingRow,
  {status, split = fullRefundSplit(before.fareCents), news}: Verdict,
): Promise<BookingRow> {
  const booking = await updateBooking(locked, before, {
    ...split,
    status,
    needsCardBy: null,
    codeLockedUntil: null,
    paymentFailures: 0,
    paymentRetryAt: null,
  });
  if (isSeated(before) && !isSeated(booking)) await setSeat(locked, booking.seatNo, 'available');
  await settleSoon(locked.trx, booking.id);
  if (news) await announce(locked, booking, news);
  return booking;
}

/** Ends an attempt that never had a hold, and so has nothing to refund. */
export const dropAttempt = (locked: Locked, booking: BookingRow, news?: News) =>
  decideBooking(locked, booking, {
    status: 'expired',
    split: {refundCents: 0, driverShareCents: 0, platformShareCents: 0},
    news,
  });

/** Ends a booking whose time has run out, so that nothing acts on it just because a deadline is late. */
export async function lapseIfDue(locked: Locked, booking: BookingRow): Promise<BookingRow> {
  const due = lapsesAt(booking);
  if (!due || locked.now < due) return booking;
  if (booking.status === 'pending_payment') return dropAttempt(locked, booking, 'unconfirmed');
  return decideBooking(
    locked,
    booking,
    booking.needsCardBy
      ? {status: 'expired', news: 'cardMissed'}
      : {status: 'no_show', news: 'noShow'},
  );
}
