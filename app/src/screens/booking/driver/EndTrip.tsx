import {tripWindows, type Booking, type Trip} from '@carpool/core';
import {useEndTripMutation} from '../../../api/bookings';
import {Banner, ConfirmButton, Footnote, showToast} from '../../../components';
import {t} from '../../../i18n';
import {formatDeadline} from '../deadline';
import {otherName} from '../RatingPrompt';

interface Props {
  trip: Trip;
  bookings: Booking[];
}

function useEnding({id}: Trip, how: 'complete' | 'cancel') {
  const [endTrip] = useEndTripMutation();
  return {
    title: t(`booking.driver.${how}.title`),
    confirmLabel: t(`booking.driver.${how}.confirm`),
    cancelLabel: t(`booking.driver.${how}.keep`),
    async onConfirm() {
      await endTrip({id, how}).unwrap();
      showToast(t(`booking.driver.${how}.done`));
    },
  };
}

export function CompleteTrip({trip, bookings, departed}: Props & {departed: boolean}) {
  const dialog = useEnding(trip, 'complete');
  const withoutCode = bookings.filter(({status}) => status === 'held');
  return (
    <>
      <ConfirmButton
        {...dialog}
        button={{
          variant: departed && withoutCode.length === 0 ? 'primary' : 'outline',
          icon: 'flag-checkered',
          label: t('booking.driver.complete.action'),
          disabled: !departed,
        }}
        icon="flag-checkered"
        message={t('booking.driver.complete.message')}>
        {withoutCode.length > 0 && (
          <Banner
            tone="warning"
            message={t('booking.driver.complete.withoutCode', {
              count: withoutCode.length,
              names: withoutCode.map(otherName).join(', '),
              deadline: formatDeadline(tripWindows(new Date(trip.departAt)).codeClosesAt, trip),
            })}
          />
        )}
      </ConfirmButton>
      {!departed && <Footnote>{t('booking.driver.complete.notYet')}</Footnote>}
    </>
  );
}

export function CancelTrip({trip, bookings}: Props) {
  return (
    <ConfirmButton
      {...useEnding(trip, 'cancel')}
      button={{variant: 'danger-text', label: t('booking.driver.cancel.action')}}
      tone="danger"
      icon="car-off"
      message={t(`booking.driver.cancel.${bookings.length > 0 ? 'message' : 'messageUnbooked'}`)}
    />
  );
}
