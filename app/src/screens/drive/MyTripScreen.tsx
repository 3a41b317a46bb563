import {tripWindows, type Trip} from '@carpool/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTripQuery} from '../../api/trips';
import {Button, Card, MenuRow, QueryState, Screen} from '../../components';
import {SeatMap} from '../../components/seats/SeatMap';
import {Section} from '../../components/basics/Section';
import {routeLabel} from '../../format/places';
import {useMe, useRefetchOnFocus} from '../../hooks';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes/params';
import {DriverBookings} from '../booking/DriverBookings';
import {shareTrip} from '../trip/shareTrip';
import {EditMenu} from './posted/EditMenu';
import {Overview} from './posted/Overview';
import {RouteDetails} from './posted/RouteDetails';
import {WantedRides} from './posted/WantedRides';

/** Seats fill while the driver watches. */
const POLL_MS = 15_000;

export function MyTripScreen({navigation, route: {params}}: ScreenProps<'MyTrip'>) {
  const {tripId} = params;
  const me = useMe();
  const query = useTripQuery(tripId, {
    pollingInterval: useIsFocused() ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnFocus(query);
  const trip = query.currentData;
  const someoneElses = trip !== undefined && trip.driver.id !== me.id;

  // A driver may send riders the address of this screen.
  useEffect(() => {
    if (someoneElses) navigation.replace('RideDetails', {tripId});
  }, [someoneElses, navigation, tripId]);

  return (
    <Screen
      title={t('drive.trip.title')}
      onRefresh={query.refetch}
      action={
        trip?.status === 'open'
          ? {
              icon: 'share-variant-outline',
              label: t('drive.trip.share'),
              onPress: () => shareTrip(trip),
            }
          : undefined
      }>
      <QueryState query={query}>{loaded => !someoneElses && <Details trip={loaded} />}</QueryState>
    </Screen>
  );
}

function Details({trip}: {trip: Trip}) {
  const navigation = useAppNavigation();
  const booked = trip.seats.some(({state}) => state === 'booked');
  const codesOpen = useServerNow() >= tripWindows(new Date(trip.departAt)).codeOpensAt;
  // What is due comes first: finding riders, then their codes, then completing.
  const ridersFirst =
    trip.status === 'departed' || (booked && codesOpen && trip.status !== 'completed');
  const repost = (reverse: boolean) =>
    navigation.popTo('Tabs', {screen: 'Drive', params: {fromTripId: trip.id, reverse}});
  return (
    <>
      {trip.status === 'open' && !booked && (
        <Button
          icon="share-variant-outline"
          label={t('booking.driver.invite')}
          onPress={() => shareTrip(trip)}
        />
      )}
      {!ridersFirst && <Overview trip={trip} />}
      <WantedRides trip={trip} />
      <DriverBookings trip={trip} />
      {ridersFirst && <Overview trip={trip} />}
      {(trip.status === 'open' || trip.status === 'full') && (
        <Section title={t('drive.trip.edit')}>
          <EditMenu trip={trip} />
        </Section>
      )}
      <Card divided padded={false}>
        <MenuRow
          icon="repeat"
          label={t('drive.trip.again')}
          detail={t('drive.trip.againDetail')}
          onPress={() => repost(false)}
        />
        <MenuRow
          icon="keyboard-return"
          label={t('drive.trip.return')}
          detail={routeLabel(trip.dest, trip.origin)}
          onPress={() => repost(true)}
        />
      </Card>
      <Section title={t('drive.trip.seatsHeading')}>
        <Card>
          <SeatMap mode="view" layout={trip.car.layout} seats={trip.seats} />
        </Card>
      </Section>
      <Section title={t('drive.trip.routeHeading')}>
        <RouteDetails trip={trip} />
      </Section>
    </>
  );
}
