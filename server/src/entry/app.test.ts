import {expect, test} from 'vitest';
import {useWorld} from '../../test/use-world';

const world = useWorld();

test('health needs no session, and everything else does', async () => {
  expect((await world.guest.get('/health')).status).toBe(200);
  expect(await world.guest.get('/places?q=ithaca')).toMatchObject({
    status: 401,
    body: {error: {code: 'unauthenticated'}},
  });
});

test('bad fields get a 422 that names them', async () => {
  const student = await world.student();
  const {status, body} = await student.get('/places?lat=200&lng=0');
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual(['lat']);
});

test('an unknown path gets the usual error shape', async () => {
  expect(await world.guest.get('/nowhere')).toMatchObject({
    status: 404,
    body: {error: {code: 'not_found'}},
  });
});

test('the OpenAPI document describes the routes', async () => {
  const {body} = await world.guest.get('/openapi.json');
  expect(body.paths['/places'].get.responses['200']).toBeDefined();
});

test('an injected fault fails only the next calls', async () => {
  const student = await world.student();
  await world.guest.post('/dev/faults', {route: 'GET /places', respond: 409, times: 1});
  expect((await student.get('/places?q=ithaca')).status).toBe(409);
  expect((await student.get('/places?q=ithaca')).body.places[0].name).toBe('Ithaca');
});

test('an empty body under a JSON content type counts as no fields', async () => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver);
  const json = {'content-type': 'application/json'};
  const {body} = await driver.post(`/trips/${trip.id}/cancel`, undefined, json);
  expect(body.status).toBe('cancelled');
});

test('an instant may leave out its seconds', async () => {
  const trip = await world.postTrip(await world.driver(), {departAt: '2027-02-11T10:00-05:00'});
  expect(trip.departAt).toBe('2027-02-11T15:00:00.000Z');
});
