import {HOUR, MINUTE, shift} from '@carpool/core';
import {expect, test} from 'vitest';
import {deletionCalls} from '../../../test/deletion';
import {bookedScene, holdsFor, subjectsFor} from '../../../test/money-scene';
import {useWorld} from '../../../test/use-world';
import {suspendUser} from './suspension';

const world = useWorld();
const {leave} = deletionCalls(world);

/** Five minutes after departure, with Wanda waiting an hour down the road. */
async function justLeft() {
  const scene = await bookedScene(world);
  const {trip} = scene;
  const wanda = await world.student({name: 'Wanda Waiting'});
  const pickupId = trip.stops.find(({at}) => new Date(at) > shift(new Date(trip.departAt), HOUR))!
    .place.id;
  const {id} = await world.book(wanda, trip, {seat: 3, pickupId});
  await world.setClock(shift(new Date(trip.departAt), 5 * MINUTE));
  return {...scene, wanda, id, seenBy: async person => (await person.get(`/bookings/${id}`)).body};
}

test.each(['deletes', 'completes, then deletes', 'is suspended'])(
  'when a driver %s after leaving, the rider still waiting is refunded and told',
  async how => {
    const {driver, wanda, id, seenBy, enterCode, endTrip, read} = await justLeft();
    if (how !== 'deletes') await enterCode();
    if (how.startsWith('completes')) await endTrip('complete');
    if (how === 'is suspended') await suspendUser(world.services, driver.id);
    else await world.succeeded(leave(driver));

    const booking = await seenBy(wanda);
    expect(booking).toMatchObject({status: 'cancelled_driver', refundCents: 4000});
    expect(booking).not.toHaveProperty('pickupCode');
    expect(await holdsFor(world, id)).toMatchObject([{state: 'voided'}]);
    expect((await subjectsFor(world, wanda))[0]).toMatch(/was cancelled/);
    expect((await read()).driverShareCents).toBe(how === 'deletes' ? 0 : 3600);
  },
);

test('a driver is told when a rider deletes after departure', async () => {
  const {driver, rider, wanda, seenBy, enterCode} = await justLeft();
  await leave(wanda);
  expect(await seenBy(driver)).toMatchObject({
    status: 'cancelled_rider',
    refundCents: 4000,
    rider: {name: 'Former student', isDeleted: true},
  });
  await leave(rider);
  await world.advance(2 * MINUTE);
  expect((await subjectsFor(world, driver)).slice(0, 2)).toEqual([
    'Sam deleted their account',
    'Wanda cancelled',
  ]);
  // Sam's pickup time had passed, so he may be in the car.
  expect((await enterCode()).body).toMatchObject({status: 'boarded', driverShareCents: 3600});
});

test('the preview says in cents what deleting then does', async () => {
  const {driver: ann, read, cancel} = await bookedScene(world, {hoursAhead: 24});
  await cancel();
  const host = await world.driver();
  const seats = [];
  for (const hoursAhead of [10, 100])
    seats.push(await world.book(ann, await world.postTrip(host, {hoursAhead})));
  expect((await ann.get('/me/deletion')).body).toEqual({
    tripCount: 1,
    forfeitedCents: 1000,
    bookingCount: 2,
    refundCents: 6800,
    feeCents: 1200,
    refusal: null,
  });

  await leave(ann);
  expect((await read()).refundCents).toBe(4000);
  const refunds = seats.map(async ({id}) => (await host.get(`/bookings/${id}`)).body.refundCents);
  expect(await Promise.all(refunds)).toEqual([2800, 4000]);
});

test('the preview gives the refusal that deleting would meet', async () => {
  const {driver, booking} = await bookedScene(world);
  await world.board(driver, booking);
  const {refusal} = (await driver.get('/me/deletion')).body;
  expect(refusal).toEqual((await leave(driver)).body.error);
  expect(refusal.message).toContain('$36.00');
});
