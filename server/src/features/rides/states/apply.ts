import type {TripStatus} from '@carpool/core';
import type {Updateable} from 'kysely';
import type {Tables} from '../../../platform/db/tables';
import {writeTogether} from '../../../platform/db/write-together';
import {bookingChanged, seatsFreed} from './events';
import type {LockedBooking, LockedTrip, TripRow} from './lock';
import {isSeated} from './rules';
import {
  BOOKING_TRANSITIONS,
  SEAT_TRANSITIONS,
  TRIP_TRANSITIONS,
  type BookingAction,
  type BookingTransition,
  type Moves,
  type SeatAction,
  type TripAction,
} from './transitions';

type TripDetails = Omit<Updateable<Tables['trips']>, 'status' | 'seatsFree'>;
type BookingDetails = Omit<Updateable<Tables['bookings']>, 'status' | 'statusAction' | 'statusAt'>;

/** Undefined if the trip can't make this transition. */
export function tripStatusAfter({status}: TripRow, action: TripAction): TripStatus | undefined {
  const moves: Moves<TripStatus> = TRIP_TRANSITIONS[action];
  return moves[status];
}

async function saveTrip(locked: LockedTrip, changes: Updateable<Tables['trips']>): Promise<void> {
  locked.trip = await locked.trx
    .updateTable('trips')
    .set(changes)
    .where('id', '=', locked.trip.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const updateTrip: (locked: LockedTrip, details: TripDetails) => Promise<void> = saveTrip;

/** False, with nothing changed, if the trip is past this transition. */
export async function transitionTrip(
  locked: LockedTrip,
  action: TripAction,
  details?: TripDetails,
) {
  const status = tripStatusAfter(locked.trip, action);
  if (status) await saveTrip(locked, {...details, status});
  return status !== undefined;
}

/** Takes seats that are in the action's first state. The trip's count, and open or full, follow. */
export async function transitionSeats(locked: LockedTrip, action: SeatAction, seatNos: number[]) {
  if (seatNos.length === 0) return;
  const {services, trx, trip, now} = locked;
  const {from, to} = SEAT_TRANSITIONS[action];
  const seatsFree = trip.seatsFree + (to === 'available' ? seatNos.length : -seatNos.length);
  const status = tripStatusAfter(trip, seatsFree === 0 ? 'fill' : 'reopen') ?? trip.status;
  await writeTogether(trx, [
    trx
      .updateTable('seats')
      .set({state: to})
      .where('tripId', '=', trip.id)
      .where('seatNo', 'in', seatNos)
      .where('state', '=', from),
    trx.updateTable('trips').set({seatsFree, status}).where('id', '=', trip.id),
  ]);
  locked.trip = {...trip, seatsFree, status};
  if (to === 'available' && status === 'open' && now < trip.departAt) {
    await seatsFreed.emit(services, trx, {trip: locked.trip, now});
  }
}

async function saveBooking(
  {trx, unsettled}: LockedTrip,
  before: LockedBooking,
  changes: Updateable<Tables['bookings']>,
): Promise<LockedBooking> {
  const saved = await trx
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const booking = {...before, ...saved};
  unsettled.set(booking.id, booking);
  return booking;
}

export const updateBooking: (
  locked: LockedTrip,
  booking: LockedBooking,
  details: BookingDetails,
) => Promise<LockedBooking> = saveBooking;

/** Cleared whenever the fare is split anew, since they concern the earlier hold or charge. */
const CLEARED_RETRIES = {
  needsCardBy: null,
  codeLockedUntil: null,
  paymentFailures: 0,
  paymentRetryAt: null,
};

/** Changes the status, frees the seat if it is given up, and tells subscribers. The money follows. */
export async function transitionBooking(
  locked: LockedTrip,
  before: LockedBooking,
  action: BookingAction,
  details?: BookingDetails,
): Promise<LockedBooking> {
  const {moves, fare}: BookingTransition = BOOKING_TRANSITIONS[action];
  const status = moves[before.status];
  if (!status) throw new Error(`A ${before.status} booking has no transition ${action}`);
  const split = fare && {...fare(before.fareCents), ...CLEARED_RETRIES};
  const change = status === before.status ? {} : {statusAction: action, statusAt: locked.now};
  const booking = await saveBooking(locked, before, {...details, ...split, ...change, status});
  if (isSeated(before) && !isSeated(booking)) {
    await transitionSeats(locked, 'release', [booking.seatNo]);
  }
  const {services, trx, trip, now} = locked;
  await bookingChanged.emit(services, trx, {trip, now, booking, before, action});
  return booking;
}
