import pg from 'pg';
import {expect, test, vi} from 'vitest';
import {bookedScene, holdsFor, postedScene, refusal} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {createWorkers} from '../../../entry/workers';
import {HOUR, shift} from '@carpool/core';

const world = useMoneyWorld({postgres: true});
const ROUNDS = 10;
const several = (count, make) => Promise.all(Array.from({length: count}, (_, at) => make(at)));

test('acceptance check 5: of 200 riders paying for seat 2 at once, one is charged', async () => {
  const {pay} = await postedScene(world);
  const riders = await several(200, () => world.student());
  const before = (await world.guest.get('/dev/gateway')).body.holds.length;
  const replies = await Promise.all(riders.map(rider => pay({}, rider)));
  const [winner, ...losers] = replies.toSorted((a, b) => a.status - b.status);
  expect(winner.status).toBe(201);
  for (const loser of losers) {
    expect(loser).toMatchObject(refusal(409, 'seat_taken', 'Seat just taken'));
  }
  const {holds} = (await world.guest.get('/dev/gateway')).body;
  expect(holds.slice(before)).toMatchObject([{bookingId: winner.body.id, state: 'held'}]);
});

test('a trip whose seats all sell at once always becomes full', async () => {
  const trips = await several(2 * ROUNDS, async () => {
    const riders = await several(4, () => world.student());
    const {pay, readTrip} = await postedScene(world);
    await Promise.all(riders.map((rider, at) => pay({seat: at + 2}, rider)));
    return readTrip();
  });
  for (const trip of trips) expect(trip).toMatchObject({status: 'full', seatsFree: 0});
});

test('a rider racing a price change pays the fare shown or is asked again', async () => {
  for (let round = 0; round < 2 * ROUNDS; round++) {
    const {pay, driver, trip} = await postedScene(world);
    const reprice = async () => {
      await new Promise(resolve => setTimeout(resolve, round));
      return driver.patch(`/trips/${trip.id}`, {priceCents: 6000});
    };
    const [paid, repriced] = await Promise.all([pay({fareCents: 4000}), reprice()]);
    expect(repriced.body.priceCents).toBe(6000);
    if (paid.status === 201) {
      expect(await holdsFor(world, paid.body.id)).toMatchObject([{amountCents: 4000}]);
    } else {
      expect(paid).toMatchObject(refusal(409, 'price_changed'));
    }
  }
});

test('double-tapping Pay makes one booking and one hold', async () => {
  await several(ROUNDS, async () => {
    const {pay, rider} = await postedScene(world);
    const replies = await several(3, () => pay({}, rider, {'idempotency-key': 'tap'}));
    expect(replies.map(({status}) => status)).toEqual([201, 201, 201]);
    expect(new Set(replies.map(({body}) => body.id)).size).toBe(1);
    expect(await holdsFor(world, replies[0].body.id)).toHaveLength(1);
  });
});

test("of a code and the rider's cancellation, exactly one takes effect", async () => {
  await several(ROUNDS, async () => {
    const {enterCode, cancel, holds} = await bookedScene(world, {hoursAhead: 2});
    const [code, cancelled] = await Promise.all([enterCode(), cancel()]);
    expect([code.status, cancelled.status].toSorted()).toEqual([200, 409]);
    expect(await holds()).toMatchObject([{capturedCents: code.status === 200 ? 4000 : 1200}]);
  });
});

test("a code racing the driver's cancellation and the workers costs the rider nothing", async () => {
  await several(ROUNDS, async () => {
    const {enterCode, endTrip, read, holdStates} = await bookedScene(world, {hoursAhead: 2});
    await Promise.all([enterCode(), endTrip('cancel'), createWorkers(world.services).runDue()]);
    const {status, refundCents, boardedAt} = await read();
    expect([status, refundCents]).toEqual(['cancelled_driver', 4000]);
    expect(boardedAt ? ['refunded', 'voided'] : ['voided']).toContain((await holdStates())[0]);
  });
});

test('wrong codes sent at once get five tries between them', async () => {
  const {enterCode, wrongCode} = await bookedScene(world, {hoursAhead: 2});
  const statuses = (await several(20, () => enterCode(wrongCode))).map(({status}) => status);
  expect(statuses.toSorted()).toEqual([...Array(5).fill(422), ...Array(15).fill(429)]);
});

test("two drivers can board, then complete, each other's trips at the same moment", async () => {
  const pair = await several(2, () => world.driver());
  const entries = await several(2 * ROUNDS, async at => {
    const [driver, rider] = at % 2 ? pair : pair.toReversed();
    const {id, tripId, pickupCode} = await world.book(
      rider,
      await world.postTrip(driver, {hoursAhead: 24 + 4 * at}),
    );
    // Such overlaps can no longer be made, but stored ones stand.
    const departAt = shift(world.clock.now(), 2 * HOUR);
    await world.services.db.updateTable('trips').set({departAt}).where('id', '=', tripId).execute();
    return [
      () => driver.post(`/bookings/${id}/code`, {code: pickupCode}),
      () => driver.post(`/trips/${tripId}/complete`),
    ];
  });
  for (const step of [0, 1]) {
    const replies = await Promise.all(entries.map(calls => calls[step]()));
    for (const {status} of replies) expect(status).toBe(200);
    await world.advance(2 * HOUR);
  }
  const {body} = await pair[0].get('/me');
  expect([body.ridesAsDriver, body.ridesAsRider]).toEqual([ROUNDS, ROUNDS]);
});

test('booking, and entering the code, each take at most 25 queries', async () => {
  const {driver, rider, pay, goTo} = await postedScene(world);
  const keyed = () => ({'idempotency-key': crypto.randomUUID()});
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const {body: booking} = await pay({}, rider, keyed());
  const toBook = query.mock.calls.length;
  await goTo(0);
  query.mockClear();
  const {body} = await driver.post(
    `/bookings/${booking.id}/code`,
    {code: booking.pickupCode},
    keyed(),
  );
  expect(body.status).toBe('boarded');
  for (const count of [toBook, query.mock.calls.length]) {
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThanOrEqual(25);
  }
});
