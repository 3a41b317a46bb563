import {boardingSplit, CODE_LOCK, MAX_WRONG_CODES, MINUTE, shift, tripWindows} from '@carpool/core';
import {sql} from 'kysely';
import {conflict, invalid, TryLater, type ApiError} from '../../../platform/http/errors';
import {settleBooking} from '../../payments/settle';
import type {Services} from '../../../platform/services';
import {bookingsOf, updateBooking, withBooking, type BookingRow, type Locked} from './locked';
import {isPickupCode} from './pickup-code';
import {inviteRatings} from './rating-invitations';
import {requireRole} from './rules';
import {describeRide} from './stops';
import {decideBooking, lapseIfDue} from './transitions';

const counted = (count: number, one: string, many: string) =>
  `${count} ${count === 1 ? one : many}`;

/** The right code boards the rider, whether or not the capture goes through at once. */
export async function enterCode(
  services: Services,
  bookingId: string,
  driverId: string,
  code: string,
): Promise<void> {
  // A wrong code is returned, not thrown, so that its count is committed.
  const wrongCode = await withBooking(services, bookingId, async (locked, stored) => {
    requireRole(stored, driverId, 'driver');
    const isRight = isPickupCode(services.secrets, stored, code);
    if (stored.status === 'boarded' || stored.status === 'completed') {
      if (isRight) return undefined;
      throw conflict('already_boarded', 'This rider has already boarded');
    }
    const booking = await lapseIfDue(locked, stored);
    await checkEntryIsOpen(locked, booking);
    return isRight ? board(locked, booking) : countWrongCode(locked, booking);
  });
  if (wrongCode) throw wrongCode;
  await settleBooking(services, bookingId);
}

async function checkEntryIsOpen(locked: Locked, booking: BookingRow): Promise<void> {
  const {now} = locked;
  const {codeOpensAt} = tripWindows(booking.departAt);
  if (booking.status === 'no_show') {
    throw conflict('code_closed', 'Code entry closed 12 hours after departure');
  }
  if (booking.status !== 'held') throw conflict('booking_ended', 'This booking was cancelled');
  if (now < codeOpensAt) {
    const {describe} = await describeRide(locked, booking);
    throw conflict(
      'code_not_open',
      `Code entry opens ${describe(codeOpensAt)}, 2 hours before departure`,
    );
  }
  if (booking.codeLockedUntil && now < booking.codeLockedUntil) {
    const timeLeft = booking.codeLockedUntil.getTime() - now.getTime();
    const wait = counted(Math.ceil(timeLeft / MINUTE), 'minute', 'minutes');
    throw new TryLater(429, 'code_locked', `Too many wrong codes. Try again in ${wait}.`, timeLeft);
  }
}

async function countWrongCode(locked: Locked, booking: BookingRow): Promise<ApiError> {
  const wrongCodes = booking.wrongCodes + 1;
  const triesLeft = MAX_WRONG_CODES - wrongCodes;
  const lock = {wrongCodes: 0, codeLockedUntil: shift(locked.now, CODE_LOCK)};
  await updateBooking(locked, booking, triesLeft > 0 ? {wrongCodes} : lock);
  const next =
    triesLeft > 0
      ? `${counted(triesLeft, 'try', 'tries')} left.`
      : `Entry is locked for ${CODE_LOCK / MINUTE} minutes.`;
  return invalid({code: `That code isn't right. ${next}`}, 'wrong_code');
}

async function board(locked: Locked, held: BookingRow): Promise<undefined> {
  const isFirstAboard = !(await bookingsOf(locked)).some(({boardedAt}) => boardedAt);
  await countRide(locked, held, isFirstAboard);
  const isOver = locked.trip.status === 'completed';
  const aboard = await updateBooking(locked, held, {boardedAt: locked.now});
  const booking = await decideBooking(locked, aboard, {
    status: isOver ? 'completed' : 'boarded',
    split: boardingSplit(held.fareCents),
    news: 'boarded',
  });
  if (isOver) await inviteRatings(locked, [booking]);
}

/** Locks the two people in id order: each may be boarding the other's trip at this moment. */
async function countRide({trx}: Locked, {riderId, driverId}: BookingRow, isFirstAboard: boolean) {
  const userIds = isFirstAboard ? [riderId, driverId].sort() : [riderId];
  for (const userId of userIds) {
    const column = userId === riderId ? 'ridesAsRider' : 'ridesAsDriver';
    await trx
      .updateTable('users')
      .set(column, sql<number>`${sql.ref(column)} + 1`)
      .where('id', '=', userId)
      .execute();
  }
}
