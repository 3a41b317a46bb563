import {tripWindows, type Booking, type Trip} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useEndTripMutation} from '../../../api/bookings';
import {Banner, Button, ConfirmDialog, showToast, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {formatDeadline} from '../deadline';
import {otherName} from '../RatingPrompt';

type Ending = 'complete' | 'cancel';

interface Props {
  trip: Trip;
  bookings: Booking[];
  now: Date;
}

export function EndTrip({trip, bookings, now}: Props) {
  const [endTrip, {isLoading, error, reset}] = useEndTripMutation();
  const [asking, setAsking] = useState<Ending>();
  const departAt = new Date(trip.departAt);
  const departed = trip.status === 'departed' || now >= departAt;
  const withoutCode = bookings.filter(({status}) => status === 'held');

  function ask(how?: Ending) {
    reset();
    setAsking(how);
  }

  const dialog = (how: Ending) => ({
    visible: asking === how,
    title: t(`booking.driver.${how}.title`),
    confirmLabel: t(`booking.driver.${how}.confirm`),
    cancelLabel: t(`booking.driver.${how}.keep`),
    loading: isLoading,
    error: error && toApiError(error).message,
    onCancel: () => ask(undefined),
    async onConfirm() {
      if ((await endTrip({id: trip.id, how})).error) return;
      setAsking(undefined);
      showToast(t(`booking.driver.${how}.done`));
    },
  });

  return (
    <Stack gap="sm">
      <Button
        variant={departed && withoutCode.length === 0 ? 'primary' : 'outline'}
        icon="flag-checkered"
        label={t('booking.driver.complete.action')}
        disabled={!departed}
        onPress={() => ask('complete')}
      />
      {!departed && (
        <Text variant="meta" color="muted" align="center">
          {t('booking.driver.complete.notYet')}
        </Text>
      )}
      <Button
        variant="danger-text"
        label={t('booking.driver.cancel.action')}
        onPress={() => ask('cancel')}
      />
      <ConfirmDialog
        {...dialog('complete')}
        icon="flag-checkered"
        message={t('booking.driver.complete.message')}>
        {withoutCode.length > 0 && (
          <Banner
            tone="warning"
            message={t('booking.driver.complete.withoutCode', {
              count: withoutCode.length,
              names: withoutCode.map(otherName).join(', '),
              deadline: formatDeadline(tripWindows(departAt).codeClosesAt, trip),
            })}
          />
        )}
      </ConfirmDialog>
      <ConfirmDialog
        {...dialog('cancel')}
        tone="danger"
        icon="car-off"
        message={t(`booking.driver.cancel.${bookings.length > 0 ? 'message' : 'messageUnbooked'}`)}
      />
    </Stack>
  );
}
