import {
  formatMoney,
  isFreeCancellation,
  lateCancellationSplit,
  tripWindows,
  type TripSummary,
} from '@carpool/core';
import {IconDisc, Row, Titled, type IconName} from '../../components';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {useLargeText} from '../../theme';
import {formatDeadline} from './deadline';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
}

/** One promise about the rider's money. */
export function Assurance({icon, title, detail}: Props) {
  return (
    <Row gap="md" align="flex-start">
      {!useLargeText() && <IconDisc name={icon} size={36} />}
      <Titled gap="xxs" title={title} detail={detail} />
    </Row>
  );
}

/** The cancellation rule, in this fare's dollars and this trip's deadline. */
export function useCancellationTerms(trip: TripSummary, fareCents: number) {
  const departAt = new Date(trip.departAt);
  const stage = isFreeCancellation(departAt, useServerNow()) ? 'free' : 'late';
  const {refundCents} = lateCancellationSplit(fareCents);
  const terms = {
    deadline: formatDeadline(tripWindows(departAt).freeCancellationEndsAt, trip),
    refund: formatMoney(refundCents),
    fee: formatMoney(fareCents - refundCents),
  };
  return {
    title: t(`booking.policy.${stage}`, terms),
    detail: `${t(`booking.policy.${stage}Detail`, terms)} ${t('booking.policy.driverCancels')}`,
  };
}

export function CancellationPolicy({trip, fareCents}: {trip: TripSummary; fareCents: number}) {
  return <Assurance icon="calendar-remove-outline" {...useCancellationTerms(trip, fareCents)} />;
}
