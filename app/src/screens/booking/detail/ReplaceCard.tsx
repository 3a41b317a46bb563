import {chargeOf, formatMoney, type Booking} from '@carpool/core';
import {useChangeCardMutation} from '../../../api/bookings';
import {Banner, Sheet, showToast, useSheet} from '../../../components';
import {SubmitButton} from '../../../components/forms/SubmitButton';
import {t} from '../../../i18n';
import {CardFields, useCardForm} from '../../../payments/CardFields';
import {formatDeadline} from '../deadline';
import {needsCard} from '../money';

/** Asks for another card: to keep a seat whose hold wasn't renewed, or to pay a declined charge. */
export function ReplaceCard({booking}: {booking: Booking}) {
  const [changeCard] = useChangeCardMutation();
  const sheet = useSheet();
  const {needsCardBy, checkingCard, trip} = booking;
  const purpose = needsCardBy ? 'hold' : 'charge';
  const terms = {
    amount: formatMoney(needsCardBy ? booking.fareCents : chargeOf(booking)),
    deadline: needsCardBy ? formatDeadline(needsCardBy, trip) : '',
  };
  const card = useCardForm(async cardToken => {
    const changed = await changeCard({id: booking.id, cardToken}).unwrap();
    sheet.onClose();
    if (!needsCard(changed)) showToast(t(`booking.newCard.${purpose}.done`));
  });

  return (
    <>
      {checkingCard ? (
        <Banner
          announced
          icon="timer-sand"
          title={t('booking.newCard.checking')}
          message={t('booking.checkout.checkingDetail')}
        />
      ) : (
        <Banner
          tone="warning"
          icon="credit-card-refresh-outline"
          title={t('booking.newCard.title')}
          message={t(`booking.newCard.${purpose}.message`, terms)}
          action={{label: t('booking.newCard.action'), onPress: sheet.open}}
        />
      )}
      <Sheet {...sheet} dismissible={!card.submitting} title={t('booking.newCard.action')}>
        <CardFields form={card} />
        <SubmitButton
          form={card}
          icon="lock-outline"
          label={t(`booking.newCard.${purpose}.confirm`, terms)}
          onPress={card.submit}
        />
      </Sheet>
    </>
  );
}
