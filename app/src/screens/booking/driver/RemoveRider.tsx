import {formatMoney, type Booking} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useRemoveRiderMutation} from '../../../api/bookings';
import {Button, ConfirmDialog, showToast} from '../../../components';
import {t} from '../../../i18n';
import {otherName} from '../RatingPrompt';

export function RemoveRider({booking}: {booking: Booking}) {
  const [remove, {isLoading, error, reset}] = useRemoveRiderMutation();
  const [asking, setAsking] = useState(false);
  const name = otherName(booking);

  async function confirm() {
    if ((await remove(booking.id)).error) return;
    setAsking(false);
    showToast(t('booking.driver.remove.done', {name}));
  }

  return (
    <>
      <Button
        compact
        variant="danger-text"
        label={t('booking.driver.remove.action', {name})}
        onPress={() => {
          reset();
          setAsking(true);
        }}
      />
      <ConfirmDialog
        visible={asking}
        tone="danger"
        icon="account-remove-outline"
        title={t('booking.driver.remove.title', {name})}
        message={t('booking.driver.remove.message', {name, fare: formatMoney(booking.fareCents)})}
        confirmLabel={t('booking.driver.remove.confirm')}
        cancelLabel={t('booking.driver.remove.keep')}
        loading={isLoading}
        error={error && toApiError(error).message}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
