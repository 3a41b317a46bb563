import {fareFor, milesBetween, type Booking, type NewBooking} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {conflict, forbidden} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {lockUser} from '../../members';
import {transitionSeats} from '../states/apply';
import type {LockedTrip} from '../states/lock';
import {holdCard} from '../states/payment';
import {isSeated} from '../states/rules';
import {settleBooking, withTrip} from '../states/settle';
import {refuseOverlap} from '../trips/overlaps';
import {checkAsShown, checkLimits, checkSeat, checkTrip, loadBookingFacts} from './booking-checks';
import {loadBooking} from './load';
import {acceptCard, cardDeclined} from './payment-card';
import {newPickupCode} from './pickup-code';
import {chooseStops} from './stops';

export interface BookingRequest extends NewBooking {
  tripId: string;
  riderId: string;
  idempotencyKey?: string;
}

/** Reserves the seat, then holds the fare. The booking is still pending if the gateway is silent. */
export async function bookSeat(services: Services, request: BookingRequest): Promise<Booking> {
  const {tripId, riderId, cardToken} = request;
  const sealedCard = await acceptCard(services, riderId, cardToken);
  const {id, isRepeat} = await withTrip(services, tripId, locked =>
    reserve(locked, request, sealedCard),
  );
  if (isRepeat) await settleBooking(services, id);
  const booking = await loadBooking(services, id, riderId);
  if (!isSeated(booking)) await refuseIfNeverHeld(services, id);
  return booking;
}

async function reserve(locked: LockedTrip, request: BookingRequest, sealedCard: string) {
  const {services, trx, trip, now} = locked;
  const {riderId, idempotencyKey, seat} = request;
  const rider = await lockUser(trx, riderId);
  if (rider.isClosed) throw forbidden('account_closed', "This account can't book rides");
  const facts = await loadBookingFacts(locked, request);
  if (facts.repeatId && facts.repeatTripId !== trip.id) {
    throw conflict('key_reused', 'That Idempotency-Key was already used for another trip');
  }
  if (facts.repeatId) return {id: facts.repeatId, isRepeat: true};

  checkTrip(locked, riderId, facts);
  const {pickup, dropoff} = chooseStops(facts.stops, request);
  checkSeat(seat, facts);
  const fareCents = fareFor(trip, milesBetween(facts.stops, pickup, dropoff));
  checkAsShown(locked, request, pickup, fareCents);
  checkLimits(facts);
  refuseOverlap(facts.otherLegs, trip.departAt, pickup, dropoff);

  const id = randomUUID();
  const insert = trx.insertInto('bookings').values({
    id,
    tripId: trip.id,
    riderId,
    driverId: trip.driverId,
    departAt: trip.departAt,
    seatNo: seat,
    pickupId: pickup.place.id,
    dropoffId: dropoff.place.id,
    ...newPickupCode(services.secrets, id),
    fareCents,
    status: 'pending_payment',
    idempotencyKey,
    createdAt: now,
  });
  await holdCard(locked, id, {kind: 'hold', target: sealedCard, amountCents: fareCents}, insert);
  await transitionSeats(locked, 'book', [seat]);
  return {id, isRepeat: false};
}

async function refuseIfNeverHeld({db}: Services, id: string): Promise<void> {
  const {heldAt, statusAction} = await db
    .selectFrom('bookings')
    .select(['heldAt', 'statusAction'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (heldAt) return;
  if (statusAction === 'decline' || statusAction === 'decline_late') throw cardDeclined();
  throw conflict('booking_dropped', "That booking didn't go through, and you won't be charged");
}
