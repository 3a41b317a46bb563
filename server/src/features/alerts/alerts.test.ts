import {addDays, MAX_ALERTS} from '@carpool/core';
import {beforeEach, expect, it} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {sendAlerts} from './send-alerts';

const world = useWorld();
let date = '2027-02-01';
let rider, driver;

beforeEach(async () => {
  date = addDays(date, 3);
  [rider, driver] = [await world.student(), await world.driver()];
});

const wanted = (from = 'Binghamton, NY', to = 'New York City', rest = {}) => ({
  origin: world.place(from).id,
  dest: world.place(to).id,
  date,
  ...rest,
});
const addAlert = (who, body = wanted()) => world.succeeded(who.post('/alerts', body));
const alertsOf = async who => (await world.succeeded(who.get('/alerts'))).alerts;
const noticesOf = ({id}) =>
  world.services.db.selectFrom('notices').selectAll().where('userId', '=', id).execute();

async function post(options = {}, by = driver) {
  const trip = await world.postTrip(by, {departAt: `${date}T15:00:00Z`, ...options});
  await world.workers.runDue();
  return trip;
}

it("sends one notice for each new matching trip, opening it at the rider's stops", async () => {
  const {origin, dest} = await addAlert(rider);
  await addAlert(rider, wanted('Binghamton, NY', 'New York City', {seats: 2}));
  const trip = await post();
  await sendAlerts(world.services, trip.id);
  const stops = new URLSearchParams({pickupId: origin.id, dropoffId: dest.id});
  expect(await noticesOf(rider)).toMatchObject([
    {
      kind: 'alert',
      title: 'New ride: Binghamton to New York City',
      body: expect.stringMatching(/^Pickup in Binghamton, about .* EST\. \$40 a seat\.$/),
      path: `trips/${trip.id}?${stops}`,
    },
  ]);
  await post({from: 'Cornell'});
  expect(await noticesOf(rider)).toHaveLength(2);
  expect(await alertsOf(rider)).toMatchObject([{origin, dest, date, seats: 2}]);
});

it('tells a student once when two of their alerts match', async () => {
  await addAlert(rider);
  await addAlert(rider, wanted('Cornell', 'Brooklyn'));
  await post();
  expect(await noticesOf(rider)).toHaveLength(1);
});

it('stays quiet about trips that search would not list', async () => {
  const blocked = await world.driver();
  const block = {blockerId: blocked.id, blockedId: rider.id, createdAt: world.clock.now()};
  await world.services.db.insertInto('blocks').values(block).execute();
  await addAlert(rider, wanted('Binghamton, NY', 'New York City', {seats: 2}));
  await addAlert(driver);
  await post({from: 'New York City', to: 'Ithaca, NY'});
  await post({stopsOnTheWay: false});
  await post({blockedSeats: [2, 3, 4]});
  await post({departAt: `${date}T23:30:00-05:00`});
  expect(await noticesOf(driver)).toEqual([]);
  await post({}, blocked);
  expect(await noticesOf(rider)).toEqual([]);
});

it('is removed by its owner alone', async () => {
  const {id} = await addAlert(rider);
  expect((await driver.delete(`/alerts/${id}`)).status).toBe(404);
  expect(await alertsOf(driver)).toEqual([]);
  await world.succeeded(rider.delete(`/alerts/${id}`));
  await post();
  expect([await alertsOf(rider), await noticesOf(rider)]).toEqual([[], []]);
});

it('ends with its date at the origin', async () => {
  const {id} = await addAlert(rider);
  await world.setClock(`${date}T23:59:59-05:00`);
  expect(await alertsOf(rider)).toHaveLength(1);
  await world.advance(1000);
  expect(await alertsOf(rider)).toEqual([]);
  expect((await rider.delete(`/alerts/${id}`)).status).toBe(404);
});

it('limits how many a student has and how far ahead they are', async () => {
  const on = day => rider.post('/alerts', {...wanted(), date: day});
  for (let at = 0; at < MAX_ALERTS; at++) await world.succeeded(on(addDays(date, at)));
  expect((await on(addDays(date, MAX_ALERTS))).body.error.code).toBe('too_many_alerts');
  expect((await on(date)).status).toBe(201);
  expect(await alertsOf(rider)).toHaveLength(MAX_ALERTS);
  for (const day of ['2027-01-31', '2028-03-01']) {
    expect((await on(day)).body.error.fields).toHaveProperty('date');
  }
});
