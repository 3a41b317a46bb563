import {formatMoney, type DeletionPreview} from '@carpool/core';
import {Card, Point} from '../../components';
import {t} from '../../i18n';

/** What deleting costs, a sentence for each amount that isn't zero. */
export const describeLosses = ({feeCents, forfeitedCents}: DeletionPreview): string[] => [
  ...(feeCents > 0 ? [t('safety.delete.fees', {amount: formatMoney(feeCents)})] : []),
  ...(forfeitedCents > 0
    ? [t('safety.delete.forfeited', {amount: formatMoney(forfeitedCents)})]
    : []),
];

export function DeletionEffects({preview}: {preview: DeletionPreview}) {
  const {tripCount, bookingCount, refundCents, refusal} = preview;
  const losses = describeLosses(preview).join(' ');
  return (
    <Card gap="lg">
      {tripCount > 0 && (
        <Point
          icon="car-off"
          title={t('safety.delete.trips', {count: tripCount})}
          detail={t('safety.delete.ridersRefunded')}
        />
      )}
      {bookingCount > 0 && (
        <Point
          icon="calendar-remove-outline"
          title={t('safety.delete.bookings', {count: bookingCount})}
          detail={t('safety.delete.refund', {amount: formatMoney(refundCents)})}
        />
      )}
      {(losses || !refusal) && (
        <Point
          icon="bank-outline"
          title={t(losses ? 'safety.delete.costs' : 'safety.delete.free')}
          detail={losses || t('safety.delete.freeDetail')}
        />
      )}
      <Point
        icon="account-remove-outline"
        title={t('safety.delete.erased.title')}
        detail={t('safety.delete.erased.text')}
      />
      <Point
        icon="archive-outline"
        title={t('safety.delete.kept.title')}
        detail={t('safety.delete.kept.text')}
      />
    </Card>
  );
}
