import {chooseLeg, type ChosenStops, type Trip} from '@carpool/core';
import {Button} from '../../components';
import {useMe} from '../../hooks';
import {useSearchAgain} from '../../hooks/useSearchAgain';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';

/** The way on from a trip that this student can't book. */
export function NextStep({trip, stops}: {trip?: Trip; stops: ChosenStops}) {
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
        onPress={() => navigation.navigate('YourBooking', {bookingId}, {pop: true})}
      />
    );
  }
  if (trip) return <FindAnother trip={trip} stops={stops} />;
  return (
    <Button
      label={t('trip.findOther')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Find'})}
    />
  );
}

function FindAnother({trip, stops}: {trip: Trip; stops: ChosenStops}) {
  const search = useSearchAgain(trip.id, chooseLeg(trip.stops, stops));
  return <Button label={t('trip.findOther')} onPress={search.replacement} />;
}
