import {formatPrice, type PostedTrips, type TripStatus} from '@carpool/core';
import type {Fact} from '../../components/person/facts';
import {formatDateTime} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';
import type {Tone} from '../../theme';
import {TripCard, unreadTag} from './TripCard';

const TONES: Record<TripStatus, Tone> = {
  open: 'success',
  full: 'info',
  departed: 'warning',
  completed: 'brand',
  cancelled: 'neutral',
};

export function PostedTripCard({trip}: {trip: PostedTrips['trips'][number]}) {
  useRedrawAtMidnight();
  const navigation = useAppNavigation();
  const unread = useUnread();
  const {status, seatsBooked, seatsFree} = trip;
  const tags: Fact[] = [
    {
      label:
        status === 'open' ? t('drive.seats.free', {count: seatsFree}) : t(`trips.status.${status}`),
      tone: TONES[status],
    },
  ];
  if (status !== 'cancelled') {
    const label = seatsBooked > 0 ? t('trips.riders', {count: seatsBooked}) : t('trips.noRiders');
    tags.push({label, icon: 'account-multiple-outline'});
  }
  if (unread.tripIds.includes(trip.id)) tags.push(unreadTag());
  return (
    <TripCard
      when={formatDateTime(trip.departAt, trip.origin.timeZone)}
      from={trip.origin}
      to={trip.dest}
      price={formatPrice(trip.priceCents)}
      tags={tags}
      onPress={() => navigation.navigate('MyTrip', {tripId: trip.id})}
    />
  );
}
