import {MINUTE} from '@carpool/core';
import {sql} from 'kysely';
import {expect, test, vi} from 'vitest';
import {
  bookedScene,
  holdsFor,
  postedScene,
  refusal,
  subjectsFor,
} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {spendQuota} from '../../../platform/http/quota';
import {CARD_ATTEMPTS} from './payment-card';

const world = useMoneyWorld();
const KEY = {'idempotency-key': 'pay-1'};

test('booking holds the fare, gives the rider alone a code and tells both people', async () => {
  const {booking, driver, rider, holds, readTrip} = await bookedScene(world);
  expect(booking).toMatchObject({status: 'held', fareCents: 4000, cancelRefundCents: 4000});
  expect(booking.pickupCode).toMatch(/^\d{6}$/);
  expect([booking.pickup.place, booking.dropoff.place]).toEqual([
    booking.trip.origin,
    booking.trip.dest,
  ]);
  expect(await holds()).toMatchObject([{amountCents: 4000, capturedCents: 0, state: 'held'}]);
  expect((await readTrip()).seats[1]).toMatchObject({state: 'booked', rider: {firstName: 'Sam'}});
  expect((await driver.get(`/bookings/${booking.id}`)).body).not.toHaveProperty('pickupCode');
  expect((await (await world.student()).get(`/bookings/${booking.id}`)).status).toBe(404);
  expect(await subjectsFor(world, rider)).toEqual(["You're booked to New York City"]);
  expect(await subjectsFor(world, driver)).toEqual(['Sam booked seat 2']);
});

test('acceptance check 4: a blocked seat cannot be booked, and the others can', async () => {
  const {pay, rider, trip} = await postedScene(world, {blockedSeats: [3]});
  const {body} = await rider.get(`/trips/${trip.id}`);
  expect(body.seats[2]).toEqual({seatNo: 3, state: 'blocked'});
  expect(await pay({seat: 3})).toMatchObject(refusal(409, 'seat_taken', 'Seat just taken'));
  for (const seat of [1, 6]) expect((await pay({seat})).body.error.fields).toHaveProperty('seat');
  expect((await pay({seat: 4})).status).toBe(201);
});

test('a declined card frees the seat, is not listed, and another card can use its key', async () => {
  const {pay, rider, readTrip} = await postedScene(world, {blockedSeats: [3, 4, 5]});
  expect(await pay({cardToken: 'tok_declined'}, rider, KEY)).toMatchObject(
    refusal(402, 'card_declined'),
  );
  expect(await readTrip()).toMatchObject({status: 'open', seatsFree: 1});
  for (const when of ['upcoming', 'past']) {
    expect((await rider.get(`/me/bookings?when=${when}`)).body.bookings).toEqual([]);
  }
  expect((await pay({}, rider, KEY)).status).toBe(201);
  expect((await readTrip()).status).toBe('full');
});

test('a repeated key gives the same booking, for that rider and trip only', async () => {
  const {pay, rider} = await postedScene(world);
  const first = await pay({}, rider, KEY);
  expect(await pay({}, rider, KEY)).toEqual(first);
  expect(await holdsFor(world, first.body.id)).toHaveLength(1);
  expect((await pay({seat: 3}, await world.student(), KEY)).body.id).not.toBe(first.body.id);
  const other = await postedScene(world);
  expect(await other.pay({}, rider, KEY)).toMatchObject(refusal(409, 'key_reused'));
});

test('a lost answer is 202, hidden from the driver, and then looked up', async () => {
  const {pay, rider, driver, trip} = await postedScene(world);
  const {status, body} = await pay({cardToken: 'tok_timeout'});
  expect([status, body.status, body.pickupCode]).toEqual([202, 'pending_payment', undefined]);
  expect((await driver.get(`/trips/${trip.id}/bookings`)).body.bookings).toEqual([]);
  expect((await driver.get(`/bookings/${body.id}`)).status).toBe(404);
  await world.advance(0);
  expect((await rider.get(`/bookings/${body.id}`)).body.status).toBe('held');
  expect(await holdsFor(world, body.id)).toMatchObject([{state: 'held'}]);
});

test('a hold unconfirmed for 10 minutes frees the seat, and is voided when it turns up', async () => {
  const {read, readTrip, holdStates, rider} = await bookedScene(world, {cardToken: 'tok_timeout'});
  const outage = vi.spyOn(world.services.gateway, 'lookUp').mockRejectedValue(new Error('Down'));
  await world.advance(10 * MINUTE - 1);
  expect((await read()).status).toBe('pending_payment');
  await world.advance(1);
  expect((await read()).status).toBe('expired');
  expect((await readTrip()).seatsFree).toBe(4);
  expect(await subjectsFor(world, rider)).toEqual(["We couldn't confirm your payment"]);
  outage.mockRestore();
  await world.advance(10 * MINUTE);
  expect(await holdStates()).toEqual(['voided']);
});

