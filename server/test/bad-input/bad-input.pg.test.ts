import {expect, test} from 'vitest';
import {CALLS} from '../privacy/calls';
import {useWorld} from '../use-world';
import {tryCursors} from './try-cursors';
import {tryRoutes} from './try-routes';
import {trySocket} from './try-socket';

const world = useWorld({postgres: true});

test('no route answers bad input with a 500 or a misshapen error', {timeout: 240_000}, async () => {
  const {faults, statuses} = await tryRoutes(world, {seed: 1, calls: 12});
  expect(faults).toEqual([]);
  expect(Object.keys(statuses)).toEqual(Object.keys(CALLS));
  // Input that every schema refused would show nothing about the logic behind them.
  const reached = Object.values(statuses).filter(each => each.some(status => status < 300));
  expect(reached.length).toBeGreaterThan(Object.keys(CALLS).length * 0.75);
});

test('every list pages from or refuses a cursor of its own shape with any part spoiled', async () => {
  const {faults, statuses} = await tryCursors(world);
  expect(faults).toEqual([]);
  expect(new Set(statuses)).toEqual(new Set([200, 422]));
});

test('the chat socket answers every bad frame and handshake', async () => {
  const {faults, acks} = await trySocket(world, await world.listen(), {seed: 1, calls: 80});
  expect(faults).toEqual([]);
  expect(acks).toBeGreaterThan(0);
});
