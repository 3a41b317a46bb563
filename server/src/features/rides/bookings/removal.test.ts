import {HOUR, shift} from '@carpool/core';
import {expect, test} from 'vitest';
import {bookedScene, refusal, subjectsFor} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';

const world = useMoneyWorld();

async function scene(options?) {
  const booked = await bookedScene(world, options);
  const {driver, booking} = booked;
  return {...booked, remove: (by = driver) => by.post(`/bookings/${booking.id}/remove`)};
}

test("a removed rider is refunded in full, told once, and can't book that trip again", async () => {
  const {remove, rider, trip, holdStates, pay, enterCode} = await scene({hoursAhead: 2});
  for (let times = 0; times < 2; times++) {
    expect((await remove()).body).toMatchObject({
      status: 'cancelled_driver',
      endReason: 'removed',
      refundCents: 4000,
      trip: {status: 'open', seatsFree: 4},
    });
  }
  expect(await holdStates()).toEqual(['voided']);
  const told = (await subjectsFor(world, rider)).slice(0, -1);
  expect(told).toEqual(['Your seat to New York City was cancelled']);
  expect(await enterCode()).toMatchObject(refusal(409, 'booking_ended'));
  expect(await pay({seat: 3})).toMatchObject(refusal(403, 'not_bookable'));
  expect((await rider.get(`/trips/${trip.id}`)).body.wasRemoved).toBe(true);
  expect((await pay({}, await world.student())).status).toBe(201);
});

test('removal fixes the time, and marks his card only if he then cancels', async () => {
  const {remove, driver, trip, readTrip, endTrip} = await scene();
  await remove();
  expect(await readTrip()).toMatchObject({timeFixed: true, driver: {cancelledTrips: 0}});
  const departAt = shift(new Date(trip.departAt), HOUR);
  const moved = await driver.patch(`/trips/${trip.id}`, {departAt});
  expect(moved).toMatchObject(refusal(409, 'time_fixed'));
  expect((await endTrip('cancel')).body.driver.cancelledTrips).toBe(1);
});

test('only the driver removes, and only before boarding', async () => {
  const {remove, rider, enterCode} = await scene({hoursAhead: 2});
  expect(await remove(rider)).toMatchObject(refusal(403, 'not_the_driver'));
  expect((await remove(await world.driver())).status).toBe(404);
  await enterCode();
  expect(await remove()).toMatchObject(refusal(409, 'already_boarded'));
});

test('a driver who blocks a rider finds her seats on his trips alone, and can remove her', async () => {
  const {remove, driver, rider, booking} = await scene();
  await world.book(rider, await world.postTrip(await world.driver(), {hoursAhead: 200}));
  await world.succeeded(driver.put(`/blocks/${rider.id}`));
  const seats = async () => (await driver.get(`/me/riders/${rider.id}/bookings`)).body.bookings;
  expect(await seats()).toMatchObject([{id: booking.id}]);
  await world.succeeded(remove());
  expect(await seats()).toEqual([]);
});

test.each(['first', 'second'])(
  "two people don't share a car if the %s blocked the other",
  async by => {
    const {rider: first, pay, cancel} = await scene();
    const second = await world.student();
    const [blocker, blocked] = by === 'first' ? [first, second] : [second, first];
    await world.succeeded(blocker.put(`/blocks/${blocked.id}`));
    const refused = refusal(403, 'not_bookable', "This ride isn't available");
    expect(await pay({seat: 3}, second)).toMatchObject(refused);
    await cancel();
    expect((await pay({seat: 3}, second)).status).toBe(201);
  },
);