test('a changed price is named and asked again, and earlier bookings keep theirs', async () => {
  const {pay, driver, trip, read} = await bookedScene(world);
  await driver.patch(`/trips/${trip.id}`, {priceCents: 4550});
  const friend = await world.student();
  expect(await pay({seat: 3, fareCents: 4000}, friend)).toMatchObject(
    refusal(409, 'price_changed', expect.stringContaining('$45.50')),
  );
  expect((await pay({seat: 3, fareCents: 4550}, friend)).body.fareCents).toBe(4550);
  expect((await read()).fareCents).toBe(4000);
});

test('stops must be on the route, in order, and reached within 10 hours', async () => {
  const {pay, trip} = await postedScene(world, {to: 'Miami, FL'});
  const [, early, later] = trip.stops.map(({place}) => place.id);
  const tooFar = trip.stops.find(({minutes}) => minutes > 600).place.id;
  const elsewhere = world.place('Boston, MA').id;
  for (const [stops, field] of [
    [{pickupId: elsewhere}, 'pickupId'],
    [{pickupId: tooFar}, 'pickupId'],
    [{dropoffId: elsewhere}, 'dropoffId'],
    [{pickupId: later, dropoffId: early}, 'dropoffId'],
    [{pickupId: early, dropoffId: early}, 'dropoffId'],
  ]) {
    expect((await pay(stops)).body.error.fields).toHaveProperty(field);
  }
  const {body} = await pay({pickupId: early, dropoffId: later});
  expect([body.pickup, body.dropoff, body.fareCents]).toEqual([trip.stops[1], trip.stops[2], 4000]);
});

test('nobody books their own trip, a second seat, across a block or after departure', async () => {
  const {pay, driver, goTo} = await bookedScene(world);
  expect(await pay({seat: 3}, driver)).toMatchObject(refusal(403, 'own_trip'));
  expect(await pay({seat: 3})).toMatchObject(refusal(409, 'already_booked'));
  const [blocked, late] = [await world.student(), await world.student()];
  await world.services.db
    .insertInto('blocks')
    .values({blockerId: driver.id, blockedId: blocked.id, createdAt: world.clock.now()})
    .execute();
  expect(await pay({seat: 3}, blocked)).toMatchObject(refusal(403, 'not_bookable'));
  await goTo(0);
  expect(await pay({seat: 3}, late)).toMatchObject(refusal(409, 'trip_departed'));
});

test("a suspended driver's trip cannot be booked", async () => {
  const {pay, driver} = await postedScene(world);
  await sql`update users set suspended_at = now() where id = ${driver.id}`.execute(
    world.services.db,
  );
  expect(await pay()).toMatchObject(refusal(403, 'not_bookable'));
});

test('a card number or unknown token is refused before anything is stored', async () => {
  const {pay, trip} = await postedScene(world);
  for (const cardToken of ['4242 4242 4242 4242', '4242424242424242', 'tok_other', 'card_ok']) {
    const {status, body} = await pay({cardToken});
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ['cardToken']]);
    expect(JSON.stringify(body)).not.toContain(cardToken);
  }
  const stored = world.services.db.selectFrom('bookings').select('id');
  expect(await stored.where('tripId', '=', trip.id).execute()).toEqual([]);
});

test('payment attempts are limited for each student, by the hour', async () => {
  const {pay, rider} = await postedScene(world);
  for (let used = 0; used < CARD_ATTEMPTS.limit; used++) {
    await spendQuota(world.services, CARD_ATTEMPTS, rider.id);
  }
  expect(await pay()).toMatchObject(refusal(429, 'rate_limited'));
  await world.advance(CARD_ATTEMPTS.window);
  expect((await pay()).status).toBe(201);
});

test('a ride out in the morning and back that evening can both be booked', async () => {
  const {rider, driver, booking} = await bookedScene(world, {hoursAhead: 22});
  const back = {from: 'New York City', to: 'Ithaca, NY', hoursAhead: 33};
  const evening = await world.book(rider, await world.postTrip(driver, back));
  const {body} = await rider.get('/me/bookings');
  expect(body.bookings.map(({id}) => id)).toEqual([booking.id, evening.id]);
});

test.each(['<b>hi</b>', "';--", '=1+1'])('the name %s stays text in mail', async name => {
  const {driver, pay} = await postedScene(world);
  await world.succeeded(pay({}, await world.student({name})));
  expect(await world.mailTo(driver.email)).toMatchObject([
    {subject: `${name} booked seat 2`, text: expect.stringContaining(`${name} is riding`)},
  ]);
});
