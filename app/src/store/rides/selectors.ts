import {
  fullRefundSplit,
  isUpcomingBooking,
  type Booking,
  type Bookings,
  type PostedTrips,
  type Trip,
} from '@carpool/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  currentValues,
  isBookedFor,
  isPostedFor,
  isWhole,
  type Period,
  type SavedBooking,
  type SavedRides,
  type SavedTrip,
} from './entries';

const withTrip = weakMapMemoize((booking: SavedBooking, trip: SavedTrip): Booking => {
  // The trip's cancellation may arrive before its bookings do, and they all end with it.
  if (trip.status !== 'cancelled' || !isUpcomingBooking(booking)) return {...booking, trip};
  const refund = fullRefundSplit(booking.fareCents);
  return {...booking, trip, ...refund, status: 'cancelled_driver', pickupCode: undefined};
});

const allBookings = weakMapMemoize(({bookings, trips}: SavedRides) =>
  currentValues(bookings).flatMap(booking => {
    const trip = trips[booking.tripId]?.value;
    return trip ? [withTrip(booking, trip)] : [];
  }),
);

export const savedBooking = (rides: SavedRides, id: string) =>
  allBookings(rides).find(booking => booking.id === id);

export function savedTrip({trips}: SavedRides, id: string): Trip | undefined {
  const entry = trips[id];
  return entry && !entry.outdated && isWhole(entry.value) ? entry.value : undefined;
}

/** By booking id. */
export const savedCodes = (rides: SavedRides): Record<string, string> =>
  Object.fromEntries(
    allBookings(rides).flatMap(({id, pickupCode}) => (pickupCode ? [[id, pickupCode]] : [])),
  );

/** In the server's order: upcoming soonest first, past latest first. */
const inOrder = <Item extends {id: string}>(
  items: Item[],
  when: Period,
  departAt: (item: Item) => string,
) =>
  items.sort(
    (one, other) =>
      (Date.parse(departAt(one)) - Date.parse(departAt(other)) || one.id.localeCompare(other.id)) *
      (when === 'upcoming' ? 1 : -1),
  );

const isKnown = ({listsRead}: SavedRides, path: string, items: unknown[]) =>
  items.length > 0 || listsRead.includes(path);

const onePage = <Page>(page: Page) => ({pages: [page], pageParams: [undefined]});

export const savedMyBookings = weakMapMemoize((rides: SavedRides, when: Period) => {
  const hers = allBookings(rides).filter(booking => isBookedFor(when, booking));
  const bookings = inOrder(hers, when, ({trip}) => trip.departAt);
  if (!isKnown(rides, `/me/bookings?when=${when}`, bookings)) return undefined;
  return onePage<Bookings>({bookings, nextCursor: null});
});

export const savedPostedTrips = weakMapMemoize((rides: SavedRides, when: Period) => {
  const posted = currentValues(rides.trips).filter(trip => isPostedFor(when, trip));
  const trips = inOrder(posted, when, trip => trip.departAt) as PostedTrips['trips'];
  if (!isKnown(rides, `/me/trips?when=${when}`, trips)) return undefined;
  return onePage<PostedTrips>({trips, nextCursor: null});
});

/** One rider's booking doesn't say who else is in the car, so this waits for the list itself. */
export const savedTripBookings = weakMapMemoize(
  (rides: SavedRides, tripId: string): Bookings | undefined => {
    if (!rides.listsRead.includes(`/trips/${tripId}/bookings`)) return undefined;
    const bookings = allBookings(rides).filter(
      one => one.tripId === tripId && one.role === 'driver',
    );
    return {bookings, nextCursor: null};
  },
);
