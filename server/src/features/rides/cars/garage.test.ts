import type {ErrorBody, Trip} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();

test('a removed car stays on its trips, and takes no new ones', async () => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver);
  expect((await driver.delete(`/cars/${driver.carId}`)).status).toBe(200);

  expect((await driver.get('/cars')).body).toEqual({cars: []});
  expect((await driver.get<Trip>(`/trips/${trip.id}`)).body.car).toEqual(trip.car);
  expect(await world.book(await world.student(), trip)).toMatchObject({status: 'held'});
  const refused = await driver.post<ErrorBody>('/trips', world.tripBody(driver.carId));
  expect(refused.status).toBe(422);
  expect(JSON.stringify(refused.body)).toContain('Choose one of your cars');
});

test('only its owner can remove a car', async () => {
  const [owner, other] = [await world.driver(), await world.driver()];
  expect((await other.delete(`/cars/${owner.carId}`)).status).toBe(404);
  expect((await owner.get('/cars')).body).toMatchObject({cars: [{id: owner.carId}]});
});
