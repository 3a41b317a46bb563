import {describeStopTime, DRIVER_SEAT, formatPrice, type Seat, UPCOMING} from '@carpool/core';
import {sql} from 'kysely';
import type {RouteStop} from '../../../geo/geography';
import {conflict, forbidden, invalid} from '../../../platform/http/errors';
import {blockedBetween, unavailableTo} from '../../members';
import {stopsOf, type LockedTrip} from '../states/lock';
import {SEATED} from '../states/rules';
import {legsDuring} from '../trips/overlaps';
import {timeAtStop} from '../trips/summary';
import {wasRemoved} from '../trips/was-removed';
import type {BookingRequest} from './book';

const MAX_UPCOMING_BOOKINGS = 30;
/** Each booking and cancellation mails the driver. */
const MAX_BOOKINGS_OF_A_TRIP = 3;

const count = sql<number>`count(*)`.as('count');

/** All that the checks need, in one query. Read it once the trip and the rider are locked. */
export function loadBookingFacts({trx, trip}: LockedTrip, request: BookingRequest) {
  const {riderId, seat, idempotencyKey = null} = request;
  const own = trx.selectFrom('bookings').where('riderId', '=', riderId);
  const seated = trx
    .selectFrom('bookings')
    .select('id')
    .where('tripId', '=', trip.id)
    .where('status', 'in', SEATED);
  const repeated = own.where('idempotencyKey', '=', idempotencyKey);
  return trx
    .selectNoFrom(({exists}) => [
      stopsOf(trip),
      repeated.select('id').as('repeatId'),
      repeated.select('tripId').as('repeatTripId'),
      sql<Seat['state'] | null>`(
        select state from seats where trip_id = ${trip.id} and seat_no = ${seat})`.as('seatState'),
      exists(seated.where('riderId', '=', riderId)).as('hasSeat'),
      wasRemoved(trip.id, riderId).as('wasRemoved'),
      exists(seated.where(blockedBetween(sql.ref('rider_id'), riderId))).as('hasBlockedRider'),
      own.select(count).where('status', 'in', UPCOMING).as('upcomingCount'),
      own
        .select(count)
        .where('tripId', '=', trip.id)
        .where('heldAt', 'is not', null)
        .as('timesBooked'),
      legsDuring(riderId, trip).as('otherLegs'),
      unavailableTo(trip.driverId, riderId).as('isUnavailable'),
    ])
    .executeTakeFirstOrThrow();
}

type Facts = Awaited<ReturnType<typeof loadBookingFacts>>;

export function checkTrip({trip, now}: LockedTrip, riderId: string, facts: Facts): void {
  if (trip.driverId === riderId) throw forbidden('own_trip', "You can't book your own trip");
  if (trip.status === 'cancelled') throw conflict('trip_cancelled', 'This trip was cancelled');
  if (now >= trip.departAt || trip.status === 'departed' || trip.status === 'completed') {
    throw conflict('trip_departed', 'This trip has already left');
  }
  // One answer for both, so that it gives away neither a block nor whose it is.
  if (facts.isUnavailable || (facts.hasBlockedRider && !facts.hasSeat)) {
    throw forbidden('not_bookable', "This ride isn't available");
  }
  if (facts.wasRemoved) {
    throw forbidden(
      'not_bookable',
      "The driver removed you from this trip, so you can't book it again",
    );
  }
}

export function checkSeat(seatNo: number, {seatState, hasSeat}: Facts): void {
  if (!seatState || seatNo === DRIVER_SEAT) {
    throw invalid({seat: 'Choose a passenger seat in this car'});
  }
  if (hasSeat) throw conflict('already_booked', 'You already have a seat on this trip');
  if (seatState !== 'available') throw conflict('seat_taken', 'Seat just taken');
}

export function checkLimits({upcomingCount, timesBooked}: Facts): void {
  if ((timesBooked ?? 0) >= MAX_BOOKINGS_OF_A_TRIP) {
    throw conflict(
      'booked_too_often',
      `You can book one trip ${MAX_BOOKINGS_OF_A_TRIP} times, and no more`,
    );
  }
  if ((upcomingCount ?? 0) >= MAX_UPCOMING_BOOKINGS) {
    throw conflict(
      'too_many_bookings',
      `You can hold ${MAX_UPCOMING_BOOKINGS} upcoming bookings. Cancel one first.`,
    );
  }
}

/** Refuses if the times differ from those that Checkout showed, or the fare is higher. */
export function checkAsShown(
  {trip}: LockedTrip,
  shown: BookingRequest,
  pickup: RouteStop,
  fareCents: number,
): void {
  const pickupAt = timeAtStop(trip.departAt, pickup);
  const differs = (seen: string | undefined, actual: Date) =>
    seen && Date.parse(seen) !== actual.getTime();
  if (differs(shown.departAt, trip.departAt) || differs(shown.pickupAt, pickupAt)) {
    const when = describeStopTime(pickupAt, pickup.place.timeZone, trip.departAt);
    throw conflict(
      'trip_changed',
      `The driver moved your pickup to ${when}. You haven't been charged.`,
    );
  }
  if (fareCents > (shown.fareCents ?? fareCents)) {
    throw conflict(
      'price_changed',
      `The driver changed the price to ${formatPrice(fareCents)}. You haven't been charged.`,
    );
  }
}
