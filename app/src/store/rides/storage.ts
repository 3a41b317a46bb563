import {isUpcomingBooking} from '@carpool/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  isPostedFor,
  type Entry,
  type SavedBooking,
  type SavedRides,
  type SavedTrip,
} from './entries';

export const MAX_SAVED = 100;
/** For bookings, and again for trips. Android can't read back more than 2 MB under one key. */
const MAX_CHARACTERS = 600_000;

const sizeOf = weakMapMemoize((value: object) => JSON.stringify(value).length);

/** The highest in rank, and then the latest seen, up to the limits. */
function best<Value extends object>(
  entries: Record<string, Entry<Value>>,
  rankOf: (value: Value) => number,
) {
  let characters = 0;
  return Object.entries(entries)
    .sort(
      ([, one], [, other]) => rankOf(other.value) - rankOf(one.value) || other.seenAt - one.seenAt,
    )
    .slice(0, MAX_SAVED)
    .filter(([, {value}]) => (characters += sizeOf(value)) <= MAX_CHARACTERS);
}

const rankOfBooking = (booking: SavedBooking) =>
  isUpcomingBooking(booking) ? (booking.role === 'rider' ? 4 : 3) : 1;

/** What plain storage holds: no pickup codes, and never a browsed ride in place of a booked one. */
export function forStorage(rides: SavedRides): SavedRides {
  const bookings = best(rides.bookings, rankOfBooking);
  // Reversed, so that a trip takes the rank of its highest booking.
  const ranks = new Map(
    bookings.map(([, {value}]) => [value.tripId, rankOfBooking(value)] as const).reverse(),
  );
  const rankOfTrip = (trip: SavedTrip) =>
    Math.max(ranks.get(trip.id) ?? 0, isPostedFor('upcoming', trip) ? 2 : 0);
  const trips = Object.fromEntries(best(rides.trips, rankOfTrip));

  const kept = Object.fromEntries(
    bookings.map(([id, entry]) => [id, {...entry, value: {...entry.value, pickupCode: undefined}}]),
  );
  const dropped = Object.values(rides.bookings).filter(({value}) => !kept[value.id]);
  const isWhollyKept = (tripId: string) =>
    tripId in trips && !dropped.some(({value}) => value.tripId === tripId);
  const listsRead = rides.listsRead.filter(path => {
    const [, owner, tripId = ''] = path.split('/');
    return owner === 'me' || isWhollyKept(tripId);
  });
  return {bookings: kept, trips, listsRead};
}
