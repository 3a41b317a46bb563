import {useEffect, useRef} from 'react';
import {bookingsApi, useMyBookingsInfiniteQuery} from '../../api/bookings';
import {tripsApi} from '../../api/trips';
import {useAppDispatch} from '../../store';

/**
 * Fetches each upcoming booking and its trip whenever it appears or changes. That saves them on the
 * phone, so a pickup code shows without a network even if its booking was never opened here.
 */
export function OfflineBookings() {
  const dispatch = useAppDispatch();
  const {currentData, fulfilledTimeStamp} = useMyBookingsInfiniteQuery('upcoming');
  const bookings = currentData?.pages[0]?.bookings;
  const saved = useRef(new Map<string, string>());

  useEffect(() => {
    if (!bookings) return;
    const versions = saved.current;
    const once = {subscribe: false, forceRefetch: true};
    const fetchBooking = (id: string) =>
      dispatch(bookingsApi.endpoints.getBooking.initiate(id, once));

    // One that has left the list may be cancelled, and its saved code must go.
    for (const id of [...versions.keys()]) {
      if (bookings.some(booking => booking.id === id)) continue;
      versions.delete(id);
      void fetchBooking(id);
    }
    for (const booking of bookings) {
      const version = JSON.stringify(booking);
      if (versions.get(booking.id) === version) continue;
      versions.set(booking.id, version);
      void Promise.all([
        fetchBooking(booking.id),
        dispatch(tripsApi.endpoints.getTrip.initiate(booking.tripId, once)),
      ]).then(answers => answers.some(({isError}) => isError) && versions.set(booking.id, ''));
    }
  }, [bookings, fulfilledTimeStamp, dispatch]);

  return null;
}
