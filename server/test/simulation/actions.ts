import {HOUR, MAX_PRICE_CENTS, MIN_PRICE_CENTS, shift} from '@carpool/core';
import {enterCode} from '../../src/features/rides/bookings/enter-code';
import {bookSeat} from '../../src/features/rides/bookings/book';
import {cancelBooking, removeRider} from '../../src/features/rides/bookings/cancel';
import {changeCard} from '../../src/features/rides/bookings/payment-card';
import {refundBooking} from '../../src/features/rides/bookings/operator-refund';
import {cancelTrip, completeTrip} from '../../src/features/rides/trips/end-trip';
import {withdrawFromRides} from '../../src/features/rides/bookings/withdraw';
import {setPayoutAccount} from '../../src/features/rides/payouts/account';
import {changeTrip} from '../../src/features/rides/trips/change-trip';
import {conflict} from '../../src/platform/http/errors';
import type {Services} from '../../src/platform/services';
import type {Dice} from './dice';

export interface Ride {
  id: string;
  driverId: string;
  stopIds: string[];
  departAt: Date;
  bookings: {id: string; riderId: string}[];
}

/** One step's material: a trip, and someone who may or may not be on it. */
export interface Turn {
  services: Services;
  dice: Dice;
  ride: Ride;
  personId: string;
}

const CARDS = [
  ...Array<string>(5).fill('tok_ok'),
  'tok_declined',
  'tok_timeout',
  'tok_declines_later',
  'tok_declines_later',
];

export const somePrice = (dice: Dice) => dice.between(MIN_PRICE_CENTS, MAX_PRICE_CENTS);
export const someLead = (dice: Dice) => dice.between(2, dice.pick([24, 100, 300]));
export const someJump = (dice: Dice) =>
  dice.between(0, dice.chance(0.01) ? 240 * HOUR : dice.pick([0.25, 2, 6, 16]) * HOUR);

async function book({services, dice, ride, personId: riderId}: Turn) {
  const {id} = await bookSeat(services, {
    tripId: ride.id,
    riderId,
    seat: dice.between(2, 5),
    pickupId: dice.pick(ride.stopIds.slice(0, -1)),
    cardToken: dice.pick(CARDS),
    idempotencyKey: `${ride.id}:${dice.between(1, 3)}`,
  });
  ride.bookings.push({id, riderId});
}

const onBooking =
  (act: (turn: Turn, booking: Ride['bookings'][number]) => Promise<unknown>) => (turn: Turn) =>
    turn.ride.bookings.length > 0 ? act(turn, turn.dice.pick(turn.ride.bookings)) : book(turn);

async function giveCode(turn: Turn) {
  const {services, dice, ride} = turn;
  const bookings = await services.db
    .selectFrom('bookings')
    .select(['id', 'sealedPickupCode'])
    .where('tripId', '=', ride.id)
    .$if(dice.chance(0.8), query => query.where('status', '=', 'held'))
    .orderBy('seatNo')
    .orderBy('createdAt')
    .execute();
  if (bookings.length === 0) return book(turn);
  const {id, sealedPickupCode} = dice.pick(bookings);
  const code = dice.chance(0.6) ? services.secrets.unseal(sealedPickupCode) : 'wrong';
  await enterCode(services, id, ride.driverId, code);
}

/** Any rider, on any trip, whose charge waits for another card. */
async function payDeclined(turn: Turn) {
  const {services, dice} = turn;
  const owing = await services.db
    .selectFrom('bookings')
    .select(['id', 'riderId'])
    .where('paymentFailures', '>', 0)
    .where('paymentIntentId', 'is', null)
    .where('driverShareCents', '>', 0)
    .orderBy('createdAt', 'desc')
    .orderBy('fareCents')
    .orderBy('seatNo')
    .executeTakeFirst();
  if (!owing) throw conflict('nobody_owes', 'Nobody owes');
  await changeCard(services, owing.id, owing.riderId, dice.pick(CARDS));
}

async function editTrip({services, dice, ride}: Turn) {
  const departAt = shift(ride.departAt, dice.between(-12, 12) * HOUR);
  const changes = dice.pick([
    {departAt: departAt.toISOString()},
    {priceCents: somePrice(dice)},
    {blockedSeats: [dice.between(2, 5)]},
  ]);
  try {
    await changeTrip(services, ride.driverId, ride.id, changes);
  } finally {
    const stored = services.db.selectFrom('trips').select('departAt').where('id', '=', ride.id);
    Object.assign(ride, await stored.executeTakeFirstOrThrow());
  }
}

type Action = (turn: Turn) => Promise<unknown>;

/** Each action with its weights before and after code entry opens. Most can also be mistimed. */
export const ACTIONS: Record<string, [before: number, after: number, act: Action]> = {
  book: [90, 10, book],
  code: [4, 70, giveCode],
  cancel: [24, 8, onBooking(({services}, {id, riderId}) => cancelBooking(services, id, riderId))],
  changeCard: [
    16,
    2,
    onBooking(({services, dice}, {id, riderId}) =>
      changeCard(services, id, riderId, dice.pick(CARDS)),
    ),
  ],
  remove: [6, 4, onBooking(({services, ride}, {id}) => removeRider(services, id, ride.driverId))],
  payDeclined: [0, 10, payDeclined],
  changeTrip: [8, 1, editTrip],
  refund: [2, 12, onBooking(({services}, {id}) => refundBooking(services, id))],
  cancelTrip: [2, 6, ({services, ride}) => cancelTrip(services, ride.id, ride.driverId)],
  complete: [2, 20, ({services, ride}) => completeTrip(services, ride.id, ride.driverId)],
  changeBank: [
    4,
    6,
    ({services, dice, personId}) =>
      setPayoutAccount(services, personId, dice.chance(0.7) ? 'btok_ok' : 'btok_failing'),
  ],
  withdraw: [
    1,
    2,
    ({services, dice, personId}) =>
      withdrawFromRides(services, personId, dice.pick(['deleted', 'suspended'] as const)),
  ],
};
