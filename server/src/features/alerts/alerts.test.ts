import {addDays, instantsAt, MAX_ALERTS, shift} from '@carpool/core';
import {beforeEach, describe, expect, it} from 'vitest';
import {useWorld} from '../../../test/use-world';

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

async function post(options = {}, by) {
  driver = by ?? (await world.driver());
  const trip = await world.postTrip(driver, {departAt: `${date}T15:00:00Z`, ...options});
  await world.workers.runDue();
  return trip;
}

async function change(trip, changes) {
  await world.succeeded(driver.patch(`/trips/${trip.id}`, changes));
  await world.workers.runDue();
}

it("sends one notice for each new matching trip, opening it at the rider's stops", async () => {
  const {origin, dest} = await addAlert(rider);
  await addAlert(rider, wanted('Binghamton, NY', 'New York City', {seats: 2}));
  const trip = await post();
  const stops = new URLSearchParams({pickupId: origin.id, dropoffId: dest.id});
  expect(await noticesOf(rider)).toMatchObject([
    {
      kind: 'alert',
      title: 'New ride: Binghamton to New York City',
      body: expect.stringMatching(
        /^Pickup in Binghamton, Thu, Feb 4, about .* EST\. \$40 a seat\. Dana Driver, junior at Cornell University, new driver\.$/,
      ),
      path: `trips/${trip.id}?${stops}`,
    },
  ]);
  await post({from: 'Cornell'});
  expect(await noticesOf(rider)).toHaveLength(2);
  expect((await alertsOf(rider)).map(({seats}) => seats).sort()).toEqual([1, 2]);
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
  await post({from: 'New York City', to: 'Ithaca, NY'});
  await post({to: 'Buffalo, NY'});
  await post({blockedSeats: [2, 3, 4]});
  await post({departAt: `${date}T23:30:00-05:00`});
  await addAlert(blocked);
  await post({}, blocked);
  expect([await noticesOf(rider), await noticesOf(blocked)]).toEqual([[], []]);
});

it('covers its range of days and keeps its filters', async () => {
  const asked = {lastDate: addDays(date, 2), maxPriceCents: 3000, luggage: 'carry_on'};
  const alert = await addAlert(rider, wanted(undefined, undefined, {...asked, mySchool: false}));
  expect(alert.filters).toEqual({maxPriceCents: 3000, luggage: 'carry_on'});
  const on = (days, terms) =>
    post({
      departAt: `${addDays(date, days)}T15:00:00Z`,
      priceCents: 3000,
      luggage: 'suitcase',
      ...terms,
    });
  await on(3);
  await on(1, {priceCents: 3100});
  await on(1, {luggage: 'backpack'});
  expect(await noticesOf(rider)).toEqual([]);
  await on(2, {priceCents: 3600, partWayFares: true});
  expect(await noticesOf(rider)).toMatchObject([{body: expect.stringContaining('$29 a seat')}]);
});

it('tells of a close ride as such, and again if it comes to match', async () => {
  await addAlert(rider, wanted('Ithaca, NY', 'Edison, NJ'));
  const trip = await post();
  await change(trip, {viaIds: [world.place('Edison, NJ').id]});
  expect(await noticesOf(rider)).toMatchObject([
    {
      title: 'Gets you close: Ithaca to Edison',
      body: expect.stringMatching(/^Drops you in .*, 2\d mi from Edison/),
    },
    {title: 'New ride: Ithaca to Edison'},
  ]);
});

describe('a ride that becomes bookable tells her once', () => {
  it.each([
    ['seats are unblocked', {blockedSeats: [2, 3, 4]}, {blockedSeats: []}],
    ['its price drops under her limit', {priceCents: 5000}, {priceCents: 4000}],
    ['it gains her stop', {stopsOnTheWay: false}, {stopsOnTheWay: true}],
  ])('when %s', async (_, closed, opened) => {
    await addAlert(rider, wanted('Scranton', 'New York City', {seats: 2, maxPriceCents: 4500}));
    const trip = await post(closed);
    expect(await noticesOf(rider)).toEqual([]);
    for (const changes of [opened, closed, opened]) await change(trip, changes);
    expect(await noticesOf(rider)).toHaveLength(1);
  });

  it('when a full ride gets a seat back, but not the rider who gave it up', async () => {
    const trip = await post({blockedSeats: [3, 4, 5]});
    const other = await world.student();
    const booking = await world.book(other, trip);
    for (const student of [rider, other]) await addAlert(student);
    await world.succeeded(other.post(`/bookings/${booking.id}/cancel`, {}));
    await world.workers.runDue();
    expect(await noticesOf(rider)).toHaveLength(1);
    expect((await noticesOf(other)).filter(({kind}) => kind === 'alert')).toEqual([]);
  });

  it('when it moves to another of her days', async () => {
    await addAlert(rider, wanted(undefined, undefined, {lastDate: addDays(date, 1)}));
    const trip = await post();
    await change(trip, {departAt: `${date}T17:00:00Z`});
    expect(await noticesOf(rider)).toHaveLength(1);
    await change(trip, {departAt: `${addDays(date, 1)}T17:00:00Z`});
    expect(await noticesOf(rider)).toHaveLength(2);
  });

  it('when its driver unblocks her', async () => {
    const blocker = await world.driver();
    await world.succeeded(blocker.put(`/blocks/${rider.id}`));
    await addAlert(rider);
    await post({}, blocker);
    await world.succeeded(blocker.delete(`/blocks/${rider.id}`));
    await world.workers.runDue();
    expect(await noticesOf(rider)).toHaveLength(1);
  });

  it('when its driver earns the rating that she asks for', async () => {
    await addAlert(rider, wanted(undefined, undefined, {minRating: 4}));
    await post();
    const passenger = await world.student();
    const booking = await world.book(passenger, await world.postTrip(driver, {hoursAhead: 2}));
    await world.board(driver, booking);
    await world.succeeded(passenger.post('/ratings', {bookingId: booking.id, stars: 5}));
    await world.workers.runDue();
    expect(await noticesOf(rider)).toMatchObject([
      {body: expect.stringContaining('5.0 by 1 rider')},
    ]);
  });

  it('and one that she could already book does not', async () => {
    const trip = await post();
    await addAlert(rider);
    await change(trip, {priceCents: 3500});
    expect(await noticesOf(rider)).toEqual([]);
  });
});

it('ends when she books such a ride', async () => {
  await addAlert(rider);
  const back = await addAlert(rider, wanted('New York City', 'Binghamton, NY'));
  await world.book(rider, await post(), {pickupId: world.place('Binghamton, NY').id});
  expect(await alertsOf(rider)).toEqual([back]);
});

it('is refused where no road goes, or for more than seven days', async () => {
  const refusal = async body => (await rider.post('/alerts', body)).body.error;
  expect((await refusal(wanted('Ithaca, NY', 'Honolulu'))).code).toBe('no_route');
  for (const days of [-1, 7]) {
    const {fields} = await refusal({...wanted(), lastDate: addDays(date, days)});
    expect(fields).toHaveProperty('lastDate');
  }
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
  await world.setClock(shift(instantsAt(date, '23:59', 'America/New_York')[0], 59_000));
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
  for (const day of ['2027-01-31', '2028-04-01']) {
    expect((await on(day)).body.error.fields).toHaveProperty('date');
  }
});
