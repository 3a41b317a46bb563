import {chooseLeg, type Trip} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useDeferredValue} from 'react';
import {ScrollView} from 'react-native';
import {toApiError} from '../../api';
import {useBookingQuery} from '../../api/bookings';
import {serverNow} from '../../api/serverClock';
import {useTripQuery} from '../../api/trips';
import {Banner, Button, QueryState, Screen} from '../../components';
import {PersonCard} from '../../components/person/PersonCard';
import {LegGaps} from '../../components/ride/GapNotice';
import {Section} from '../../components/basics/Section';
import {useMe, usePullToRefresh, useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {space} from '../../theme';
import {standingOf} from './leg';
import {NextStep} from './NextStep';
import {RouteSection} from './RouteSection';
import {Seats} from './Seats';
import {shareTrip} from './shareTrip';
import {Summary} from './Summary';
import {useSeatsInView} from './useSeatsInView';

const BANNERS = {
  own: {tone: 'info', icon: 'steering'},
  booked: {tone: 'success'},
  removed: {tone: 'warning', icon: 'account-remove-outline'},
  full: {tone: 'warning'},
  departed: {tone: 'warning', icon: 'clock-outline'},
  cancelled: {tone: 'danger'},
} as const;

export function RideDetailsScreen({navigation, route}: ScreenProps<'RideDetails'>) {
  const {tripId, ...asked} = route.params;
  const me = useMe();
  const query = useTripQuery(tripId);
  const gone = query.isError && [403, 404].includes(toApiError(query.error).status);
  const trip = gone ? undefined : query.currentData;
  const booking = useBookingQuery(trip?.myBookingId ?? skipToken).currentData;
  const refreshControl = usePullToRefresh(query.refetch);
  const seats = useSeatsInView();
  useRefetchOnFocus(query);
  // The ride and its driver fill most of the screen, so they don't wait for the map and seats.
  const whole = useDeferredValue(trip !== undefined, false);

  const standing = trip && standingOf(trip, me.id, serverNow());
  const open = standing === 'open';
  const chosen = booking
    ? {pickupId: booking.pickup.place.id, dropoffId: booking.dropoff.place.id}
    : asked;

  function details(trip: Trip) {
    const leg = chooseLeg(trip.stops, chosen);
    const stops = {pickupId: leg.pickup.place.id, dropoffId: leg.dropoff.place.id};
    const checkOut = (seatNo: number) =>
      navigation.navigate('Checkout', {tripId, seatNo, ...stops});
    return (
      <>
        {standing && !open && (
          <Banner
            {...BANNERS[standing]}
            title={t(`trip.standing.${standing}.title`)}
            message={t(`trip.standing.${standing}.message`)}
          />
        )}
        <Summary trip={trip} leg={leg} open={open} fareCents={booking?.fareCents} />
        <LegGaps trip={trip} {...leg} />
        <Section title={t('trip.driver')}>
          <PersonCard role="driver" person={trip.driver} car={trip.car} />
        </Section>
        {whole && (
          <RouteSection trip={trip} leg={leg} onChange={open ? navigation.setParams : undefined} />
        )}
        {whole && standing !== 'cancelled' && (
          <Seats trip={trip} onLayout={seats.onLayout} onChoose={open ? checkOut : undefined} />
        )}
      </>
    );
  }

  const footer = open
    ? whole &&
      !seats.inView && <Button label={t('trip.seats.choose')} onPress={seats.scrollIntoView} />
    : (trip || gone) && <NextStep trip={trip} stops={chosen} />;

  return (
    <Screen
      title={t('trip.title')}
      scroll={false}
      footer={footer}
      floatingFooter={open}
      action={
        trip && standing !== 'cancelled' && standing !== 'departed'
          ? {
              icon: 'share-variant-outline',
              label: t('trip.share.action'),
              onPress: () => shareTrip(trip, chosen),
            }
          : undefined
      }>
      <ScrollView
        {...seats.scroller}
        refreshControl={refreshControl}
        contentContainerStyle={CONTENT}>
        <QueryState query={query}>{details}</QueryState>
      </ScrollView>
    </Screen>
  );
}

const CONTENT = {flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm};
