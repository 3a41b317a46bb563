import type {Stop, Trip} from '@carpool/core';
import {EmptyState} from '../../../components';
import {useSearchAgain} from '../../../hooks/useSearchAgain';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes/params';

const ICONS = {
  booked: 'ticket-confirmation-outline',
  removed: 'account-remove-outline',
  own: 'steering',
  cancelled: 'car-off',
  departed: 'clock-outline',
  full: 'car-seat',
} as const;

interface Props {
  trip: Trip;
  pickup: Stop;
  dropoff: Stop;
  reason: keyof typeof ICONS;
}

export function Unbookable({trip, reason, ...stops}: Props) {
  const search = useSearchAgain(trip.id, stops);
  const navigation = useAppNavigation();
  const {id: tripId, myBookingId: bookingId} = trip;
  const action = bookingId
    ? {
        label: t('trip.viewBooking'),
        onPress: () => navigation.replace('YourBooking', {bookingId}),
      }
    : reason === 'own'
      ? {
          label: t('booking.checkout.viewTrip'),
          onPress: () => navigation.replace('MyTrip', {tripId}),
        }
      : {
          label: t('trip.findOther'),
          onPress: search.replacement,
        };
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`booking.checkout.closed.${reason}.title`)}
      message={t(`booking.checkout.closed.${reason}.message`)}
      action={action}
    />
  );
}
