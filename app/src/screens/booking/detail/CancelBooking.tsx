import {formatMoney, type Booking} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useCancelBookingMutation} from '../../../api/bookings';
import {Banner, Button, Card, ConfirmDialog, Receipt, showToast} from '../../../components';
import {useOnline} from '../../../hooks';
import {t} from '../../../i18n';
import {CancellationPolicy} from '../Assurance';

interface Props {
  booking: Booking;
  /** What cancelling gives back at this moment. */
  refundCents: number;
}

export function CancelBooking(props: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Card>
        <CancellationPolicy {...props.booking} />
      </Card>
      <Button
        variant="danger-text"
        label={t('booking.cancel.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <RefundPreview {...props} onClose={() => setAsking(false)} />}
    </>
  );
}

function RefundPreview({booking, refundCents, onClose}: Props & {onClose: () => void}) {
  const online = useOnline();
  const [cancel, {isLoading, error}] = useCancelBookingMutation();
  // The amount stays as first shown until the server refuses it, so none is agreed to unseen.
  const [firstShown] = useState(refundCents);
  const [refused, setRefused] = useState(false);
  const shown = refused ? refundCents : firstShown;
  const fee = booking.fareCents - shown;
  const failure = error && toApiError(error);
  const explained = failure?.code === 'refund_changed' && shown !== firstShown;

  async function confirm() {
    const result = await cancel({id: booking.id, refundCents: shown});
    if (result.data) {
      onClose();
      showToast(t('booking.cancel.done', {refund: formatMoney(result.data.refundCents)}));
    } else if (toApiError(result.error).code === 'refund_changed') setRefused(true);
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
