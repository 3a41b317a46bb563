import type {Booking, BookingStatus} from '@carpool/core';
import {useEffect, useRef} from 'react';
import type {ScrollView} from 'react-native';
import {Banner, Button, QueryState, Screen, SkeletonCards} from '../../components';
import {PersonCard} from '../../components/person/PersonCard';
import {LegGaps} from '../../components/ride/GapNotice';
import {useSearchAgain} from '../../hooks/useSearchAgain';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes/params';
import {BookingChat} from './BookingChat';
import {BookingReceipt} from './detail/BookingReceipt';
import {CancelBooking} from './detail/CancelBooking';
import {ReplaceCard} from './detail/ReplaceCard';
import {SendDetails} from './detail/SendDetails';
import {StatusCard} from './detail/StatusCard';
import {useLiveBooking} from './detail/useLiveBooking';
import {needsCard} from './money';
import {MissedRide} from './MissedRide';
import {RatingPrompt} from './RatingPrompt';
import {RideCard} from './RideCard';

const GOING: BookingStatus[] = ['held', 'boarded', 'completed'];

export function YourBookingScreen({route, navigation}: ScreenProps<'YourBooking'>) {
  const now = useServerNow();
  const query = useLiveBooking(route.params.bookingId, now);

  // A driver who follows a link to a booking finds that rider in My trip.
  const drivenTripId = query.currentData?.role === 'driver' && query.currentData.tripId;
  useEffect(() => {
    if (drivenTripId) navigation.replace('MyTrip', {tripId: drivenTripId});
  }, [drivenTripId, navigation]);

  // The status is at the top, and Cancel at the bottom.
  const scroll = useRef<ScrollView>(null);
  const status = query.currentData?.status;
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [status]);

  return (
    <Screen scrollRef={scroll} title={t('booking.detail.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {booking =>
          drivenTripId ? (
            <SkeletonCards />
          ) : (
            <Details key={booking.id} booking={booking} now={now} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function Details({booking, now}: {booking: Booking; now: Date}) {
  const navigation = useAppNavigation();
  const {trip, status, pickup, dropoff, seatNo, cancelRefundCents} = booking;
  const held = status === 'held';
  const departed = now >= new Date(trip.departAt);
  const search = useSearchAgain(trip.id, booking);
  const openTrip = () =>
    navigation.navigate('RideDetails', {
      tripId: trip.id,
      pickupId: pickup.place.id,
      dropoffId: dropoff.place.id,
    });

  return (
    <>
      {needsCard(booking) && <ReplaceCard booking={booking} />}
      <StatusCard booking={booking} now={now} />
      <MissedRide booking={booking} now={now} />
      <RatingPrompt booking={booking} />
      {status === 'expired' && trip.status === 'open' && (
        <Button label={t('booking.detail.bookAgain')} onPress={openTrip} />
      )}
      {status === 'cancelled_driver' && (
        <Button label={t('trip.findOther')} onPress={search.replacement} />
      )}
      <BookingChat booking={booking} now={now} />
      {(held || status === 'boarded') && <SendDetails booking={booking} />}
      {GOING.includes(status) && (
        <Button
          compact
          variant="outline"
          icon="swap-horizontal"
          label={t('trip.findWayBack')}
          onPress={search.wayBack}
        />
      )}
      <RideCard
        {...{trip, pickup, dropoff, seatNo}}
        action={<Button variant="text" label={t('booking.detail.viewTrip')} onPress={openTrip} />}
      />
      {held && <LegGaps {...{trip, pickup, dropoff}} />}
      <PersonCard role="driver" person={booking.driver} car={trip.car} />
      <BookingReceipt booking={booking} now={now} />
      {held &&
        (departed || cancelRefundCents === null ? (
          <Banner icon="shield-lock-outline" message={t('booking.detail.afterDeparture')} />
        ) : (
          <CancelBooking booking={booking} refundCents={cancelRefundCents} />
        ))}
    </>
  );
}
