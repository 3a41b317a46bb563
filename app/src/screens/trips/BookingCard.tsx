import type {Booking} from '@carpool/core';
import {describePerson, PersonCard} from '../../components/person/PersonCard';
import {formatStopDateTime} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';
import {STATUS_LOOKS} from '../booking/status';
import {TripCard, unreadTag, type TagProps} from './TripCard';

export function BookingCard({booking}: {booking: Booking}) {
  useRedrawAtMidnight();
  const navigation = useAppNavigation();
  const unread = useUnread();
  const {id, status, trip, pickup, dropoff, driver, seatNo} = booking;
  const tags: TagProps[] = [
    status === 'held' && booking.needsCardBy
      ? {label: t('trips.needsCard'), tone: 'warning', icon: 'alert-outline'}
      : {label: t(`booking.status.${status}`), ...STATUS_LOOKS[status]},
    {label: t('booking.seat', {seatNo})},
  ];
  if (unread.bookingIds.includes(id)) tags.push(unreadTag());
  return (
    <TripCard
      when={formatStopDateTime(pickup, trip.departAt)}
      from={pickup.place}
      to={dropoff.place}
      priceCents={booking.fareCents}
      tags={tags}
      person={{
        view: <PersonCard variant="compact" role="driver" person={driver} />,
        sentence: describePerson(driver, 'driver'),
      }}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}
    />
  );
}
