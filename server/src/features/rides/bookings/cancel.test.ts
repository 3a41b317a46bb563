import {expect, test} from 'vitest';
import {bookedScene, holdsFor, refusal, subjectsFor} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {refundBooking} from './operator-refund';
import {withdrawFromRides} from './withdraw';

const world = useMoneyWorld();
const FULL_REFUND = {refundCents: 4000, driverShareCents: 0, platformShareCents: 0};
const LATE = {refundCents: 2800, driverShareCents: 1000, platformShareCents: 200};

test('acceptance check 9: cancelling 72 hours ahead refunds $40', async () => {
  const {cancel, holdStates, readTrip, pay} = await bookedScene(world, {blockedSeats: [3, 4, 5]});
  expect((await readTrip()).status).toBe('full');
  expect((await cancel()).body).toMatchObject({status: 'cancelled_rider', ...FULL_REFUND});
  expect(await holdStates()).toEqual(['voided']);
  expect(await readTrip()).toMatchObject({status: 'open', seatsFree: 1});
  expect((await pay()).status).toBe(201);
});

test('acceptance check 10: cancelling 24 hours ahead gives $28, $10 and $2', async () => {
  const {cancel, goTo, holds, payouts, driver} = await bookedScene(world);
  await goTo(-24);
  expect((await cancel({refundCents: 2800})).body).toMatchObject(LATE);
  expect((await cancel()).body).toMatchObject(LATE);
  expect(await holds()).toMatchObject([{state: 'captured', capturedCents: 1200}]);
  expect(await subjectsFor(world, driver)).toEqual([
    'Sam cancelled',
    'Reminder: your drive to New York City',
    'Sam booked seat 2',
  ]);
  expect(await payouts()).toMatchObject({payouts: [], owedCents: 1000});
  await goTo(12);
  expect((await payouts()).payouts).toMatchObject([
    {amountCents: 1000, status: 'paid', reason: 'late_cancellation'},
  ]);
});

test('a refund that shrank since its preview is asked about again', async () => {
  const {cancel, goTo, read} = await bookedScene(world);
  await goTo(-48);
  expect(await cancel({refundCents: 4000})).toMatchObject(
    refusal(409, 'refund_changed', expect.stringContaining('$28.00')),
  );
  expect(await read()).toMatchObject({status: 'held', cancelRefundCents: 2800});
});

test('there is no cancelling after departure or boarding, or by the driver', async () => {
  const {cancel, goTo, read, enterCode, driver, booking} = await bookedScene(world);
  expect((await driver.post(`/bookings/${booking.id}/cancel`)).status).toBe(403);
  await goTo(0);
  expect(await cancel()).toMatchObject(refusal(409, 'trip_departed'));
  expect((await read()).cancelRefundCents).toBeNull();
  await enterCode();
  expect(await cancel()).toMatchObject(refusal(409, 'already_boarded'));
});

test('cancelling while the payment is unknown is free, however late', async () => {
  const scene = await bookedScene(world, {hoursAhead: 5, cardToken: 'tok_timeout'});
  expect((await scene.cancel()).body).toMatchObject(FULL_REFUND);
  expect(await scene.holdStates()).toEqual(['voided']);
  expect(await subjectsFor(world, scene.driver)).toEqual([]);
});

test("a driver's cancellation returns holds, captured fares and late fees", async () => {
  const {driver, rider, trip, booking, endTrip, payouts, goTo, read} = await bookedScene(world, {
    hoursAhead: 24,
  });
  const [leaver, waiter] = [await world.student(), await world.student()];
  const left = await world.book(leaver, trip, {seat: 3});
  const waiting = await world.book(waiter, trip, {seat: 4});
  await leaver.post(`/bookings/${left.id}/cancel`);
  await world.board(driver, booking);

  expect((await endTrip('cancel')).body.status).toBe('cancelled');
  expect((await endTrip('cancel')).status).toBe(200);
  for (const [person, {id}, status, state] of [
    [rider, booking, 'cancelled_driver', 'refunded'],
    [leaver, left, 'cancelled_rider', 'refunded'],
    [waiter, waiting, 'cancelled_driver', 'voided'],
  ]) {
    expect((await person.get(`/bookings/${id}`)).body).toMatchObject({status, ...FULL_REFUND});
    expect(await holdsFor(world, id)).toMatchObject([{state}]);
    expect((await subjectsFor(world, person))[0]).toBe('Your ride to New York City was cancelled');
  }
  expect(await endTrip('complete')).toMatchObject(refusal(409, 'trip_cancelled'));
  await goTo(12);
  expect(await payouts()).toMatchObject({payouts: [], owedCents: 0});
  expect(await read()).toMatchObject({canRate: true, trip: {status: 'cancelled'}});
});

test('an operator refund before the payout takes back both shares', async () => {
  const {driver, booking, goTo, payouts} = await bookedScene(world, {bankToken: 'btok_failing'});
  await world.board(driver, booking);
  await goTo(12);
  const refund = await refundBooking(world.services, booking.id);
  expect(refund).toEqual({refundedCents: 4000, paidOutCents: 0});
  await driver.put('/me/payout-account', {bankToken: 'btok_ok'});
  expect(await payouts()).toMatchObject({payouts: [], owedCents: 0, paidCents: 0});
});

test('an operator refund after the payout is at the cost of the platform, once', async () => {
  const {driver, booking, goTo, payouts, holdStates, read} = await bookedScene(world);
  await world.board(driver, booking);
  await goTo(12);
  const refund = await refundBooking(world.services, booking.id);
  expect(refund).toEqual({refundedCents: 4000, paidOutCents: 3600});
  expect(await holdStates()).toEqual(['refunded']);
  expect(await read()).toMatchObject({status: 'completed', ...FULL_REFUND});
  expect(await payouts()).toMatchObject({owedCents: 0, paidCents: 3600});
  await expect(refundBooking(world.services, booking.id)).rejects.toThrow('nothing to refund');
});

test.each([
  ['deleted', LATE],
  ['suspended', FULL_REFUND],
])('a %s rider leaves tomorrow’s ride with the right refund', async (reason, shares) => {
  const {rider, read} = await bookedScene(world, {hoursAhead: 24});
  await withdrawFromRides(world.services, rider.id, reason);
  expect(await read()).toMatchObject({status: 'cancelled_rider', ...shares});
});

test.each([
  ['deleted', 3600],
  ['suspended', 0],
])("a %s driver's future trips are cancelled, and earnings kept", async (reason, paidAtOnce) => {
  const {driver, rider, booking, payouts, goTo} = await bookedScene(world);
  const future = await world.book(rider, await world.postTrip(driver, {hoursAhead: 100}));
  await world.board(driver, booking);
  await withdrawFromRides(world.services, driver.id, reason);
  expect((await rider.get(`/bookings/${future.id}`)).body).toMatchObject(FULL_REFUND);
  expect((await payouts()).paidCents).toBe(paidAtOnce);
  await goTo(12);
  expect(await payouts()).toMatchObject({paidCents: 3600, owedCents: 0});
});
