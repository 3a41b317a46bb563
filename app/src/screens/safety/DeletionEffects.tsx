import {formatMoney, type DeletionPreview} from '@carpool/core';
import {Card, IconDisc, Row, Titled} from '../../components';
import type {IconName} from '../../components/basics/Icon';
import {t} from '../../i18n';

/** What deleting costs, a sentence for each amount that isn't zero. */
export const describeLosses = ({feeCents, forfeitedCents}: DeletionPreview): string[] => [
  ...(feeCents > 0 ? [t('safety.delete.fees', {amount: formatMoney(feeCents)})] : []),
  ...(forfeitedCents > 0
    ? [t('safety.delete.forfeited', {amount: formatMoney(forfeitedCents)})]
    : []),
];

function Effect({icon, title, detail}: {icon: IconName; title: string; detail: string}) {
  return (
    <Row gap="md" align="flex-start">
      <IconDisc name={icon} />
      <Titled gap="xxs" title={title} detail={detail} />
    </Row>
  );
}

export function DeletionEffects({preview}: {preview: DeletionPreview}) {
  const {tripCount, bookingCount, refundCents, refusal} = preview;
  const losses = describeLosses(preview).join(' ');
  return (
    <Card gap="lg">
      {tripCount > 0 && (
        <Effect
          icon="car-off"
          title={t('safety.delete.trips', {count: tripCount})}
          detail={t('safety.delete.ridersRefunded')}
        />
      )}
      {bookingCount > 0 && (
        <Effect
          icon="calendar-remove-outline"
          title={t('safety.delete.bookings', {count: bookingCount})}
          detail={t('safety.delete.refund', {amount: formatMoney(refundCents)})}
        />
      )}
      {(losses || !refusal) && (
        <Effect
          icon="bank-outline"
          title={t(losses ? 'safety.delete.costs' : 'safety.delete.free')}
          detail={losses || t('safety.delete.freeDetail')}
        />
      )}
      <Effect
        icon="account-remove-outline"
        title={t('safety.delete.erased.title')}
        detail={t('safety.delete.erased.text')}
      />
      <Effect
        icon="archive-outline"
        title={t('safety.delete.kept.title')}
        detail={t('safety.delete.kept.text')}
      />
    </Card>
  );
}
