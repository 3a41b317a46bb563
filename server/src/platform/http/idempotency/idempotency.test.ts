import {DAY, MINUTE, type Outcome} from '@carpool/core';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {CALLS} from '../../../../test/privacy/calls';
import {setScene, VIEWERS} from '../../../../test/privacy/scene';
import {useWorld} from '../../../../test/use-world';
import {recordOf} from './records';

const world = useWorld();
const CAR = {model: 'Mazda 3', color: 'Red', layout: 5};
const keyed = key => ({'idempotency-key': key});
const lookUp = async (token, key) =>
  (await world.clientFor(token).post<Outcome>('/outcomes', {key})).body;

/** Gives a function that digests every table but those that count, remember and schedule work. */
async function storedData() {
  const {db} = world.services;
  const {rows} = await sql<{name: string}>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not in ('idempotent_requests', 'quota_counts', 'deadlines')`.execute(
    db,
  );
  const digests = rows.map(
    ({name}) =>
      sql`(select sum(hashtext(t::text))::text from ${sql.table(name)} t) as ${sql.id(name)}`,
  );
  return async () => (await sql`select ${sql.join(digests)}`.execute(db)).rows[0];
}

// The privacy test fails if a route is missing from CALLS, so a new route can't be missed here.
test('every changing route is stopped by an earlier look-up, runs once, and tells its outcome', async () => {
  const scene = await setScene(world);
  const stored = await storedData();
  const changing = Object.entries(CALLS).filter(([route]) => !/^GET|outcomes$/.test(route));

  for (const [route, callsOf] of changing) {
    const [method, path] = route.split(' ');
    const states: string[] = [];
    for (const viewer of VIEWERS.map(name => scene.people[name])) {
      for (const {id = '', query, body, token = viewer.token} of await callsOf(scene, viewer)) {
        const send = key =>
          world.app.inject({
            method,
            url: path.replace(/\{\w+\}/, id),
            query,
            payload: body,
            headers: {authorization: `Bearer ${token}`, ...keyed(key)},
          });
        const [late, key] = [randomUUID(), randomUUID()];
        // The route's other calls only set the scene for later routes.
        if (states.includes('done')) {
          await send(key);
          continue;
        }
        expect(await lookUp(token, late), route).toEqual({state: 'not_received'});
        const before = await stored();
        expect((await send(late)).statusCode, route).toBeGreaterThanOrEqual(400);
        expect(await stored(), route).toEqual(before);

        const first = await send(key);
        const after = await stored();
        const {state, status} = await lookUp(token, key);
        states.push(state);
        if (first.statusCode < 400)
          expect([state, status], route).toEqual(['done', first.statusCode]);
        else expect(['refused', 'not_received'], route).toContain(state);

        const second = await send(key);
        expect(await stored(), route).toEqual(after);
        // Signing out and deleting an account end the session that a repeat would need.
        if (second.statusCode !== 401) expect(second.body, route).toBe(first.body);
      }
    }
    expect(states, route).toContain('done');
  }
}, 120_000);

test('a look-up gives the refusal, and nothing to another token', async () => {
  const [ann, bo] = [await world.student(), await world.student()];
  const refused = await ann.post('/reports', {userId: randomUUID(), reason: 'no_show'}, keyed('k'));
  expect(await lookUp(ann.token, 'k')).toEqual({state: 'refused', status: 404, ...refused.body});
  expect(await lookUp(bo.token, 'k')).toEqual({state: 'not_received'});
});

test('a key is refused for another request, and its stored answer is unreadable', async () => {
  const ann = await world.student();
  await world.succeeded(ann.post('/cars', CAR, keyed('k')));
  const other = await ann.post('/cars', {...CAR, color: 'Blue'}, keyed('k'));
  expect(other.body).toMatchObject({error: {code: 'key_reused'}});

  const {db, secrets} = world.services;
  const rows = await db
    .selectFrom('idempotentRequests')
    .selectAll()
    .where('status', '=', 201)
    .execute();
  expect(JSON.stringify(rows)).not.toContain('Mazda');
  expect(() => secrets.unseal(rows.at(-1).sealedAnswer)).toThrow('authenticate');
});

test('a request whose server stopped is running, then unknown, and is never run again', async () => {
  const ann = await world.student();
  await recordOf(world.services, ann.token, 'k').claim('a request', false);
  const repeat = async () => (await ann.post('/cars', CAR, keyed('k'))).body.error.code;
  expect([await lookUp(ann.token, 'k'), await repeat()]).toEqual([
    {state: 'running'},
    'still_running',
  ]);
  await world.advance(MINUTE);
  expect([await lookUp(ann.token, 'k'), await repeat()]).toEqual([
    {state: 'unknown'},
    'outcome_unknown',
  ]);

  await world.advance(8 * DAY);
  expect(await world.services.db.selectFrom('idempotentRequests').selectAll().execute()).toEqual(
    [],
  );
});
