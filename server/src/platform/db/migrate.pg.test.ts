import {sql} from 'kysely';
import {pino} from 'pino';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {startPostgres} from '../../../test/postgres';
import {loadGeography} from '../../geo/geography';
import {addStarterSchools} from '../../features/members/schools/add-starter-schools';
import {starterSchools} from '../../features/members/schools/starter-schools';
import {migrate} from './migrate';
import {migrations} from './migrations';
import {openPostgres} from './postgres';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.remove());

/** Pools of their own on one empty database, as separate processes have. */
async function sixStarters() {
  const url = await postgres.createDatabase();
  const databases = Array.from({length: 6}, () => openPostgres(url, pino({level: 'silent'})));
  onTestFinished(async () => void (await Promise.all(databases.map(({close}) => close()))));
  return databases;
}

test('starting at once on an empty database applies each migration once', async () => {
  const dbs = await sixStarters();
  await Promise.all(dbs.map(db => migrate(db)));
  const {rows} = await sql`select name from kysely_migration order by name`.execute(dbs[0]);
  expect(rows.map(({name}) => name)).toEqual(Object.keys(migrations).sort());
});

test('starting at once adds the starter schools once, and every process knows them', async () => {
  const dbs = await sixStarters();
  await migrate(dbs[0]);
  const geography = loadGeography();
  const known = [];
  const setCampuses = campuses => known.push(campuses.length);
  await Promise.all(dbs.map(db => sql`select 1`.execute(db)));
  await Promise.all(dbs.map(db => addStarterSchools({db, geography: {...geography, setCampuses}})));
  expect(await dbs[0].selectFrom('schools').select('id').execute()).toHaveLength(
    starterSchools.length,
  );
  expect(known).toEqual(dbs.map(() => starterSchools.length));
});
