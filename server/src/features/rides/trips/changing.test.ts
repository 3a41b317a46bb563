import {
  HOUR,
  shift,
  type Booking,
  type ErrorBody,
  type PostedTrips,
  type Trip,
  type TripChanges,
} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();

async function scene() {
  const [driver, rider] = [await world.driver(), await world.student({name: 'Maya Chen'})];
  const trip = await world.postTrip(driver);
  const path = `/trips/${trip.id}`;
  const change = (changes: TripChanges) => driver.patch<Trip & ErrorBody>(path, changes);
  return {driver, rider, trip, path, change};
}

test('repricing leaves bookings at their fare, and changes nothing else', async () => {
  const {rider, trip, change} = await scene();
  const booking = await world.book(rider, trip);
  expect((await change({priceCents: 2000})).body).toMatchObject({
    priceCents: 2000,
    goodPrice: true,
    seatsFree: 3,
    departAt: trip.departAt,
  });
  expect((await rider.get<Booking>(`/bookings/${booking.id}`)).body.fareCents).toBe(4000);
  expect((await world.book(await world.student(), trip, {seat: 3})).fareCents).toBe(2000);
});

test('blocking the last free seats fills the trip, and freeing one opens it', async () => {
  const {rider, trip, change} = await scene();
  expect((await change({blockedSeats: [2, 3, 4, 5]})).status).toBe(422);
  await world.book(rider, trip);
  expect((await change({blockedSeats: [3, 4, 5]})).body).toMatchObject({
    status: 'full',
    seatsFree: 0,
  });
  expect((await change({blockedSeats: [3]})).body).toMatchObject({status: 'open', seatsFree: 2});
});

test("a booked seat can't be blocked, and the refusal saves no part of the change", async () => {
  const {rider, trip, change} = await scene();
  await world.book(rider, trip);
  expect((await change({blockedSeats: [2], priceCents: 5000})).body.error.code).toBe('seat_taken');
  expect((await change({})).body).toMatchObject({priceCents: 4000, seatsFree: 3});
});

test('the time moves, with its deadlines, until someone has booked', async () => {
  const {driver, rider, trip, path, change} = await scene();
  const later = shift(new Date(trip.departAt), 24 * HOUR).toISOString();
  expect((await change({departAt: world.clock.now().toISOString()})).status).toBe(422);
  expect((await change({departAt: later})).body.stops[0]?.at).toBe(later);

  await world.book(rider, trip);
  expect((await change({departAt: trip.departAt})).body.error.code).toBe('time_fixed');
  expect((await change({departAt: later, pickupNote: 'North gate'})).body.pickupNote).toBe(
    'North gate',
  );

  await world.setClock(trip.departAt);
  expect((await driver.get<Trip>(path)).body.status).toBe('open');
  await world.setClock(later);
  expect((await driver.get<Trip>(path)).body.status).toBe('departed');
  expect((await change({priceCents: 2000})).body.error.code).toBe('trip_closed');
});

test('a free cancellation lets the time move again, and a late fee fixes it', async () => {
  const {rider, trip, change} = await scene();
  const bookAndCancel = async () =>
    world.succeeded(rider.post(`/bookings/${(await world.book(rider, trip)).id}/cancel`));
  const sooner = shift(world.clock.now(), 24 * HOUR).toISOString();

  await bookAndCancel();
  expect((await change({departAt: sooner})).status).toBe(200);
  expect(await bookAndCancel()).toMatchObject({driverShareCents: 1000});
  expect((await change({departAt: trip.departAt})).body.error.code).toBe('time_fixed');
});

test("a cancelled booking's times follow its trip", async () => {
  const {rider, trip, change} = await scene();
  const {id} = await world.book(rider, trip);
  await rider.post(`/bookings/${id}/cancel`);
  const departAt = shift(new Date(trip.departAt), 20 * 24 * HOUR).toISOString();
  const {stops} = (await change({departAt})).body;
  expect((await rider.get(`/bookings/${id}`)).body).toMatchObject({
    trip: {departAt},
    pickup: {at: departAt},
    dropoff: {at: stops.at(-1).at},
  });
});

test('only the driver changes a trip', async () => {
  const {rider, path} = await scene();
  expect((await rider.patch(path, {priceCents: 1500})).status).toBe(403);
});

test('a booked seat shows first name, year and school, and one awaiting payment shows nobody', async () => {
  const {driver, rider, trip, path} = await scene();
  const booking = await world.book(rider, trip);
  const paying = await world.book(await world.student(), trip, {seat: 3});
  await world.services.db
    .updateTable('bookings')
    .set({status: 'pending_payment'})
    .where('id', '=', paying.id)
    .execute();

  const {body} = await (await world.student()).get<Trip>(path);
  expect(body.seats.slice(1, 3)).toEqual([
    {
      seatNo: 2,
      state: 'booked',
      rider: {firstName: 'Maya', year: 'junior', school: 'Cornell University'},
    },
    {seatNo: 3, state: 'booked'},
  ]);
  expect(JSON.stringify(body)).not.toContain(rider.id);
  expect(body.myBookingId).toBeNull();
  expect((await rider.get<Trip>(path)).body.myBookingId).toBe(booking.id);
  expect((await driver.get<PostedTrips>('/me/trips')).body.trips[0]?.seatsBooked).toBe(1);
});

test('a block either way hides a trip, except from a rider who has booked it', async () => {
  const {driver, rider, trip, path} = await scene();
  const [blocked, blocker] = [await world.student(), await world.student()];
  await world.book(rider, trip);
  const createdAt = world.clock.now();
  await world.services.db
    .insertInto('blocks')
    .values([
      {blockerId: driver.id, blockedId: blocked.id, createdAt},
      {blockerId: blocker.id, blockedId: driver.id, createdAt},
      {blockerId: driver.id, blockedId: rider.id, createdAt},
    ])
    .execute();
  const replies = await Promise.all([blocked, blocker, rider, driver].map(each => each.get(path)));
  expect(replies.map(({status}) => status)).toEqual([404, 404, 200, 200]);
});
