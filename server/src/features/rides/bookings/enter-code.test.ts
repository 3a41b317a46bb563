import {HOUR, MINUTE} from '@carpool/core';
import {expect, test} from 'vitest';
import {bookedScene, refusal, subjectsFor} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';

const world = useMoneyWorld();

test('acceptance check 6: the right code boards a $40 booking, $36 and $4', async () => {
  const {enterCode, goTo, holds, payouts, rider, read} = await bookedScene(world);
  await goTo(0);
  const boarded = await enterCode();
  expect(boarded.body).toMatchObject({
    status: 'boarded',
    refundCents: 0,
    driverShareCents: 3600,
    platformShareCents: 400,
  });
  expect(await holds()).toMatchObject([{state: 'captured', capturedCents: 4000}]);
  expect(await payouts()).toMatchObject({payouts: [], owedCents: 3600, paidCents: 0});
  expect(await subjectsFor(world, rider)).toContain('Your receipt for the ride to New York City');
  expect(await read()).not.toHaveProperty('pickupCode');
  expect(await enterCode()).toEqual(boarded);
});

test('acceptance check 7: five wrong codes lock entry for 15 minutes', async () => {
  const {enterCode, wrongCode, goTo, read} = await bookedScene(world);
  await goTo(-1);
  for (const next of ['4 tries', '3 tries', '2 tries', '1 try', 'locked for 15 minutes']) {
    const {status, body} = await enterCode(wrongCode);
    expect([status, body.error.code]).toEqual([422, 'wrong_code']);
    expect(body.error.fields.code).toContain(next);
  }
  expect(Date.parse((await read()).codeLockedUntil) - world.clock.now()).toBe(15 * MINUTE);
  await world.advance(15 * MINUTE - 1);
  expect(await enterCode()).toMatchObject(refusal(429, 'code_locked'));
  await world.advance(1);
  expect((await enterCode(wrongCode)).body.error.message).toContain('4 tries');
  expect((await enterCode()).body.status).toBe('boarded');
});

test('acceptance check 8: with no code in 12 hours it is a no-show, and voided', async () => {
  const {goTo, read, holds, enterCode, payouts, rider} = await bookedScene(world);
  await goTo(0);
  expect((await read()).trip.status).toBe('departed');
  await world.advance(12 * HOUR - 1);
  expect((await read()).status).toBe('held');
  await world.advance(1);
  expect(await read()).toMatchObject({status: 'no_show', trip: {status: 'completed'}});
  expect(await holds()).toMatchObject([{state: 'voided', capturedCents: 0}]);
  expect(await enterCode()).toMatchObject(refusal(409, 'code_closed'));
  expect(await payouts()).toMatchObject({payouts: [], owedCents: 0});
  expect(await subjectsFor(world, rider)).toContain("You weren't charged");
});

test('entry opens two hours before departure, and says when', async () => {
  const {enterCode, goTo, booking} = await bookedScene(world);
  await goTo(-2.01);
  expect(await enterCode()).toMatchObject(
    refusal(409, 'code_not_open', expect.stringContaining('Thu, Feb 4, 8:00 AM EST')),
  );
  await goTo(-2);
  const spaced = `${booking.pickupCode.slice(0, 3)} ${booking.pickupCode.slice(3)}`;
  expect((await enterCode(spaced)).status).toBe(200);
});

test('entry closes on time even when deadlines are running late', async () => {
  const {enterCode, trip, endTrip} = await bookedScene(world);
  world.clock.set(new Date(Date.parse(trip.departAt) + 12 * HOUR));
  expect(await enterCode()).toMatchObject(refusal(409, 'code_closed'));
  expect(await endTrip('cancel')).toMatchObject(refusal(409, 'trip_completed'));
});

test('only the driver enters a code or ends the trip', async () => {
  const {rider, booking, goTo, trip} = await bookedScene(world);
  await goTo(0);
  const entry = [`/bookings/${booking.id}/code`, {code: booking.pickupCode}];
  expect((await rider.post(...entry)).status).toBe(403);
  expect((await (await world.student()).post(...entry)).status).toBe(404);
  expect((await rider.post(`/trips/${trip.id}/cancel`)).status).toBe(403);
  expect((await rider.post(`/trips/${trip.id}/complete`)).status).toBe(403);
  expect((await rider.get(`/trips/${trip.id}/bookings`)).status).toBe(403);
});

test('completing waits for departure, and a later code still completes and pays', async () => {
  const {endTrip, goTo, enterCode, payouts, read} = await bookedScene(world);
  await goTo(-0.1);
  expect(await endTrip('complete')).toMatchObject(refusal(409, 'not_departed'));
  await goTo(4);
  expect((await endTrip('complete')).body.status).toBe('completed');
  expect((await read()).status).toBe('held');
  expect((await enterCode()).body.status).toBe('completed');
  expect((await payouts()).payouts).toMatchObject([{amountCents: 3600, status: 'paid'}]);
});
