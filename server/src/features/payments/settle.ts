import {MINUTE, SECOND, shift} from '@carpool/core';
import {withBooking, type BookingRow, type Locked} from '../rides/bookings/locked';
import {lapsesAt} from '../rides/bookings/rules';
import {lapseIfDue} from '../rides/bookings/transitions';
import type {Services} from '../../platform/services';
import {beginOperation, pendingOperation, send, type Errand, type Operation} from './operations';
import {planNext} from './plan';
import {recordOutcome} from './record';
import {settleAgainAt} from './settlement-deadline';

const lookUpDelay = (unanswered: number) => Math.min(SECOND * (2 ** unanswered - 1), 10 * MINUTE);

/**
 * Works through a booking's gateway operations, one at a time, until none is left or one gets no
 * answer. Any number of processes may do this at once. `begun` is an operation just stored.
 */
export async function settleBooking(services: Services, bookingId: string, begun?: Operation) {
  let errand: Errand | undefined = begun
    ? {operation: begun}
    : await withBooking(services, bookingId, nextErrand);
  while (errand) {
    const {operation} = errand;
    const outcome = await send(services, errand);
    errand = await withBooking(services, bookingId, async (locked, stored) => {
      const booking = await lapseIfDue(locked, stored);
      return outcome
        ? nextErrand(locked, await recordOutcome(locked, booking, operation, outcome))
        : awaitAnswer(locked, booking, operation);
    });
  }
}

export async function settleBookings(services: Services, bookings: {id: string}[]) {
  for (const {id} of bookings) await settleBooking(services, id);
}

async function nextErrand(locked: Locked, stored: BookingRow): Promise<Errand | undefined> {
  const booking = await lapseIfDue(locked, stored);
  const pending = await pendingOperation(locked, booking);
  if (pending) return {operation: pending, resumed: true};

  const plan = await planNext(locked, booking);
  if (plan && !(plan instanceof Date)) {
    return {operation: await beginOperation(locked, booking, plan)};
  }
  await settleAgainAt(locked.trx, booking.id, [plan, lapsesAt(booking)]);
  if (!plan && booking.status !== 'held') {
    await locked.trx.deleteFrom('bookingCards').where('bookingId', '=', booking.id).execute();
  }
  return undefined;
}

async function awaitAnswer({trx, now}: Locked, booking: BookingRow, {id, unanswered}: Operation) {
  const stillPending = await trx
    .updateTable('paymentOperations')
    .set({unanswered: unanswered + 1})
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  if (stillPending) {
    await settleAgainAt(trx, booking.id, [shift(now, lookUpDelay(unanswered)), lapsesAt(booking)]);
  }
  return undefined;
}
