import {
  formatMoney,
  isFreeCancellation,
  lateCancellationSplit,
  placeName,
  tripWindows,
  type Booking,
} from '@carpool/core';
import {Point} from '../../components';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {formatDeadline} from './deadline';

type Ride = Pick<Booking, 'trip' | 'pickup' | 'fareCents'>;

/** The cancellation rule, in this fare's dollars and this trip's deadline. */
export function useCancellationTerms({trip, pickup, fareCents}: Ride) {
  const departAt = new Date(trip.departAt);
  const stage = isFreeCancellation(departAt, useServerNow()) ? 'free' : 'late';
  const {refundCents} = lateCancellationSplit(fareCents);
  const terms = {
    deadline: formatDeadline(tripWindows(departAt).freeCancellationEndsAt, trip),
    departure: formatDeadline(departAt, trip),
    origin: placeName(trip.origin),
    refund: formatMoney(refundCents),
    fee: formatMoney(fareCents - refundCents),
  };
  const title = t(`booking.policy.${stage}`, terms);
  const partWay = pickup.place.id === trip.origin.id ? [] : [t('booking.policy.partWay', terms)];
  return {
    title,
    /** The title with the time at which Cancel ends, where that is not her own pickup time. */
    summary: [title, ...partWay].join('. '),
    detail: [
      t(`booking.policy.${stage}Detail`, terms),
      ...partWay,
      t('booking.policy.driverCancels'),
    ].join(' '),
  };
}

export function CancellationPolicy(ride: Ride) {
  const {title, detail} = useCancellationTerms(ride);
  return <Point icon="calendar-remove-outline" title={title} detail={detail} />;
}
