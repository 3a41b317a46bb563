import type {Trx} from '../../../platform/db/database';
import {schedule, unschedule} from '../../../platform/deadlines/schedule';
import type {Services} from '../../../platform/services';
import {nextAttempt, recordNoAnswer, recordOutcome, send, type Attempt} from '../../payments';
import {transitionBooking} from './apply';
import {
  lockTrip,
  lockTripOf,
  selectTripBookings,
  type LockedBooking,
  type LockedTrip,
  type TripRow,
} from './lock';
import {applyReport, paymentOrder} from './payment';
import {expiryOf} from './rules';

/**
 * Runs `work` under a trip's lock, then settles the bookings that it changed: gateway operations go
 * one at a time, until none is left or one gets no answer. Many processes may do this at once.
 */
async function lockAndSettle<Result>(
  services: Services,
  lock: (trx: Trx, id: string) => Promise<TripRow>,
  id: string,
  work: (locked: LockedTrip) => Promise<Result>,
): Promise<Result> {
  const attempts: Attempt[] = [];
  const transact = async (trx: Trx) => {
    const trip = await lock(trx, id);
    const now = services.clock.now();
    const locked: LockedTrip = {services, trx, trip, now, unsettled: new Map(), attempts};
    const done = await work(locked);
    for (const booking of locked.unsettled.values()) await planPayment(locked, booking);
    return done;
  };
  const result = await services.db.queued(id, () => services.db.transaction().execute(transact));
  for (const attempt of attempts) await callGateway(services, attempt);
  return result;
}

export const withTrip = <Result>(
  services: Services,
  tripId: string,
  work: (locked: LockedTrip) => Promise<Result>,
) => lockAndSettle(services, lockTrip, tripId, work);

export const withBooking = <Result>(
  services: Services,
  bookingId: string,
  work: (locked: LockedTrip, booking: LockedBooking) => Promise<Result>,
) =>
  lockAndSettle(services, lockTripOf, bookingId, async locked => {
    const stored = await selectTripBookings(locked)
      .where('id', '=', bookingId)
      .executeTakeFirstOrThrow();
    locked.unsettled.set(stored.id, stored);
    return work(locked, await expireIfDue(locked, stored));
  });

/** Takes up whatever a booking's payment still needs. */
export const settleBooking = (services: Services, bookingId: string): Promise<void> =>
  withBooking(services, bookingId, async () => undefined);

/** Nothing acts on a booking whose time has run out just because its deadline is late. */
async function expireIfDue(locked: LockedTrip, booking: LockedBooking): Promise<LockedBooking> {
  const expiry = expiryOf(booking);
  const isDue = expiry && locked.now >= expiry.at;
  return isDue ? transitionBooking(locked, booking, expiry.action) : booking;
}

async function planPayment(locked: LockedTrip, stored: LockedBooking): Promise<void> {
  const booking = await expireIfDue(locked, stored);
  const next = await nextAttempt(locked, paymentOrder(locked, booking));
  if (next && !(next instanceof Date)) locked.attempts.push(next);
  else await settleAgain(locked, booking, next);
}

async function callGateway(services: Services, attempt: Attempt): Promise<void> {
  const {operation} = attempt;
  const outcome = await send(services, attempt);
  await withBooking(services, operation.bookingId, async (locked, booking) => {
    // Another process has had the answer.
    if (booking.pendingOperationId !== operation.id) return undefined;
    if (outcome) {
      const order = paymentOrder(locked, booking);
      const report = await recordOutcome(locked, order, operation, outcome);
      return applyReport(locked, booking, report, attempt);
    }
    const lookUpAt = await recordNoAnswer(locked, operation);
    locked.unsettled.delete(booking.id);
    return settleAgain(locked, booking, lookUpAt);
  });
}

/** Moves a booking's one deadline to `at` or its expiry, whichever is first, or else removes it. */
function settleAgain({trx}: LockedTrip, booking: LockedBooking, at?: Date): Promise<void> {
  const expiresAt = expiryOf(booking)?.at;
  const dueAt = at && (!expiresAt || at < expiresAt) ? at : expiresAt;
  return dueAt
    ? schedule(trx, 'settle_booking', booking.id, dueAt)
    : unschedule(trx, 'settle_booking', booking.id);
}
