import {CODE_LOCK, MAX_WRONG_CODES, MINUTE, shift, tripWindows} from '@carpool/core';
import {conflict, invalid, TryLater, type ApiError} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {transitionBooking, updateBooking} from '../states/apply';
import type {LockedBooking, LockedTrip} from '../states/lock';
import {withBooking} from '../states/settle';
import {completeRides} from '../trips/end-trip';
import {isPickupCode} from './pickup-code';
import {requireRole} from './roles';
import {describeRide} from './stops';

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
  const wrongCode = await withBooking(services, bookingId, async (locked, booking) => {
    requireRole(booking, driverId, 'driver');
    const isRight = isPickupCode(services.secrets, booking, code);
    if (booking.status === 'boarded' || booking.status === 'completed') {
      if (isRight) return undefined;
      throw conflict('already_boarded', 'This rider has already boarded');
    }
    checkEntryIsOpen(locked, booking);
    return isRight ? board(locked, booking) : countWrongCode(locked, booking);
  });
  if (wrongCode) throw wrongCode;
}

function checkEntryIsOpen({now}: LockedTrip, booking: LockedBooking): void {
  const {codeOpensAt} = tripWindows(booking.departAt);
  if (booking.status === 'no_show') {
    throw conflict('code_closed', 'Code entry closed 12 hours after departure');
  }
  if (booking.status !== 'held') throw conflict('booking_ended', 'This booking was cancelled');
  if (now < codeOpensAt) {
    const {describe} = describeRide(booking);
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

async function countWrongCode(locked: LockedTrip, booking: LockedBooking): Promise<ApiError> {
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

async function board(locked: LockedTrip, held: LockedBooking): Promise<undefined> {
  const booking = await transitionBooking(locked, held, 'board', {boardedAt: locked.now});
  if (locked.trip.status === 'completed') await completeRides(locked, [booking]);
}
