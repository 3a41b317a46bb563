import {formatMoney, riderCancellationSplit, type Booking} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useCancelBookingMutation} from '../../../api/bookings';
import {Banner, Button, Card, ConfirmDialog, Receipt, showToast} from '../../../components';
import {useOnline} from '../../../hooks';
import {useServerNow} from '../../../hooks/useServerNow';
import {t} from '../../../i18n';
import {CancellationPolicy} from '../CancellationPolicy';

interface Props {
  booking: Booking;
  /** What cancelling gives back, as the server last said. */
  refundCents: number;
}

export function CancelBooking({booking, refundCents: lastSaid}: Props) {
  const {fareCents, trip, needsCardBy} = booking;
  // With no network, free cancellation can end unannounced. A booking that needs a card owes no fee.
  const byClock = riderCancellationSplit(fareCents, new Date(trip.departAt), useServerNow());
  const refundCents = needsCardBy ? lastSaid : Math.min(lastSaid, byClock.refundCents);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Card>
        <CancellationPolicy {...booking} />
      </Card>
      <Button
        variant="danger-text"
        label={t('booking.cancel.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <RefundPreview {...{booking, refundCents}} onClose={() => setAsking(false)} />}
    </>
  );
}

function RefundPreview({booking, refundCents, onClose}: Props & {onClose: () => void}) {
  const online = useOnline();
  const [cancel, {isLoading, error}] = useCancelBookingMutation();
  // While it can be confirmed, the amount stays as first shown, so none is agreed to unseen.
  const [firstShown] = useState(refundCents);
  const [outdated, setOutdated] = useState(false);
  if (!online && !outdated && refundCents !== firstShown) setOutdated(true);
  const shown = outdated ? refundCents : firstShown;
  const fee = booking.fareCents - shown;
  const failure = error && toApiError(error);
  const explained = failure?.code === 'refund_changed' && shown !== firstShown;

  async function confirm() {
    const result = await cancel({id: booking.id, refundCents: shown});
    if (result.data) {
      onClose();
      showToast(t('booking.cancel.done', {refund: formatMoney(result.data.refundCents)}));
    } else if (toApiError(result.error).code === 'refund_changed') setOutdated(true);
  }

  return (
    <ConfirmDialog
      visible
      tone="danger"
      icon="calendar-remove-outline"
      title={t('booking.cancel.title')}
      message={t(fee > 0 ? 'booking.cancel.late' : 'booking.cancel.free')}
      confirmLabel={t('booking.cancel.confirm')}
      cancelLabel={t('booking.cancel.keep')}
      loading={isLoading}
      error={!online ? t('common.offline') : explained ? undefined : failure?.message}
      onConfirm={confirm}
      onCancel={onClose}>
      <Receipt
        rows={[
          {label: t('booking.checkout.fare'), value: formatMoney(booking.fareCents)},
          ...(fee > 0 ? [{label: t('booking.cancel.fee'), value: formatMoney(-fee)}] : []),
        ]}
        total={{label: t('booking.cancel.refund'), value: formatMoney(shown)}}
      />
      {shown !== firstShown && (
        <Banner
          tone="warning"
          message={t('booking.cancel.changed', {
            was: formatMoney(firstShown),
            now: formatMoney(shown),
          })}
        />
      )}
    </ConfirmDialog>
  );
}
