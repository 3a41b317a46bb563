import {HOUR, MINUTE, shift} from '@carpool/core';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {bookedScene, postedScene, refusal} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {createWorld} from '../../../../test/world';

const world = useMoneyWorld({postgres: true});
let other;
beforeAll(async () => void (other = await createWorld({databaseUrl: world.databaseUrl})));
afterAll(() => other.close());

const overlaps = path => ({status: 409, body: {error: {code: 'overlaps', path}}});
const post = (driver, options?) => driver.post('/trips', world.tripBody(driver.carId, options));
const someonesTrip = async (options?) => world.postTrip(await world.driver(), options);
const pay = (rider, {id}, more?) =>
  rider.post(`/trips/${id}/bookings`, {seat: 2, cardToken: 'tok_ok', ...more});

test('a driver is in one car from departure to arrival, and can turn straight round', async () => {
  const {driver, trip, endTrip} = await postedScene(world);
  const arrival = new Date(trip.stops.at(-1).at);
  const clash = await post(driver, {departAt: shift(arrival, -MINUTE)});
  expect(clash).toMatchObject(overlaps(`drive/${trip.id}`));
  expect(clash.body.error.message).toMatch(
    /^You're already driving from Ithaca on Thu, Feb 4.* to New York City/,
  );
  expect(await post(driver, {hoursAhead: 70})).toMatchObject(overlaps(`drive/${trip.id}`));
  expect(await pay(driver, await someonesTrip())).toMatchObject(overlaps(`drive/${trip.id}`));
  expect(
    (await post(driver, {from: 'New York City', to: 'Ithaca, NY', departAt: arrival})).status,
  ).toBe(201);
  await endTrip('cancel');
  expect((await post(driver, {hoursAhead: 70})).status).toBe(201);
});

test('a rider is taken from her pickup to her drop-off, so a connecting ride books', async () => {
  const [rider, trip] = [await world.driver(), await someonesTrip()];
  const change = trip.stops.find(({place}) => place.name === 'Scranton');
  const first = await world.book(rider, trip, {dropoffId: change.place.id});
  const twin = await someonesTrip();
  expect(await pay(rider, twin)).toMatchObject(overlaps(`bookings/${first.id}`));
  expect(await post(rider)).toMatchObject(overlaps(`bookings/${first.id}`));
  expect((await pay(rider, twin, {pickupId: change.place.id})).status).toBe(201);
  await rider.post(`/bookings/${first.id}/cancel`);
  expect((await post(rider, {to: 'Cortland, NY'})).status).toBe(201);
});

test('a trip is not moved or rerouted across another, and a stored overlap stands', async () => {
  const {driver, trip} = await postedScene(world);
  const next = await world.postTrip(driver, {hoursAhead: 76});
  const change = changes => driver.patch(`/trips/${trip.id}`, changes);
  const later = hours => ({departAt: shift(new Date(trip.departAt), hours * HOUR)});
  expect(await change(later(1))).toMatchObject(overlaps(`drive/${next.id}`));
  expect(await change({viaIds: [world.place('Albany, NY').id]})).toMatchObject(
    overlaps(`drive/${next.id}`),
  );
  expect((await change(later(-1))).status).toBe(200);

  await world.services.db.updateTable('trips').set(later(3)).where('id', '=', trip.id).execute();
  expect((await change({priceCents: 3000, stopsOnTheWay: false})).status).toBe(200);
  expect((await pay(await world.student(), trip)).status).toBe(201);
});

test('of posts, moves and bookings raced across two processes, one takes the hour', async () => {
  for (let round = 0; round < 3; round++) {
    const person = await world.driver();
    const twin = {...person, ...other.clientFor(person.token)};
    const [own, one, two] = [
      await world.postTrip(person, {hoursAhead: 200}),
      await someonesTrip(),
      await someonesTrip(),
    ];
    const replies = await Promise.all([
      pay(person, one),
      pay(twin, two),
      twin.patch(`/trips/${own.id}`, {departAt: one.departAt}),
      post(person),
      post(twin),
    ]);
    const refusals = replies.filter(({status}) => status >= 300).map(({body}) => body.error.code);
    expect(refusals).toEqual(Array(4).fill('overlaps'));
  }
});

test('one trip can be booked three times, and declined cards do not count', async () => {
  const {rider, trip, cancel} = await bookedScene(world);
  await cancel();
  for (let times = 2; times <= 3; times++) {
    await pay(rider, trip, {cardToken: 'tok_declined'});
    await rider.post(`/bookings/${(await world.book(rider, trip)).id}/cancel`);
  }
  expect(await pay(rider, trip)).toMatchObject(refusal(409, 'booked_too_often'));
});

test('a student holds at most 30 upcoming bookings', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = count => world.postTrip(driver, {to: 'Cortland, NY', hoursAhead: 72 + count});
  for (let count = 1; count <= 30; count++) await world.book(rider, await trip(count));
  expect(await pay(rider, await trip(31))).toMatchObject(refusal(409, 'too_many_bookings'));
});
