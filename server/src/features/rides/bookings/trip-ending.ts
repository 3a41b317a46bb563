import {tripWindows} from '@carpool/core';
import {conflict, forbidden} from '../../../platform/http/errors';
import {settleBookings} from '../../payments/settle';
import {settleSoon} from '../../payments/settlement-deadline';
import type {Services} from '../../../platform/services';
import {bookingsOf, updateBooking, withTrip, type BookingRow, type Locked} from './locked';
import {inviteRatings} from './rating-invitations';
import {awaitsBoarding, chargeOf, isSeated} from './rules';
import {decideBooking} from './transitions';

/** Changes a trip under its lock, then moves the money of the bookings that the change gives. */
export async function changeTrip(
  services: Services,
  tripId: string,
  change: (locked: Locked) => Promise<BookingRow[]>,
): Promise<void> {
  await settleBookings(services, await withTrip(services, tripId, change));
}

const hasEnded = ({trip}: Locked) => trip.status === 'cancelled' || trip.status === 'completed';

/** Returns everything: holds, captured fares and earlier late fees. */
export async function callOff(locked: Locked): Promise<BookingRow[]> {
  if (hasEnded(locked)) return [];
  await locked.trx
    .updateTable('trips')
    .set({status: 'cancelled', cancelledAt: locked.now})
    .where('id', '=', locked.trip.id)
    .execute();
  const affected = (await bookingsOf(locked)).filter(each => isSeated(each) || chargeOf(each) > 0);
  for (const booking of affected) {
    const status = isSeated(booking) ? 'cancelled_driver' : booking.status;
    const wasRefunded = !awaitsBoarding(booking) && chargeOf(booking) === 0;
    await decideBooking(locked, booking, {
      status,
      news: wasRefunded ? undefined : 'driverCancelled',
    });
  }
  return affected;
}

/** Makes the driver's shares payable. Riders without a code stay held until entry closes. */
export async function finish(locked: Locked): Promise<BookingRow[]> {
  if (hasEnded(locked)) return [];
  const {trx, trip} = locked;
  await trx.updateTable('trips').set({status: 'completed'}).where('id', '=', trip.id).execute();
  const bookings = await bookingsOf(locked);
  const boarded = bookings.filter(({status}) => status === 'boarded');
  for (const booking of boarded) await updateBooking(locked, booking, {status: 'completed'});
  await inviteRatings(locked, boarded);
  const payable = bookings.filter(booking => chargeOf(booking) > 0);
  for (const {id} of payable) await settleSoon(trx, id);
  return payable;
}

function requireDriver({trip}: Locked, viewerId: string): void {
  if (trip.driverId !== viewerId) throw forbidden('not_the_driver', 'Only the driver can do this');
}

export const cancelTrip = (services: Services, tripId: string, driverId: string) =>
  changeTrip(services, tripId, locked => {
    requireDriver(locked, driverId);
    const {status, departAt} = locked.trip;
    const isOverdue = locked.now >= tripWindows(departAt).codeClosesAt;
    if (status === 'completed' || (isOverdue && status !== 'cancelled')) {
      throw conflict('trip_completed', "A completed trip can't be cancelled");
    }
    return callOff(locked);
  });

export const completeTrip = (services: Services, tripId: string, driverId: string) =>
  changeTrip(services, tripId, locked => {
    requireDriver(locked, driverId);
    const {status, departAt} = locked.trip;
    if (status === 'cancelled') throw conflict('trip_cancelled', 'This trip was cancelled');
    if (locked.now < departAt) {
      throw conflict('not_departed', 'You can mark a trip complete once it has left');
    }
    return finish(locked);
  });
