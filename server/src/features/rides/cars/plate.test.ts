import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();

test('a plate reaches its owner, and a rider for as long as she holds a seat', async () => {
  const [driver, rider] = [await world.driver({plate: ' abc  1234 '}), await world.student()];
  const trip = await world.postTrip(driver);
  const plateFor = async who => (await who.get(`/trips/${trip.id}`)).body.car.plate;
  expect([await plateFor(driver), await plateFor(rider)]).toEqual(['ABC 1234', undefined]);

  const booking = await world.book(rider, trip, {cardToken: 'tok_timeout'});
  expect([booking.trip.car.plate, await plateFor(rider)]).toEqual([undefined, undefined]);
  await world.advance(1000);
  expect(await plateFor(rider)).toBe('ABC 1234');
  const [{text}] = await world.mailTo(rider.email);
  expect(text).toMatch(/^Check your driver.*\nDana Driver\nBlue Honda Civic\nPlate ABC 1234\n/);

  await rider.post(`/bookings/${booking.id}/cancel`);
  for (const path of [
    `/trips/${trip.id}`,
    `/bookings/${booking.id}`,
    '/me/bookings?when=past',
    '/notices',
  ]) {
    expect(JSON.stringify((await rider.get(path)).body)).not.toContain('ABC 1234');
  }
});

test("a rider who books again has the plate on each of her bookings' copies of the trip", async () => {
  const [driver, rider] = [await world.driver({plate: 'ABC 1234'}), await world.student()];
  const trip = await world.postTrip(driver);
  const first = await world.book(rider, trip);
  await rider.post(`/bookings/${first.id}/cancel`);
  const second = await world.book(rider, trip);

  const {bookings} = (await rider.get('/me/bookings?when=past')).body;
  expect(second.trip.car.plate).toBe('ABC 1234');
  expect(bookings).toMatchObject([{id: first.id, trip: second.trip}]);
});

test('a blank plate is no plate', async () => {
  const driver = await world.driver();
  const {body} = await driver.post('/cars', {
    model: 'Honda Civic',
    color: 'Blue',
    layout: 5,
    plate: ' ',
  });
  expect(body).toEqual({id: driver.carId, model: 'Honda Civic', color: 'Blue', layout: 5});
});
