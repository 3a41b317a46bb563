import {useEffect, useRef} from 'react';
import {Image} from 'react-native';
import {bookingsApi, useMyBookingsInfiniteQuery} from '../../api/bookings';
import {saveThread} from '../../api/chat';
import {serverUrl} from '../../api/http';
import {tripsApi} from '../../api/trips';
import {useUnread} from '../../hooks/useUnread';
import {useAppDispatch} from '../../store';

const ONCE = {subscribe: false, forceRefetch: true};

const fetchBooking = (id: string) => bookingsApi.endpoints.getBooking.initiate(id, ONCE);

/** Saves what an upcoming ride needs with no network, even if it was never opened on this phone. */
export function OfflineBookings() {
  const dispatch = useAppDispatch();
  const {currentData, fulfilledTimeStamp} = useMyBookingsInfiniteQuery('upcoming');
  const bookings = currentData?.pages[0]?.bookings;
  /** By booking id: whether its trip, thread and driver's photo have been saved since the app opened. */
  const saved = useRef(new Map<string, boolean>());

  useEffect(() => {
    const known = saved.current;
    // One that has left the list has ended, and its own page says how.
    for (const id of [...known.keys()]) {
      if (bookings?.some(booking => booking.id === id)) continue;
      known.delete(id);
      void dispatch(fetchBooking(id));
    }
    for (const {id, tripId, driver} of bookings ?? []) {
      if (known.get(id)) continue;
      known.set(id, true);
      Promise.all([
        dispatch(tripsApi.endpoints.getTrip.initiate(tripId, ONCE)).unwrap(),
        dispatch(saveThread(id)),
        driver.photoUrl && Image.prefetch(serverUrl(driver.photoUrl)),
      ]).catch(() => known.has(id) && known.set(id, false));
    }
  }, [bookings, fulfilledTimeStamp, dispatch]);

  const unread = useUnread();
  useEffect(() => {
    for (const id of unread.bookingIds) {
      void dispatch(fetchBooking(id));
      dispatch(saveThread(id)).catch(() => undefined);
    }
  }, [unread, dispatch]);

  return null;
}
