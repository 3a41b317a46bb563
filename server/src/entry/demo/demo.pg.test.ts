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

test('the demo runs on PostgreSQL, and posts more rides as days pass', async () => {
  const databaseUrl = await postgres.createDatabase();
  const db = openPostgres(databaseUrl, pino({level: 'silent'}));
  onTestFinished(db.close);
  const trips = () => db.selectFrom('trips').select('id').execute();
  const intervals = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => intervals.mockRestore());

  const demo = await startDemo({dataFolder, databaseUrl, port: 0});
  const atStart = await trips();
  vi.setSystemTime(Date.now() + DAY);
  onTestFinished(() => void vi.useRealTimers());
  for (const [tick, period] of intervals.mock.calls) if (period === HOUR) tick();
  await demo.close();

  expect((await trips()).length).toBeGreaterThan(atStart.length);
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
