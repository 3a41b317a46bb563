import {
  HOUR,
  type Car,
  type Directions,
  type ErrorBody,
  type PostedTrips,
  type Trip,
} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';
import type {TripOptions} from '../../../../test/world';

const world = useWorld();

async function refusalOf(trip: TripOptions | object) {
  const driver = await world.driver();
  const {status, body} = await driver.post<ErrorBody>('/trips', world.tripBody(driver.carId, trip));
  expect(status).toBe(422);
  return body.error;
}

test('acceptance check 3: a trip priced $12 is refused, and priced $25 it publishes', async () => {
  expect((await refusalOf({priceCents: 1200})).fields).toEqual({
    priceCents: 'A seat must cost between $15 and $60',
  });

  const driver = await world.driver();
  const posted = await driver.post<Trip>(
    '/trips',
    world.tripBody(driver.carId, {priceCents: 2500}),
  );
  expect(posted).toMatchObject({
    status: 201,
    body: {status: 'open', priceCents: 2500, seatsFree: 4},
  });
});

test('a first-timer hears of bad fields before the missing payout account', async () => {
  const student = await world.student();
  const car = await world.succeeded(
    student.post<Car>('/cars', {model: 'Kia Soul', color: 'Red', layout: 4}),
  );
  const post = (trip: TripOptions) =>
    student.post<ErrorBody>('/trips', world.tripBody(car.id, trip));
  expect((await post({priceCents: 1200})).status).toBe(422);
  expect((await post({hoursAhead: 0.5})).status).toBe(422);
  expect(await post({})).toMatchObject({
    status: 403,
    body: {error: {code: 'payout_account_required'}},
  });
});

test.each([
  [{hoursAhead: 0.99}, 'departAt', '1 hour'],
  [{hoursAhead: -3}, 'departAt', 'passed'],
  [{hoursAhead: 366 * 24}, 'departAt', 'year'],
  [{departAt: '2027-02-30T10:00:00Z'}, 'departAt', 'date and time'],
  [{departAt: '2027-02-10T10:00:00'}, 'departAt', 'date and time'],
  [{blockedSeats: [2, 3, 4, 5]}, 'blockedSeats', 'at least one seat'],
  [{blockedSeats: [6]}, 'blockedSeats', 'no seat 6'],
  [{originId: 'town:0'}, 'originId', "don't know that place"],
  [{to: 'Ithaca, NY'}, 'destId', 'other than where you start'],
  [{from: 'Boston', to: 'Nantucket'}, 'destId', "We can't find a road between these places"],
  [{carId: randomUUID()}, 'carId', 'one of your cars'],
  [{pickupNote: 'x'.repeat(301)}, 'pickupNote', '300'],
])('bad trip %# is refused on its field', async (trip, field, cause) => {
  expect((await refusalOf(trip)).fields).toEqual({[field]: expect.stringContaining(cause)});
});

test("another student's car can't be used", async () => {
  const {carId} = await world.driver();
  expect((await refusalOf({carId})).fields).toHaveProperty('carId');
});

test('at 6:30 pm in Los Angeles, a trip for 11 pm that night publishes', async () => {
  await world.setClock('2027-02-01T18:30:00-08:00');
  const trip = await world.postTrip(await world.driver(), {
    from: 'Los Angeles',
    to: 'San Diego',
    departAt: '2027-02-01T23:00:00-08:00',
  });
  expect(trip.departAt).toBe('2027-02-02T07:00:00.000Z');
});

test('a trip has its car, seats and note as given, and only its driver sees the car id', async () => {
  const driver = await world.driver({layout: 7});
  const pickupNote = "<b>hi</b> '; -- =1+1";
  const posted = await world.postTrip(driver, {
    hoursAhead: 1,
    blockedSeats: [1, 3, 3, 7],
    pickupNote,
  });
  const {body} = await (await world.student()).get<Trip>(`/trips/${posted.id}`);
  expect(body).toMatchObject({pickupNote, seatsFree: 4, car: {model: 'Honda Civic', layout: 7}});
  expect(body.seats.filter(({state}) => state === 'blocked').map(({seatNo}) => seatNo)).toEqual([
    1, 3, 7,
  ]);
  expect([posted.carId, body.carId]).toEqual([driver.carId, undefined]);
});

test('stops can be removed or turned off, but the two ends stay', async () => {
  const driver = await world.driver();
  const {originId, destId} = world.tripBody(driver.carId);
  const idsOf = ({stops}: Pick<Directions, 'stops'>) => stops.map(({place}) => place.id);
  const offered = idsOf(
    await world.succeeded(driver.get<Directions>(`/directions?origin=${originId}&dest=${destId}`)),
  );

  expect(idsOf(await world.postTrip(driver))).toEqual(offered);
  expect(idsOf(await world.postTrip(driver, {stopsOnTheWay: false, hoursAhead: 80}))).toEqual([
    originId,
    destId,
  ]);
  const fewer = await world.postTrip(driver, {
    skippedStopIds: [originId, offered[1]!, destId],
    hoursAhead: 90,
  });
  expect(idsOf(fewer)).toEqual(offered.toSpliced(1, 1));
});

test("an idempotency key gives the same trip, even once it is too late to post, and is each student's own", async () => {
  const [driver, other] = [await world.driver(), await world.driver()];
  const headers = {'idempotency-key': 'publish-1'};
  const body = world.tripBody(driver.carId, {hoursAhead: 1.5});
  const first = await driver.post<Trip>('/trips', body, headers);
  await world.advance(HOUR);
  expect(await driver.post('/trips', body, headers)).toMatchObject({
    status: 201,
    body: {id: first.body.id},
  });
  expect(
    (await other.post<Trip>('/trips', world.tripBody(other.carId), headers)).body.driver.id,
  ).toBe(other.id);
});

test('adding the same car twice keeps one, and a bad car names its fields', async () => {
  const student = await world.student();
  const car = {model: ' Subaru  Outback ', color: 'Green', layout: 5};
  const {body} = await student.post<Car>('/cars', car);
  await student.post('/cars', car);
  expect((await student.get('/cars')).body).toEqual({
    cars: [{...car, id: body.id, model: 'Subaru Outback'}],
  });
  const bad = await student.post<ErrorBody>('/cars', {model: ' ', color: 'Green', layout: 6});
  expect(Object.keys(bad.body.error.fields ?? {})).toEqual(['model', 'layout']);
});

test('posted trips page in order, and pass from upcoming to past when code entry closes', async () => {
  const driver = await world.driver();
  const posted: string[] = [];
  for (let hoursAhead = 2; hoursAhead < 24; hoursAhead++) {
    posted.push((await world.postTrip(driver, {hoursAhead, to: 'Cortland, NY'})).id);
  }
  const list = (query: string) => world.succeeded(driver.get<PostedTrips>(`/me/trips?${query}`));
  const first = await list('when=upcoming');
  const second = await list(`when=upcoming&cursor=${first.nextCursor}`);
  expect([...first.trips, ...second.trips].map(({id}) => id)).toEqual(posted);
  expect(second.nextCursor).toBeNull();

  await world.advance(15 * HOUR);
  expect((await list('when=past')).trips.map(({id}) => id)).toEqual([posted[1], posted[0]]);
  expect((await list('')).trips[0]).toMatchObject({id: posted[2], status: 'departed'});
});
