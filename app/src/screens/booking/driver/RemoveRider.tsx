import {formatMoney, type Booking} from '@carpool/core';
import {useRemoveRiderMutation} from '../../../api/bookings';
import {ConfirmButton, showToast} from '../../../components';
import {t} from '../../../i18n';
import {otherName} from '../RatingPrompt';

export function RemoveRider({booking}: {booking: Booking}) {
  const [remove] = useRemoveRiderMutation();
  const name = otherName(booking);

  async function confirm() {
    await remove(booking.id).unwrap();
    showToast(t('booking.driver.remove.done', {name}));
  }

  return (
    <ConfirmButton
      button={{
        compact: true,
        variant: 'danger-text',
        label: t('booking.driver.remove.action', {name}),
      }}
      tone="danger"
      icon="account-remove-outline"
      title={t('booking.driver.remove.title', {name})}
      message={t('booking.driver.remove.message', {name, fare: formatMoney(booking.fareCents)})}
      confirmLabel={t('booking.driver.remove.confirm')}
      cancelLabel={t('booking.driver.remove.keep')}
      onConfirm={confirm}
    />
  );
}
