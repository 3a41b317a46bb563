import type {Trip} from '@carpool/core';
import {Button} from '../../components';
import {useMe} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';

/** The way on from a trip that this student can't book. */
export function NextStep({trip}: {trip?: Trip}) {
  const navigation = useAppNavigation();
  const me = useMe();
  const bookingId = trip?.myBookingId;
  if (trip?.driver.id === me.id) {
    return (
      <Button
        label={t('trip.manage')}
        onPress={() => navigation.navigate('MyTrip', {tripId: trip.id}, {pop: true})}
      />
    );
  }
  if (bookingId) {
    return (
      <Button
        label={t('trip.viewBooking')}
        onPress={() => navigation.navigate('BookingDetail', {bookingId}, {pop: true})}
      />
    );
  }
  return (
    <Button
      label={t('trip.findOther')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Find'})}
    />
  );
}
