import {DAY, HOUR} from '@carpool/core';
import {sql} from 'kysely';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pino} from 'pino';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {checkMoney} from '../../../test/money-invariants';
import {startPostgres} from '../../../test/postgres';
import {createWorld} from '../../../test/world';
import {migrate} from '../../platform/db/migrate';
import {openPostgres} from '../../platform/db/postgres';
import {startDemo} from './start-demo';

const dataFolder = mkdtempSync(join(tmpdir(), 'carpool-demo-'));
let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => {
  postgres?.remove();
  rmSync(dataFolder, {recursive: true});
});

test('on PostgreSQL, the demo seeds after a start that died, and posts rides as days pass', async () => {
  const databaseUrl = await postgres.createDatabase();
  const db = openPostgres(databaseUrl, pino({level: 'silent'}));
  onTestFinished(db.close);
  const trips = () => db.selectFrom('trips').select('id').execute();
  await migrate(db);
  await sql`
    create function die() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger die after insert on ratings execute function die()`.execute(db);
  await expect(startDemo({dataFolder, databaseUrl, port: 0})).rejects.toThrow(/connection/i);
  expect(await trips()).toEqual([]);
  await sql`drop function die cascade`.execute(db);

  const intervals = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => intervals.mockRestore());

  const demo = await startDemo({dataFolder, databaseUrl, port: 0});
  const atStart = await trips();
  vi.setSystemTime(Date.now() + DAY);
  onTestFinished(() => void vi.useRealTimers());
  for (const [tick, period] of intervals.mock.calls) if (period === HOUR) tick();
  await demo.close();

  expect((await trips()).length).toBeGreaterThan(atStart.length);
  expect((await db.selectFrom('ratings').select('id').execute()).length).toBeGreaterThanOrEqual(30);
  await checkMoney(db);
  await expect(
    startDemo({dataFolder: join(dataFolder, 'other'), databaseUrl, port: 0}),
  ).rejects.toThrow('another secret');
});

test("the demo refuses a database that has an operator's schools, before it migrates", async () => {
  const databaseUrl = await postgres.createDatabase();
  const world = await createWorld({databaseUrl});
  onTestFinished(world.close);
  // Migrating would now fail, with another message.
  await sql`delete from kysely_migration`.execute(world.services.db);
  await expect(startDemo({dataFolder, databaseUrl, port: 0})).rejects.toThrow('real schools');
});
