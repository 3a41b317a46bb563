import {DAY, shift} from '@carpool/core';
import {expect, test} from 'vitest';
import {bookedScene, postedScene, refusal, subjectsFor} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';

const world = useMoneyWorld();
const change = ({driver, trip}, changes) => driver.patch(`/trips/${trip.id}`, changes);

test('a trip that moved while she was at Checkout is not booked until she has seen it', async () => {
  const scene = await postedScene(world, {hoursAhead: 96});
  const {trip, pay, readTrip} = scene;
  const departAt = shift(world.clock.now(), DAY).toISOString();
  await change(scene, {departAt});
  const refused = refusal(409, 'trip_changed', expect.stringContaining('Tue, Feb 2'));
  expect(await pay({departAt: trip.departAt})).toMatchObject(refused);
  expect(await pay({pickupAt: trip.departAt})).toMatchObject(refused);
  expect(await readTrip()).toMatchObject({seatsFree: 4, timeFixed: false});
  expect((await pay({departAt: '2027-02-02T10:00:00-05:00', pickupAt: departAt})).status).toBe(201);
});

test('she pays a fare that is lower than shown', async () => {
  const scene = await postedScene(world);
  await change(scene, {priceCents: 3000});
  expect((await scene.pay({fareCents: 4000})).body.fareCents).toBe(3000);
  const [{text}] = await world.mailTo(scene.rider.email);
  expect(text).toContain('$30.00 is held');
});

test('a changed pickup note tells those who meet at the start, and no more than a few times', async () => {
  const scene = await bookedScene(world);
  const later = await world.student();
  await world.book(later, scene.trip, {seat: 3, pickupId: scene.trip.stops[1].place.id});
  await change(scene, {pickupNote: 'North gate'});
  await change(scene, {pickupNote: 'North gate', priceCents: 4500});
  const told = async who => (await subjectsFor(world, who)).slice(0, -1);
  expect(await told(scene.rider)).toEqual(['Dana changed the pickup note']);
  expect(await told(later)).toEqual([]);

  for (let count = 2; count <= 20; count++) await change(scene, {pickupNote: `Gate ${count}`});
  expect(await change(scene, {pickupNote: 'Again'})).toMatchObject(refusal(429, 'rate_limited'));
});

test('booked riders are told when they can bring less, and not when they can bring more', async () => {
  const scene = await bookedScene(world);
  const timesTold = async luggage => {
    await world.succeeded(change(scene, {luggage}));
    const subjects = await subjectsFor(world, scene.rider);
    return subjects.filter(subject => subject === 'Dana changed what you can bring').length;
  };
  expect(await timesTold('carry_on')).toBe(1);
  expect(await timesTold('suitcase')).toBe(1);
  expect(await timesTold('backpack')).toBe(2);
  expect(await timesTold('backpack')).toBe(2);
  expect(await timesTold(null)).toBe(3);
});

test('a late fee fixes the time, and the trip says so', async () => {
  const {cancel, readTrip} = await bookedScene(world, {hoursAhead: 24});
  await cancel();
  expect(await readTrip()).toMatchObject({seatsFree: 4, timeFixed: true});
});
