import {expect, test} from 'vitest';
import {UNBUILT_WEB_ROOT} from '../pages';
import {useWorld} from '../use-world';
import {setScene} from './scene';
import {gatherSecrets, leaksIn} from './secrets';

const world = useWorld({webRoot: UNBUILT_WEB_ROOT});

test('a visitor and a chat app learn nothing about a person, the pickup note or the car', async () => {
  const scene = await setScene(world);
  const {people, trip, booking, sharedPaths} = scene;
  const pickupNote = 'Outside my flat on Eddy Street';
  await world.succeeded(people.driver.patch(`/trips/${trip.id}`, {pickupNote}));
  const secrets = await gatherSecrets(scene);
  const personal = [
    ...Object.values(people).flatMap(({id, name}) => [id, ...name.split(' ')]),
    ...[pickupNote, trip.car.model, trip.car.color, trip.driver.school, booking.id],
  ];

  for (const path of sharedPaths) {
    for (const request of [{url: '/preview', query: {path}}, {url: `/app/${path}`}]) {
      const {body, headers} = await world.app.inject(request);
      const text = JSON.stringify(headers) + body;
      expect(text).toContain('Ithaca');
      expect(leaksIn(text, secrets, 'nobody')).toEqual([]);
      expect(personal.filter(fact => new RegExp(`\\b${fact}\\b`).test(text))).toEqual([]);
    }
  }
  for (const path of [`bookings/${booking.id}`, `people/${people.rider.id}`, `drive/${trip.id}`]) {
    expect((await world.app.inject({url: '/preview', query: {path}})).statusCode).toBe(404);
    expect((await world.app.inject({url: `/app/${path}`})).body).not.toContain('og:');
  }
});
