import {SORTS} from '@carpool/core';
import {inspect} from 'node:util';
import {encodeCursor} from '../../src/platform/http/paging';
import {CALLS} from '../privacy/calls';
import {setScene} from '../privacy/scene';
import {TEST_START, type World} from '../world';
import type {Operation} from './odd-requests';
import {EDGES} from './odd-values';
import {faultIn} from './try-routes';

const ID = '7d444840-9dc0-11d1-b245-5ffdce74fad2';
const INSTANT = TEST_START.toISOString();

/** A position that each list accepts, with any query that it goes with. */
const LISTS: Record<string, {position: unknown; query?: Record<string, string>}[]> = {
  '/users/{id}/reviews': [{position: ID}],
  '/trips': SORTS.map(sort => ({position: [sort, 0, TEST_START.getTime(), ID], query: {sort}})),
  '/me/trips': [{position: [TEST_START.getTime(), ID]}],
  '/trips/{id}/bookings': [{position: [false, 2, ID]}],
  '/me/bookings': [{position: [INSTANT, ID]}],
  '/payouts': [{position: 1}],
  '/notices': [{position: 1}],
};

/** The position with one part at a time replaced: by each edge of its kind, and by other kinds. */
function spoiled(position: unknown): unknown[] {
  const otherKinds = [null, true, 1, '1', [], {}];
  if (Array.isArray(position)) {
    const parts = position.flatMap((part, at) => spoiled(part).map(odd => position.with(at, odd)));
    return [...parts, position.slice(0, -1), [...position, 1], ...otherKinds];
  }
  if (typeof position === 'number') return [...EDGES.numbers, ...otherKinds];
  return [...(position === INSTANT ? EDGES.instants : EDGES.texts), ...otherKinds];
}

/** Random cursors seldom get past decoding, so this sends each list cursors of its own shape. */
export async function tryCursors(world: World) {
  const scene = await setScene(world);
  const {driver} = scene.people;
  const {paths} = await world.succeeded(
    world.guest.get<{paths: Record<string, {get?: Operation}>}>('/openapi.json'),
  );
  const faults: string[] = [];
  const statuses: number[] = [];

  for (const [path, {get}] of Object.entries(paths)) {
    if (!get?.parameters?.some(({name}) => name === 'cursor')) continue;
    const [lists, calls] = [LISTS[path], await CALLS[`GET ${path}`]?.(scene, driver)];
    if (!lists || !calls) throw new Error(`${path} takes a cursor, so add it to LISTS`);
    for (const {position, query: own} of lists) {
      for (const {id = '', query} of calls) {
        for (const sent of [position, ...spoiled(position)]) {
          const reply = await world.app.inject({
            url: path.replace('{id}', id),
            query: {...query, ...own, cursor: encodeCursor(sent)},
            headers: {authorization: `Bearer ${driver.token}`},
          });
          const isRefusedInError = sent === position && reply.statusCode !== 200;
          const fault = isRefusedInError ? 'a refusal' : faultIn(reply);
          if (fault) faults.push(`GET ${path} gave ${fault} for ${inspect(sent)}`);
          statuses.push(reply.statusCode);
        }
      }
    }
  }
  return {faults, statuses};
}
