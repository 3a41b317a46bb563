import {chargeOf, tripWindows, type Booking} from '@carpool/core';

export const needsCard = ({status, needsCardBy, chargeState}: Booking) =>
  (status === 'held' && needsCardBy !== null) || chargeState === 'declined';

function holdState({needsCardBy, holdLapsesAt, trip}: Booking, now: Date) {
  if (needsCardBy) return 'needsCard';
  if (!holdLapsesAt) return 'held';
  if (now >= tripWindows(new Date(trip.departAt)).holdRenewsAt) return 'renewing';
  return now < new Date(holdLapsesAt) ? 'heldForNow' : 'lapsed';
}

/** Where the rider's money is. Every word about it starts here, and never from the status alone. */
export function moneyState(booking: Booking, now: Date) {
  const {status, chargeState} = booking;
  if (status === 'pending_payment') return status;
  if (status === 'held') return holdState(booking, now);
  if (status === 'no_show' || status === 'expired') return status;
  if (chargeState && chargeState !== 'paid') return chargeState;
  return status === 'cancelled_driver' || chargeOf(booking) === 0 ? 'refunded' : status;
}

export type MoneyState = ReturnType<typeof moneyState>;
