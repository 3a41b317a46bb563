import {AWAITING_BOARDING, chargeOf, firstName, FORMER_STUDENT, UPCOMING_TRIP} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../../../platform/services';
import {notify} from '../../notices';
import {transitionBooking} from '../states/apply';
import {selectTripBookings, type LockedBooking, type LockedTrip} from '../states/lock';
import {awaitsBoarding, cancellationOf} from '../states/rules';
import {withBooking, withTrip} from '../states/settle';
import {cancelLockedTrip, completeLockedTrip} from '../trips/end-trip';
import {describeRide, pickupTime} from './stops';

type Reason = 'deleted' | 'suspended';

/**
 * Cancels a person's trips and bookings, except for riders who have been picked up. Call it outside
 * a transaction, once they can no longer book or post, and before their payout account is erased.
 * Repeating it is harmless.
 */
export async function withdrawFromRides(services: Services, userId: string, reason: Reason) {
  await withdrawAsRider(services, userId, reason);
  await withdrawAsDriver(services, userId, reason);
  if (reason === 'deleted') await keepPayoutAccount(services, userId);
}

/** Someone who leaves pays any late fee as usual. Someone suspended had no choice, and doesn't. */
async function withdrawAsRider(services: Services, riderId: string, reason: Reason) {
  const bookings = await services.db
    .selectFrom('bookings')
    .select('id')
    .where('riderId', '=', riderId)
    .where('status', 'in', AWAITING_BOARDING)
    .execute();
  for (const {id} of bookings) {
    await withBooking(services, id, async (locked, booking) => {
      const usual = cancellationOf(booking, locked.now);
      if (usual && reason === 'deleted') await transitionBooking(locked, booking, usual.action);
      else if (usual || isYetToBePickedUp(locked, booking)) {
        await transitionBooking(locked, booking, 'cancel_free');
      } else if (booking.status === 'held' && reason === 'deleted') {
        await tellDriverRiderLeft(locked, booking);
      }
    });
  }
}

const isYetToBePickedUp = ({now}: LockedTrip, booking: LockedBooking) =>
  awaitsBoarding(booking) && now < pickupTime(booking);

/** The rider may be in the car, so their code stays good. An erased name means that this has run before. */
async function tellDriverRiderLeft({services, trx}: LockedTrip, booking: LockedBooking) {
  if (booking.riderName === FORMER_STUDENT) return;
  await notify(services, trx, {
    userId: booking.driverId,
    kind: 'booking',
    title: `${firstName(booking.riderName)} deleted their account`,
    body: `They had seat ${booking.seatNo}, ${describeRide(booking).ride}. Don't wait for them. If they are riding with you, their pickup code still works.`,
    path: `drive/${booking.tripId}`,
  });
}

/**
 * A trip under way keeps its earnings: paid now to someone leaving, and otherwise when it ends.
 * Nobody is left to enter a code, so the riders still waiting are refunded and told.
 */
async function withdrawAsDriver(services: Services, driverId: string, reason: Reason) {
  const {db} = services;
  const trips = await db
    .selectFrom('trips')
    .select('id')
    .where('driverId', '=', driverId)
    .where('status', 'in', UPCOMING_TRIP)
    .union(
      db
        .selectFrom('bookings')
        .select('tripId as id')
        .where(({and}) => and({driverId, status: 'held'})),
    )
    .execute();
  for (const {id} of trips) {
    await withTrip(services, id, async locked => {
      const bookings = await selectTripBookings(locked).execute();
      const hasEarned = bookings.some(each => each.boardedAt ?? chargeOf(each) > 0);
      const isUnderWay = locked.now >= locked.trip.departAt && hasEarned;
      if (!isUnderWay && locked.trip.status !== 'completed') return cancelLockedTrip(locked);
      for (const waiting of bookings.filter(awaitsBoarding)) {
        await transitionBooking(locked, waiting, 'cancel_trip');
      }
      if (reason === 'deleted') await completeLockedTrip(locked);
    });
  }
}

/** A charge that is still being collected must find the driver's bank after the account is gone. */
async function keepPayoutAccount({db}: Services, driverId: string) {
  await db
    .updateTable('bookings')
    .from(['trips', 'users'])
    .set(({ref}) => ({lastPayoutAccountId: ref('users.payoutAccountId')}))
    .whereRef('trips.id', '=', 'bookings.tripId')
    .where('trips.driverId', '=', driverId)
    .where('users.id', '=', driverId)
    .where('users.payoutAccountId', 'is not', null)
    .where('driverShareCents', '>', 0)
    .where(
      sql<boolean>`not exists (
      select from payouts where booking_id = bookings.id and status = 'paid')`,
    )
    .execute();
}
