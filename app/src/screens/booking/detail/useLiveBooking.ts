import {SECOND, tripWindows, type Booking} from '@carpool/core';
import {useIsFocused} from '@react-navigation/native';
import {bookingsApi, useBookingQuery} from '../../../api/bookings';
import {useOnline, useRefetchOnFocus} from '../../../hooks';

/** Often while a payment or the code is awaited, seldom before then, and never once it is over. */
function pollingInterval(booking: Booking | undefined, now: Date) {
  if (booking?.status === 'pending_payment' || booking?.checkingCard) return 2 * SECOND;
  if (booking?.chargeState === 'pending' || booking?.chargeState === 'returning') return 5 * SECOND;
  if (booking?.status !== 'held' && booking?.status !== 'boarded') return 0;
  const {codeOpensAt} = tripWindows(new Date(booking.trip.departAt));
  return (booking.status === 'held' && now >= codeOpensAt ? 3 : 30) * SECOND;
}

export function useLiveBooking(id: string, now: Date) {
  const {currentData} = bookingsApi.endpoints.getBooking.useQueryState(id);
  const [focused, online] = [useIsFocused(), useOnline()];
  const query = useBookingQuery(id, {
    pollingInterval: focused && online ? pollingInterval(currentData, now) : 0,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnFocus(query);
  return query;
}
