import {defineEvent} from '../../../platform/events';
import type {PaymentResult} from '../../payments';
import type {LockedBooking, TripRow} from './lock';
import type {BookingAction} from './transitions';

/** Each event comes under its trip's lock, with the trip as it now stands. */
interface TripEvent {
  trip: TripRow;
  now: Date;
}

export const tripPosted = defineEvent<TripEvent>();

/** The driver edited the trip. Compare it with `before` to see how. */
export const tripChanged = defineEvent<TripEvent & {before: TripRow}>();

/** A trip that can still be booked has more free seats: a booking ended, or seats were unblocked. */
export const seatsFreed = defineEvent<TripEvent>();

export type BookingEvent = TripEvent & {booking: LockedBooking};

export const bookingChanged = defineEvent<
  BookingEvent & {action: BookingAction; before: LockedBooking}
>();

/** A payment's result that left its booking's status as it was. */
export const paymentReported = defineEvent<
  BookingEvent & {result: PaymentResult; amountCents: number}
>();

/** These riders' rides are over: all on board as the trip completes, or one whose code came later. */
export const ridesCompleted = defineEvent<TripEvent & {bookings: LockedBooking[]}>();
