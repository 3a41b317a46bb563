import {conflict} from '../../../platform/http/errors';
import {balancesOf} from '../../payments/ledger';
import {settleBooking} from '../../payments/settle';
import type {Services} from '../../../platform/services';
import {withBooking} from './locked';
import {awaitsBoarding, chargeOf} from './rules';
import {decideBooking} from './transitions';

export interface Refund {
  /** What this gives back: the charge, or the whole fare if it was only held. */
  refundedCents: number;
  /** What the driver had already been paid. They keep it, at the platform's cost. */
  paidOutCents: number;
}

/** Settles a dispute in the rider's favour. A booking that has yet to board is also cancelled. */
export async function refundBooking(services: Services, bookingId: string): Promise<Refund> {
  const refundedCents = await withBooking(services, bookingId, async (locked, booking) => {
    const cents = awaitsBoarding(booking) ? booking.fareCents : chargeOf(booking);
    if (cents === 0) throw conflict('nothing_to_refund', 'This booking has nothing to refund');
    const status = awaitsBoarding(booking) ? 'cancelled_rider' : booking.status;
    await decideBooking(locked, booking, {status, news: 'refunded'});
    return cents;
  });
  await settleBooking(services, bookingId);
  const {driver_bank: paidOutCents} = await withBooking(services, bookingId, balancesOf);
  return {refundedCents, paidOutCents};
}
