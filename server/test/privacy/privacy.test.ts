import type {InjectOptions} from 'fastify';
import {expect, test} from 'vitest';
import {useWorld} from '../use-world';
import {CALLS} from './calls';
import {setScene, VIEWERS} from './scene';
import {gatherSecrets, leaksIn} from './secrets';

const world = useWorld();

test('every route in the OpenAPI document is walked', async () => {
  const {body} = await world.guest.get<{paths: Record<string, object>}>('/openapi.json');
  const routes = Object.entries(body.paths)
    // The stand-in's controls don't exist in production.
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(verb => `${verb.toUpperCase()} ${path}`),
    );
  expect(Object.keys(CALLS).sort()).toEqual(routes.sort());
});

test('nothing private reaches a stranger, a fellow rider or the driver', async () => {
  const scene = await setScene(world);
  const {rider} = scene.people;
  const faults: string[] = [];
  const ownSecretsSeen = new Set<string>();

  for (const [route, callsOf] of Object.entries(CALLS)) {
    const [method, path = ''] = route.split(' ') as [InjectOptions['method'], string];
    const statuses: number[] = [];
    for (const name of VIEWERS) {
      const viewer = scene.people[name];
      const before = await gatherSecrets(scene);
      const replies = [];
      for (const {id = '', query, body, token = viewer.token} of await callsOf(scene, viewer)) {
        const url = path.replace(/\{\w+\}/, id);
        const headers = {authorization: `Bearer ${token}`};
        replies.push(await world.app.inject({method, url, query, headers, payload: body}));
      }
      const secrets = [...before, ...(await gatherSecrets(scene))];

      for (const reply of replies) {
        const text = JSON.stringify(reply.headers) + reply.body;
        // Verifying an address signs in as the new account, whose own details these are.
        const readerId = route === 'POST /auth/verify' ? reply.json().user.id : viewer.id;
        const leaks = leaksIn(text, secrets, readerId);
        // Away from profiles, others learn a rider's first name, year and school, and no more.
        if (name !== 'driver' && !/ \/(users|blocks)/.test(route)) {
          if (text.includes(rider.id) || text.includes(rider.name)) leaks.push('who the rider is');
        }
        faults.push(...leaks.map(what => `${route} gave the ${name} ${what}`));
        for (const what of leaksIn(text, secrets, 'nobody')) ownSecretsSeen.add(what);
        statuses.push(reply.statusCode);
      }
    }
    // A route that refused every call would pass without having shown anything.
    if (Math.min(...statuses) >= 300 || Math.max(...statuses) >= 500) {
      faults.push(`${route} answered ${statuses.join()}`);
    }
  }

  const secrets = await gatherSecrets(scene);
  for (const [name, {id, email}] of Object.entries(scene.people)) {
    const mail = JSON.stringify(await world.mailTo(email));
    faults.push(...leaksIn(mail, secrets, id).map(what => `mail gave the ${name} ${what}`));
  }
  expect(faults).toEqual([]);
  expect([...ownSecretsSeen].sort()).toEqual(['dob', 'email', 'pickupCode', 'plate']);
});
