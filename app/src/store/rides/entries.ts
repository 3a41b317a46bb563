import {
  isUpcomingBooking,
  isUpcomingTrip,
  type Booking,
  type PeriodQuery,
  type Trip,
  type TripSummary,
} from '@carpool/core';

export interface Entry<Value> {
  value: Value;
  /** When it was asked for, on the phone's clock. */
  seenAt: number;
  /** The server no longer lists it or shows it, so this copy is known to be wrong. */
  outdated?: boolean;
}

export type SavedBooking = Omit<Booking, 'trip'>;
/** A summary, until the whole trip has been read. Only the student's own has `seatsBooked`. */
export type SavedTrip = (TripSummary | Trip) & {seatsBooked?: number};

/** The phone's one copy of each booking and trip, by id. Every screen and list draws from it. */
export interface SavedRides {
  bookings: Record<string, Entry<SavedBooking>>;
  trips: Record<string, Entry<SavedTrip>>;
  /** The paths of the lists that have been read, so that an empty one is known to be empty. */
  listsRead: string[];
}

export const NO_RIDES: SavedRides = {bookings: {}, trips: {}, listsRead: []};

export type Period = PeriodQuery['when'];

export const isWhole = (trip: SavedTrip): trip is Trip => 'route' in trip;

export const isBookedFor = (when: Period, booking: SavedBooking) =>
  booking.role === 'rider' && isUpcomingBooking(booking) === (when === 'upcoming');

export const isPostedFor = (when: Period, trip: SavedTrip) =>
  trip.seatsBooked !== undefined && isUpcomingTrip(trip) === (when === 'upcoming');

export const currentValues = <Value>(entries: Record<string, Entry<Value>>) =>
  Object.values(entries).flatMap(({value, outdated}) => (outdated ? [] : [value]));
