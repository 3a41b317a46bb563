import {chargeOf} from '@carpool/core';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {balancesOf} from '../../payments';
import {transitionBooking} from '../states/apply';
import {awaitsBoarding} from '../states/rules';
import {withBooking} from '../states/settle';

interface Refund {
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
    await transitionBooking(locked, booking, 'refund');
    return cents;
  });
  return {refundedCents, paidOutCents: (await balancesOf(services.db, bookingId)).driver_bank};
}
