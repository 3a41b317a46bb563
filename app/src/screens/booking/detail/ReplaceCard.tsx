import {formatMoney, type Booking} from '@carpool/core';
import {useState} from 'react';
import {useChangeCardMutation} from '../../../api/bookings';
import {Banner, Button, Sheet, showToast} from '../../../components';
import {t} from '../../../i18n';
import {CardFields, useCardForm} from '../../../payments/CardFields';
import {formatDeadline} from '../deadline';

export function ReplaceCard({booking, by}: {booking: Booking; by: string}) {
  const [changeCard] = useChangeCardMutation();
  const [open, setOpen] = useState(false);
  const card = useCardForm(async cardToken => {
    const {needsCardBy} = await changeCard({id: booking.id, cardToken}).unwrap();
    setOpen(false);
    if (needsCardBy) showToast(t('booking.checkout.checking'), 'info');
    else showToast(t('booking.newCard.done'));
  });

  return (
    <>
      <Banner
        tone="warning"
        icon="credit-card-refresh-outline"
        title={t('booking.newCard.title')}
        message={t('booking.newCard.message', {deadline: formatDeadline(by, booking.trip)})}
        action={{label: t('booking.newCard.action'), onPress: () => setOpen(true)}}
      />
      <Sheet
        visible={open}
        dismissible={!card.submitting}
        onClose={() => setOpen(false)}
        title={t('booking.newCard.action')}>
        <CardFields form={card} />
        <Banner tone="danger" message={card.formError?.message} />
        <Button
          icon="lock-outline"
          label={t('booking.newCard.confirm', {amount: formatMoney(booking.fareCents)})}
          loading={card.submitting}
          onPress={card.submit}
        />
      </Sheet>
    </>
  );
}
