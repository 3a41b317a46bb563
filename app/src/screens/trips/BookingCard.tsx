import {chargeOf, formatPrice, type Booking} from '@carpool/core';
import type {Fact} from '../../components/person/facts';
import {CompactPersonCard, describePerson} from '../../components/person/PersonCard';
import {formatStopDateTime} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';
import {needsCard} from '../booking/money';
import {STATUS_LOOKS, statusName} from '../booking/status';
import {TripCard, unreadTag} from './TripCard';

/** What the booking cost, where that isn't simply its fare. */
function unusualCost(booking: Booking) {
  const {status, chargeState} = booking;
  if (status === 'pending_payment' || status === 'held') return undefined;
  if (chargeOf(booking) === 0) return t('trips.cost.none');
  const amount = formatPrice(chargeOf(booking));
  if (chargeState === 'pending' || chargeState === 'declined')
    return t(`trips.cost.${chargeState}`, {amount});
  return status === 'cancelled_rider' ? t('trips.cost.fee', {amount}) : undefined;
}

export function BookingCard({booking}: {booking: Booking}) {
  useRedrawAtMidnight();
  const navigation = useAppNavigation();
  const unread = useUnread();
  const {id, status, trip, pickup, dropoff, driver, seatNo} = booking;
  const cost = unusualCost(booking);
  const tags: Fact[] = [
    needsCard(booking) && !booking.checkingCard
      ? {label: t('trips.needsCard'), tone: 'warning', icon: 'alert-outline'}
      : {label: t(`booking.status.${statusName(booking)}`), ...STATUS_LOOKS[status]},
    {label: t('booking.seat', {seatNo})},
  ];
  if (unread.bookingIds.includes(id)) tags.push(unreadTag());
  return (
    <TripCard
      when={formatStopDateTime(pickup, trip.departAt)}
      from={pickup.place}
      to={dropoff.place}
      price={cost ?? formatPrice(booking.fareCents)}
      mutedPrice={cost !== undefined}
      tags={tags}
      person={{
        view: <CompactPersonCard role="driver" person={driver} />,
        sentence: describePerson(driver, 'driver'),
      }}
      onPress={() => navigation.navigate('YourBooking', {bookingId: id})}
    />
  );
}
