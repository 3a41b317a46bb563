import {isUpcomingBooking, type Booking} from '@carpool/core';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {
  isBookedFor,
  isPostedFor,
  isWhole,
  type Entry,
  type Period,
  type SavedRides,
  type SavedTrip,
} from './entries';

export interface RidesAnswer {
  /** With its query string. */
  path: string;
  data: object;
  askedAt: number;
  arrivedAt: number;
}

interface Page {
  bookings?: unknown;
  trips?: unknown;
  nextCursor?: string | null;
}

const isBooking = (item: object): item is Booking => 'seatNo' in item && 'trip' in item;
const isTrip = (item: object): item is SavedTrip => 'pickupNote' in item && 'status' in item;
const itemsIn = (data: Page): object[] =>
  ([data.bookings, data.trips].find(Array.isArray) ?? [data]).map(Object);

const LIST = /^\/me\/(bookings|trips)\?when=(upcoming|past)|^\/trips\/[^/]+\/bookings$/;

/** Known by their shape, so that a new endpoint's bookings and trips are saved too. */
export const concernsRides = ({path, data}: RidesAnswer) =>
  LIST.test(path) || itemsIn(data).some(item => isBooking(item) || isTrip(item));

/** Answers can overtake each other. A copy from the future only means that the clock was set back. */
const isNewer = ({seenAt}: Entry<unknown>, {askedAt, arrivedAt}: RidesAnswer) =>
  seenAt > askedAt && seenAt <= arrivedAt;

/** Keeps the parts that didn't change, so that polling redraws nothing. */
const entryOf = <Value>(old: Entry<Value> | undefined, value: Value, seenAt: number) => ({
  value: copyWithStructuralSharing(old?.value, value),
  seenAt,
});

function saveTrip({trips}: SavedRides, trip: SavedTrip, answer: RidesAnswer) {
  const old = trips[trip.id];
  const wasWhole = old && isWhole(old.value);
  if (old && isNewer(old, answer) && (wasWhole || !isWhole(trip))) return;
  if (isWhole(trip)) {
    const own = trip.carId && {seatsBooked: trip.seats.filter(({rider}) => rider).length};
    trips[trip.id] = entryOf<SavedTrip>(old, {...trip, ...own}, answer.askedAt);
  } else {
    trips[trip.id] = entryOf(old, {...old?.value, ...trip}, wasWhole ? old.seenAt : answer.askedAt);
  }
}

function saveBooking(rides: SavedRides, {trip, ...booking}: Booking, answer: RidesAnswer) {
  const old = rides.bookings[booking.id];
  if (old && isNewer(old, answer)) return;
  rides.bookings[booking.id] = entryOf(old, booking, answer.askedAt);

  const known = rides.trips[trip.id]?.value;
  const wasHers = known && isWhole(known) && known.myBookingId === booking.id;
  const seated = isUpcomingBooking(booking) || booking.status === 'completed';
  const hers = booking.role === 'rider' && (seated || wasHers);
  saveTrip(rides, {...trip, ...(hers && {myBookingId: seated ? booking.id : null})}, answer);
}

/** What falls within a page of the student's own list but isn't on it has changed unseen. */
function markLeftOut(rides: SavedRides, answer: RidesAnswer, kind: string, when: Period) {
  const page: Page = answer.data;
  const items = itemsIn(page) as (Booking | SavedTrip)[];
  const positionOf = (tripId: string) =>
    Date.parse(rides.trips[tripId]?.value.departAt ?? '') * (when === 'upcoming' ? 1 : -1);
  const positions = items.map(item => positionOf(isBooking(item) ? item.tripId : item.id));
  const from = answer.path.includes('cursor=') ? Math.min(...positions) : -Infinity;
  const to = page.nextCursor ? Math.max(...positions) : Infinity;

  function mark<Value>(
    entries: Record<string, Entry<Value>>,
    tripIdIfListed: (value: Value) => string | false,
  ) {
    for (const [id, entry] of Object.entries(entries)) {
      const tripId = tripIdIfListed(entry.value);
      if (!tripId || isNewer(entry, answer) || items.some(item => item.id === id)) continue;
      const position = positionOf(tripId);
      if (position > from && position < to) entries[id] = {...entry, outdated: true};
    }
  }
  if (kind === 'trips') mark(rides.trips, trip => isPostedFor(when, trip) && trip.id);
  else mark(rides.bookings, booking => isBookedFor(when, booking) && booking.tripId);
}

export function withAnswer(saved: SavedRides, answer: RidesAnswer): SavedRides {
  const rides = {...saved, bookings: {...saved.bookings}, trips: {...saved.trips}};
  for (const item of itemsIn(answer.data)) {
    if (isBooking(item)) saveBooking(rides, item, answer);
    else if (isTrip(item)) saveTrip(rides, item, answer);
  }
  const [list, kind, when] = LIST.exec(answer.path) ?? [];
  if (kind) markLeftOut(rides, answer, kind, when as Period);
  if (list && !rides.listsRead.includes(list)) rides.listsRead = [...rides.listsRead, list];
  return rides;
}
