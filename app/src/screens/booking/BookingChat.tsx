import {tripWindows, type Booking} from '@carpool/core';
import {Button} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../navigation/routes';
import {otherName} from './RatingPrompt';

/** The way into a booking's thread, from when its fare is held until the thread closes. */
export function BookingChat({booking, now}: {booking: Booking; now: Date}) {
  const navigation = useAppNavigation();
  const {id, status, trip} = booking;
  const closed = now >= tripWindows(new Date(trip.departAt)).chatClosesAt;
  if (closed || status === 'pending_payment' || status === 'expired') return null;
  return (
    <Button
      compact
      variant="outline"
      icon="message-text-outline"
      label={t('booking.message', {name: otherName(booking)})}
      onPress={() => navigation.navigate('Chat', {bookingId: id})}
    />
  );
}
