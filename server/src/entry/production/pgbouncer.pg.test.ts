import {sql} from 'kysely';
import {pino} from 'pino';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {bookedPair, openChat} from '../../../test/chat-client';
import {startPgBouncer} from '../../../test/pgbouncer';
import {startPostgres} from '../../../test/postgres';
import {createWorld} from '../../../test/world';
import {openDatabase} from './open-services';

const log = pino({level: 'silent'});
let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.remove());

async function pooledUrl(mode) {
  const {url, stop} = await startPgBouncer(await postgres.createDatabase(), mode);
  onTestFinished(stop);
  return url;
}

test('session mode keeps the limits, books a seat and carries chat', async () => {
  const databaseUrl = await pooledUrl('session');
  const db = await openDatabase(databaseUrl, log);
  const world = await createWorld({db, databaseUrl});
  onTestFinished(world.close);
  expect((await sql`show lock_timeout`.execute(db)).rows).toEqual([{lockTimeout: '5s'}]);
  const [url, {id, rider, driver}] = [await world.listen(), await bookedPair(world)];
  const [hers, his] = await Promise.all([rider, driver].map(who => openChat(url, id, who)));
  await hers.send('Hello');
  await vi.waitFor(() => expect(his.bodies()).toEqual(['Hello']), 20_000);
});

test('transaction mode is refused, with the remedy', async () => {
  await expect(openDatabase(await pooledUrl('transaction'), log)).rejects.toThrow(
    'pool_mode = session',
  );
});
