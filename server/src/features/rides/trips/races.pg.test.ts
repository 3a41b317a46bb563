import type {Booking, ErrorBody, PostedTrips, Trip} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld({postgres: true});
const ROUNDS = Array.from({length: 15}, (_, round) => round);

test('simultaneous taps on Publish make one trip', async () => {
  const driver = await world.driver();
  const body = world.tripBody(driver.carId);
  const replies = await Promise.all(
    ROUNDS.map(() => driver.post<Trip>('/trips', body, {'idempotency-key': 'tap'})),
  );
  const {trips} = (await driver.get<PostedTrips>('/me/trips')).body;
  expect(trips).toHaveLength(1);
  for (const reply of replies) expect(reply).toMatchObject({status: 201, body: {id: trips[0]?.id}});
});

/** Odd rounds give the rider a head start, so that both sides win some. */
async function race(round: number, changes: object) {
  const [driver, rider] = [await world.driver(), await world.student()];
  const path = `/trips/${(await world.postTrip(driver, {blockedSeats: [4, 5]})).id}`;
  const book = () =>
    rider.post<Booking & ErrorBody>(`${path}/bookings`, {
      seat: 2,
      cardToken: 'tok_ok',
      fareCents: 4000,
    });
  const booking = round % 2 ? book() : driver.get(path).then(book);
  const [booked, changed] = await Promise.all([booking, driver.patch(path, changes)]);
  return {booked, changed, trip: (await driver.get<Trip>(path)).body};
}

test('racing a new price, a rider pays the fare they saw or is asked again', async () => {
  for (const round of ROUNDS) {
    const {booked, changed, trip} = await race(round, {priceCents: 6000});
    expect(changed.status).toBe(200);
    expect([
      [201, 4000, 1],
      [409, 'price_changed', 2],
    ]).toContainEqual([
      booked.status,
      booked.body.fareCents ?? booked.body.error.code,
      trip.seatsFree,
    ]);
  }
});

test('racing a booking, a seat ends up booked or blocked, and the count is right', async () => {
  for (const round of ROUNDS) {
    const {booked, changed, trip} = await race(round, {blockedSeats: [2, 4, 5]});
    expect([
      [true, 409, 'booked'],
      [false, 200, 'blocked'],
    ]).toContainEqual([booked.status === 201, changed.status, trip.seats[1]?.state]);
    expect(trip.seatsFree).toBe(1);
  }
});
