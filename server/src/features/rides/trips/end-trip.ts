import {chargeOf, tripWindows} from '@carpool/core';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {transitionBooking, transitionTrip} from '../states/apply';
import {ridesCompleted} from '../states/events';
import {selectTripBookings, type LockedBooking, type LockedTrip} from '../states/lock';
import {isSeated} from '../states/rules';
import {withTrip} from '../states/settle';
import {requireDriver} from './require-driver';

/** Returns everything: holds, captured fares and earlier late fees. */
export async function cancelLockedTrip(locked: LockedTrip): Promise<void> {
  const bookings = await selectTripBookings(locked).execute();
  const letRidersDown = bookings.some(
    booking => booking.heldAt && (isSeated(booking) || booking.statusAction === 'remove'),
  );
  if (!(await transitionTrip(locked, 'cancel', {cancelledAt: locked.now, letRidersDown}))) return;
  for (const booking of bookings.filter(each => isSeated(each) || chargeOf(each) > 0)) {
    await transitionBooking(locked, booking, 'cancel_trip');
  }
}

/** Makes the driver's shares payable. Riders without a code stay held until entry closes. */
export async function completeLockedTrip(locked: LockedTrip): Promise<void> {
  if (!(await transitionTrip(locked, 'complete'))) return;
  const bookings = await selectTripBookings(locked).execute();
  for (const booking of bookings) {
    if (chargeOf(booking) > 0) locked.unsettled.set(booking.id, booking);
  }
  await completeRides(
    locked,
    bookings.filter(({status}) => status === 'boarded'),
  );
}

export async function completeRides(locked: LockedTrip, boarded: LockedBooking[]): Promise<void> {
  const {services, trx, trip, now} = locked;
  const bookings = [];
  for (const booking of boarded)
    bookings.push(await transitionBooking(locked, booking, 'complete'));
  if (bookings.length > 0) await ridesCompleted.emit(services, trx, {trip, now, bookings});
}

export const cancelTrip = (services: Services, tripId: string, driverId: string) =>
  withTrip(services, tripId, locked => {
    requireDriver(locked.trip, driverId);
    const {status, departAt} = locked.trip;
    const isOverdue = locked.now >= tripWindows(departAt).codeClosesAt;
    if (status === 'completed' || (isOverdue && status !== 'cancelled')) {
      throw conflict('trip_completed', "A completed trip can't be cancelled");
    }
    return cancelLockedTrip(locked);
  });

export const completeTrip = (services: Services, tripId: string, driverId: string) =>
  withTrip(services, tripId, locked => {
    requireDriver(locked.trip, driverId);
    const {status, departAt} = locked.trip;
    if (status === 'cancelled') throw conflict('trip_cancelled', 'This trip was cancelled');
    if (locked.now < departAt) {
      throw conflict('not_departed', 'You can mark a trip complete once it has left');
    }
    return completeLockedTrip(locked);
  });
