import {DISPUTE_WINDOW, firstName, shift, tripWindows, type Role} from '@carpool/core';
import {defineEvent} from '../../../platform/events';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {notify} from '../../notices';
import {bookingChanged} from '../states/events';
import type {LockedBooking, LockedTrip} from '../states/lock';
import {withBooking} from '../states/settle';
import {absenceOpensAt} from './absence-status';
import {roleIn} from './roles';
import {describeRide, pickupTime} from './stops';

export const absenceDisputed = defineEvent<{
  bookingId: string;
  claimantId: string;
  absentId: string;
}>();

const sideOf = (booking: LockedBooking, role: Role) =>
  role === 'rider'
    ? {id: booking.riderId, name: firstName(booking.riderName), path: `bookings/${booking.id}`}
    : {id: booking.driverId, name: firstName(booking.driverName), path: `drive/${booking.tripId}`};

const otherThan = (role: Role): Role => (role === 'rider' ? 'driver' : 'rider');

function checkClaimIsOpen({trip, now}: LockedTrip, booking: LockedBooking): void {
  if (booking.boardedAt)
    throw conflict('already_boarded', 'The pickup code was entered for this ride');
  const opensAt = absenceOpensAt(booking, trip.status, pickupTime(booking));
  if (!opensAt) throw conflict('booking_ended', 'This booking was cancelled');
  if (now < opensAt) {
    const when = describeRide(booking).describe(opensAt);
    throw conflict(
      'absence_not_open',
      `You can say so from ${when}, 30 minutes after the pickup time`,
    );
  }
  if (now >= tripWindows(trip.departAt).absenceClosesAt) {
    throw conflict(
      'absence_closed',
      'This closed 48 hours after departure. You can still send a report.',
    );
  }
}

async function claim(locked: LockedTrip, booking: LockedBooking, by: Role): Promise<void> {
  checkClaimIsOpen(locked, booking);
  const {services, trx, now} = locked;
  const role = otherThan(by);
  const absent = sideOf(booking, role);
  await trx
    .insertInto('absences')
    .values({
      bookingId: booking.id,
      tripId: booking.tripId,
      absentId: absent.id,
      role,
      claimedAt: now,
    })
    .execute();
  const {ride, describe} = describeRide(booking);
  await notify(services, trx, {
    userId: absent.id,
    kind: 'booking',
    title: `${sideOf(booking, by).name} says you didn't come`,
    body: `This is about ${ride}. If it is wrong, dispute it by ${describe(shift(now, DISPUTE_WINDOW))}. Otherwise it shows on your profile for a year. No money changes.`,
    path: absent.path,
  });
}

async function dispute({services, trx, now}: LockedTrip, booking: LockedBooking, by: Role) {
  const [absent, claimant] = [sideOf(booking, by), sideOf(booking, otherThan(by))];
  await trx
    .updateTable('absences')
    .set({disputedAt: now})
    .where('bookingId', '=', booking.id)
    .execute();
  await absenceDisputed.emit(services, trx, {
    bookingId: booking.id,
    claimantId: claimant.id,
    absentId: absent.id,
  });
  await notify(services, trx, {
    userId: claimant.id,
    kind: 'booking',
    title: `${absent.name} disputes the missed ride`,
    body: `You said that they didn't come for ${describeRide(booking).ride}. It now goes to the people who run Carpool.`,
    path: claimant.path,
  });
}

/** The first side's call is the claim, and the other's disputes it. Repeats change nothing. */
export const claimOrDispute = (services: Services, bookingId: string, userId: string) =>
  withBooking(services, bookingId, async (locked, booking) => {
    const role = roleIn(booking, userId);
    const absence = await locked.trx
      .selectFrom('absences')
      .selectAll()
      .where('bookingId', '=', bookingId)
      .executeTakeFirst();
    if (!absence) return claim(locked, booking, role);
    if (absence.role !== role || absence.disputedAt) return undefined;
    if (locked.now >= shift(absence.claimedAt, DISPUTE_WINDOW)) {
      throw conflict(
        'dispute_closed',
        'The 48 hours to dispute this have passed. You can still send a report.',
      );
    }
    return dispute(locked, booking, role);
  });

/** Entering the pickup code shows that the two met, so it withdraws any claim. */
export const withdrawClaim = bookingChanged.subscribe(async (_, trx, {action, booking, now}) => {
  if (action !== 'board' || now < pickupTime(booking)) return;
  await trx.deleteFrom('absences').where('bookingId', '=', booking.id).execute();
});
