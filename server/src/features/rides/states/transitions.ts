// Every change of state that a trip, a seat or a booking can make, as `action: {from: to}`.
// docs/payments.md says when each happens. apply.ts is the only code that makes them.
import {
  boardingSplit,
  fullRefundSplit,
  lateCancellationSplit,
  type BookingStatus,
  type Split,
  type TripStatus,
} from '@carpool/core';

export type Moves<State extends string> = Partial<Record<State, State>>;

// prettier-ignore
export const TRIP_TRANSITIONS = {
  fill:     {open: 'full'},
  reopen:   {full: 'open'},
  depart:   {open: 'departed', full: 'departed'},
  complete: {open: 'completed', full: 'completed', departed: 'completed'},
  cancel:   {open: 'cancelled', full: 'cancelled', departed: 'cancelled'},
} satisfies Record<string, Moves<TripStatus>>;

// prettier-ignore
export const SEAT_TRANSITIONS = {
  book:    {from: 'available', to: 'booked'},
  release: {from: 'booked',    to: 'available'},
  block:   {from: 'available', to: 'blocked'},
  unblock: {from: 'blocked',   to: 'available'},
} as const;

export interface BookingTransition {
  moves: Moves<BookingStatus>;
  /** Where the fare goes from now on. Without it, that stays as it was. */
  fare?: (fareCents: number) => Split;
}

/** A booking starts as `pending_payment`. */
// prettier-ignore
export const BOOKING_TRANSITIONS = {
  confirm:      {moves: {pending_payment: 'held'}},
  decline:      {moves: {pending_payment: 'expired'}},
  decline_late: {moves: {pending_payment: 'expired'}},
  time_out:     {moves: {pending_payment: 'expired'}},
  miss_card:    {moves: {held: 'expired'}, fare: fullRefundSplit},
  no_show:      {moves: {held: 'no_show'}, fare: fullRefundSplit},
  board:        {moves: {held: 'boarded'}, fare: boardingSplit},
  complete:     {moves: {boarded: 'completed'}},
  cancel_free:  {moves: {pending_payment: 'cancelled_rider', held: 'cancelled_rider'}, fare: fullRefundSplit},
  cancel_late:  {moves: {held: 'cancelled_rider'}, fare: lateCancellationSplit},
  remove:       {moves: {held: 'cancelled_driver'}, fare: fullRefundSplit},
  cancel_trip:  {moves: {pending_payment: 'cancelled_driver', held: 'cancelled_driver',
                         boarded: 'cancelled_driver', cancelled_rider: 'cancelled_rider'}, fare: fullRefundSplit},
  refund:       {moves: {pending_payment: 'cancelled_rider', held: 'cancelled_rider', boarded: 'boarded',
                         completed: 'completed', cancelled_rider: 'cancelled_rider'}, fare: fullRefundSplit},
} satisfies Record<string, BookingTransition>;

export type TripAction = keyof typeof TRIP_TRANSITIONS;
export type SeatAction = keyof typeof SEAT_TRANSITIONS;
export type BookingAction = keyof typeof BOOKING_TRANSITIONS;
