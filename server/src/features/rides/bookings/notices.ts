import {chargeOf, firstName, limitsLuggage} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import type {Services} from '../../../platform/services';
import {notify, type NewNotice} from '../../notices';
import {bookingChanged, paymentReported, tripChanged, type BookingEvent} from '../states/events';
import {selectTripBookings} from '../states/lock';
import {awaitsBoarding} from '../states/rules';
import {
  ACTION_TEXTS,
  luggageLimited,
  PAYMENT_TEXTS,
  pickupNoteChanged,
  type NoticeTexts,
} from './notice-texts';
import {describeRide} from './stops';

/** Tells the rider and the driver, as far as it concerns each. */
async function tell(services: Services, trx: Db, event: BookingEvent, texts?: NoticeTexts) {
  const {booking} = event;
  const {rider, driver, payee} =
    texts?.({
      amountCents: booking.fareCents,
      ...event,
      ...describeRide(booking),
      rider: firstName(booking.riderName),
      driver: firstName(booking.driverName),
    }) ?? {};
  const {riderId, driverId} = booking;
  const notices: NewNotice[] = [];
  if (rider)
    notices.push({...rider, userId: riderId, kind: 'booking', path: `bookings/${booking.id}`});
  if (driver && booking.heldAt) {
    notices.push({...driver, userId: driverId, kind: 'booking', path: `drive/${booking.tripId}`});
  }
  if (payee) notices.push({...payee, userId: driverId, kind: 'money', path: 'payouts'});
  await notify(services, trx, ...notices);
}

export const bookingNotices = [
  bookingChanged.subscribe(async (services, trx, event) => {
    const {action, before} = event;
    const wasRefunded = !awaitsBoarding(before) && chargeOf(before) === 0;
    if (action === 'cancel_trip' && wasRefunded) return;
    await tell(services, trx, event, ACTION_TEXTS[action]);
  }),
  paymentReported.subscribe((services, trx, event) =>
    tell(services, trx, event, PAYMENT_TEXTS[event.result]),
  ),
  tripChanged.subscribe(async (services, trx, {trip, before, now}) => {
    const hasNewNote = trip.pickupNote !== before.pickupNote;
    const hasLessRoom = limitsLuggage(before.luggage, trip.luggage);
    if (!hasNewNote && !hasLessRoom) return;
    const bookings = await selectTripBookings({trx, trip}).execute();
    for (const booking of bookings.filter(awaitsBoarding)) {
      const event = {trip, booking, now};
      // The note is about the start, so riders who join later never see it.
      const meetsAtStart = booking.pickupId === booking.stops[0]?.place.id;
      if (hasNewNote && meetsAtStart) await tell(services, trx, event, pickupNoteChanged);
      if (hasLessRoom) await tell(services, trx, event, luggageLimited);
    }
  }),
];
