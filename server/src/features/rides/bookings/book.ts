import {DRIVER_SEAT, formatPrice, type NewBooking} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {conflict, forbidden, invalid} from '../../../platform/http/errors';
import {beginOperation, type Operation} from '../../payments/operations';
import {settleBooking} from '../../payments/settle';
import {isBlockedBetween} from '../../members/blocks/blocks';
import type {Services} from '../../../platform/services';
import {acceptCard, cardDeclined} from './cards';
import {bookingsOf, withTrip, type Locked} from './locked';
import {newPickupCode} from './pickup-code';
import {isSeated} from './rules';
import {chooseStops, stopsOf} from './stops';
import {setSeat} from './transitions';

export interface BookingRequest extends NewBooking {
  tripId: string;
  riderId: string;
  idempotencyKey?: string;
}

/** Reserves the seat, then holds the fare. The booking is still pending if the gateway is silent. */
export async function bookSeat(services: Services, request: BookingRequest): Promise<string> {
  const sealedCard = await acceptCard(services, request.riderId, request.cardToken);
  const {id, hold} = await withTrip(services, request.tripId, locked =>
    reserve(locked, request, sealedCard),
  );
  await settleBooking(services, id, hold);

  const {status, heldAt, holdStatus} = await services.db
    .selectFrom('bookings')
    .innerJoin('paymentOperations', 'paymentOperations.bookingId', 'bookings.id')
    .select(['bookings.status', 'heldAt', 'paymentOperations.status as holdStatus'])
    .where('bookings.id', '=', id)
    .where('kind', '=', 'hold')
    .executeTakeFirstOrThrow();
  if (heldAt || status === 'pending_payment') return id;
  if (holdStatus === 'declined') throw cardDeclined();
  throw conflict('booking_dropped', "That booking didn't go through, and you won't be charged");
}

async function reserve(
  locked: Locked,
  request: BookingRequest,
  sealedCard: string,
): Promise<{id: string; hold?: Operation}> {
  const {services, trx, trip, now} = locked;
  const {riderId, idempotencyKey, seat} = request;
  await lockRider(locked, riderId);
  const repeated = idempotencyKey && (await findRepeat(locked, riderId, idempotencyKey));
  if (repeated) return repeated;

  await checkTrip(locked, riderId);
  const stops = chooseStops(await stopsOf(locked), request);
  await checkSeat(locked, riderId, seat);
  if ((request.fareCents ?? trip.priceCents) !== trip.priceCents) {
    throw conflict(
      'price_changed',
      `The driver changed the price to ${formatPrice(trip.priceCents)}. You haven't been charged.`,
    );
  }

  const id = randomUUID();
  const booking = await trx
    .insertInto('bookings')
    .values({
      id,
      tripId: trip.id,
      riderId,
      seatNo: seat,
      ...stops,
      ...newPickupCode(services.secrets, id),
      fareCents: trip.priceCents,
      status: 'pending_payment',
      idempotencyKey,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await setSeat(locked, seat, 'booked');
  const intent = {kind: 'hold', target: sealedCard, amountCents: booking.fareCents} as const;
  return {id, hold: await beginOperation(locked, booking, intent)};
}

/** One rider's attempts take turns, with each other and with the closing of their account. */
async function lockRider({trx}: Locked, riderId: string): Promise<void> {
  const {suspendedAt, deletedAt} = await trx
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', '=', riderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (suspendedAt ?? deletedAt) throw forbidden('account_closed', "This account can't book rides");
}

async function findRepeat({trx, trip}: Locked, riderId: string, idempotencyKey: string) {
  const earlier = await trx
    .selectFrom('bookings')
    .select(['id', 'tripId'])
    .where('riderId', '=', riderId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (earlier && earlier.tripId !== trip.id) {
    throw conflict('key_reused', 'That Idempotency-Key was already used for another trip');
  }
  return earlier;
}

async function checkTrip({trx, trip, now}: Locked, riderId: string): Promise<void> {
  if (trip.driverId === riderId) throw forbidden('own_trip', "You can't book your own trip");
  if (trip.status === 'cancelled') throw conflict('trip_cancelled', 'This trip was cancelled');
  if (now >= trip.departAt || trip.status === 'departed' || trip.status === 'completed') {
    throw conflict('trip_departed', 'This trip has already left');
  }
  const {suspendedAt, deletedAt} = await trx
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', '=', trip.driverId)
    .executeTakeFirstOrThrow();
  if (suspendedAt || deletedAt || (await isBlockedBetween(trx, trip.driverId, riderId))) {
    throw forbidden('not_bookable', "This ride isn't available");
  }
}

async function checkSeat(locked: Locked, riderId: string, seatNo: number): Promise<void> {
  const seat = await locked.trx
    .selectFrom('seats')
    .select('state')
    .where('tripId', '=', locked.trip.id)
    .where('seatNo', '=', seatNo)
    .executeTakeFirst();
  if (!seat || seatNo === DRIVER_SEAT) throw invalid({seat: 'Choose a passenger seat in this car'});
  if ((await bookingsOf(locked)).some(each => each.riderId === riderId && isSeated(each))) {
    throw conflict('already_booked', 'You already have a seat on this trip');
  }
  if (seat.state !== 'available') throw conflict('seat_taken', 'Seat just taken');
}
