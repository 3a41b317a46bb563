import {tripWindows, type Booking, type Trip} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useEndTripMutation} from '../../../api/bookings';
import {Banner, Button, ConfirmDialog, showToast, Text} from '../../../components';
import {t} from '../../../i18n';
import {formatDeadline} from '../deadline';
import {otherName} from '../RatingPrompt';

interface Props {
  trip: Trip;
  bookings: Booking[];
}

function useEnding({id}: Trip, how: 'complete' | 'cancel') {
  const [endTrip, {isLoading, error, reset}] = useEndTripMutation();
  const [visible, setVisible] = useState(false);
  function ask() {
    reset();
    setVisible(true);
  }
  const dialog = {
    visible,
    title: t(`booking.driver.${how}.title`),
    confirmLabel: t(`booking.driver.${how}.confirm`),
    cancelLabel: t(`booking.driver.${how}.keep`),
    loading: isLoading,
    error: error && toApiError(error).message,
    onCancel: () => setVisible(false),
    async onConfirm() {
      if ((await endTrip({id, how})).error) return;
      setVisible(false);
      showToast(t(`booking.driver.${how}.done`));
    },
  };
  return {ask, dialog};
}

export function CompleteTrip({trip, bookings, departed}: Props & {departed: boolean}) {
  const {ask, dialog} = useEnding(trip, 'complete');
  const withoutCode = bookings.filter(({status}) => status === 'held');
  return (
    <>
      <Button
        variant={departed && withoutCode.length === 0 ? 'primary' : 'outline'}
        icon="flag-checkered"
        label={t('booking.driver.complete.action')}
        disabled={!departed}
        onPress={ask}
      />
      {!departed && (
        <Text variant="meta" color="muted" align="center">
          {t('booking.driver.complete.notYet')}
        </Text>
      )}
      <ConfirmDialog
        {...dialog}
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
      </ConfirmDialog>
    </>
  );
}

export function CancelTrip({trip, bookings}: Props) {
  const {ask, dialog} = useEnding(trip, 'cancel');
  return (
    <>
      <Button variant="danger-text" label={t('booking.driver.cancel.action')} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        tone="danger"
        icon="car-off"
        message={t(`booking.driver.cancel.${bookings.length > 0 ? 'message' : 'messageUnbooked'}`)}
      />
    </>
  );
}
