import {DRIVER_SEAT, type Seat} from '@carpool/core';
import {sql} from 'kysely';
import {conflict, forbidden, invalid} from '../../../platform/http/errors';
import {unavailableTo} from '../../members';
import {stopsOf, type LockedTrip} from '../states/lock';
import {SEATED} from '../states/rules';
import type {BookingRequest} from './book';

/** All that the checks need, in one query. Read it once the trip and the rider are locked. */
export function loadBookingFacts({trx, trip}: LockedTrip, request: BookingRequest) {
  const {riderId, seat, idempotencyKey = null} = request;
  const own = trx.selectFrom('bookings').where('riderId', '=', riderId);
  const repeated = own.where('idempotencyKey', '=', idempotencyKey);
  return trx
    .selectNoFrom(({exists}) => [
      stopsOf(trip),
      repeated.select('id').as('repeatId'),
      repeated.select('tripId').as('repeatTripId'),
      sql<Seat['state'] | null>`(
        select state from seats where trip_id = ${trip.id} and seat_no = ${seat})`.as('seatState'),
      exists(own.select('id').where('tripId', '=', trip.id).where('status', 'in', SEATED)).as(
        'hasSeat',
      ),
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
  if (facts.isUnavailable) throw forbidden('not_bookable', "This ride isn't available");
}

export function checkSeat(seatNo: number, {seatState, hasSeat}: Facts): void {
  if (!seatState || seatNo === DRIVER_SEAT) {
    throw invalid({seat: 'Choose a passenger seat in this car'});
  }
  if (hasSeat) throw conflict('already_booked', 'You already have a seat on this trip');
  if (seatState !== 'available') throw conflict('seat_taken', 'Seat just taken');
}
