import {addDays} from '@carpool/core';
import {sql} from 'kysely';
import pg from 'pg';
import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';
import {copyTrip, searchAs, searchUrl} from '../../../../test/searching';
import {useWorld} from '../../../../test/use-world';
import {createWorld} from '../../../../test/world';
import {readPosition} from '../../../platform/db/history';
import {MAX_CHANGES, readChanges} from './queries';

const world = useWorld({postgres: true});
let date = '2027-02-01';
let rider, trip, db;

beforeEach(async () => {
  db = world.services.db;
  date = addDays(date, 1);
  rider = await world.student();
  trip = await world.postTrip(await world.driver(), {departAt: `${date}T15:00:00Z`});
});

const search = (who = rider) => searchAs(world, who, 'Ithaca, NY', 'New York City', {date});
const prices = async who => (await search(who)).trips.map(({priceCents}) => priceCents).sort();
const reprice = (on, id, priceCents) =>
  on.updateTable('trips').set({priceCents}).where('id', '=', id).execute();

it("starts with the stored trips and sees another server's changes at once", async () => {
  const other = await createWorld({databaseUrl: world.databaseUrl});
  try {
    const there = other.clientFor(rider.token);
    expect(await prices(there)).toEqual([4000]);
    await reprice(db, trip.id, 2000);
    const options = {from: 'Cornell', departAt: trip.departAt, priceCents: 3000};
    await world.postTrip(await world.driver(), options);
    expect(await prices(there)).toEqual([2000, 3000]);
  } finally {
    await other.close();
  }
});

it('takes in a transaction that commits after a later one, and none that rolls back', async () => {
  const [second, third] = await copyTrip(db, trip.id, [{}, {}]);
  const [slow, abandoned] = [
    await db.startTransaction().execute(),
    await db.startTransaction().execute(),
  ];
  await reprice(slow, trip.id, 1500);
  await reprice(abandoned, third, 1600);
  await reprice(db, second, 2000);
  expect(await prices()).toEqual([2000, 4000, 4000]);
  await slow.commit().execute();
  await abandoned.rollback().execute();
  expect(await prices()).toEqual([1500, 2000, 4000]);
});

it('shows each writer its own change while other searches are under way', async () => {
  const ids = await copyTrip(db, trip.id, Array(6).fill({}));
  await Promise.all(
    ids.map(async id => {
      for (let priceCents = 2000; priceCents < 2025; priceCents++) {
        await reprice(db, id, priceCents);
        const {trips} = await search();
        expect(trips).toHaveLength(7);
        expect(trips.find(match => match.id === id).priceCents).toBe(priceCents);
      }
    }),
  );
});

it('loses no change when catching up fails part-way', async () => {
  await search();
  await copyTrip(db, trip.id, [{driverId: (await world.student()).id, priceCents: 2000}]);
  vi.spyOn(world.services.log, 'error').mockImplementation(() => undefined);
  await sql`alter table schools rename to schools_away`.execute(db);
  const failed = await rider.get(searchUrl({origin: trip.origin.id, dest: trip.dest.id, date}));
  await sql`alter table schools_away rename to schools`.execute(db);
  expect(failed.status).toBe(500);
  expect(await prices()).toEqual([2000, 4000]);
});

it('catches up after its connections drop, without reading every trip again', async () => {
  await search();
  vi.spyOn(world.services.log, 'warn').mockImplementation(() => undefined);
  const prepared = vi.spyOn(db, 'prepared');
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
  await expect.poll(async () => (await rider.get('/me')).status).toBe(200);
  await reprice(db, trip.id, 2000);
  expect(await prices()).toEqual([2000]);
  const statements = prepared.mock.calls.map(([{name}]) => name);
  expect(statements).toContain('search-changes');
  expect(statements).not.toContain('search-open-trips');
});

it('reads everything afresh after more changes than one catch-up takes', async () => {
  await search();
  await sql`
    insert into trips
    select copy.* from trips, generate_series(1, ${MAX_CHANGES + 10}) n,
      json_populate_record(trips, json_build_object('id', md5(n::text))) copy
    where trips.id = ${trip.id}`.execute(db);
  expect((await search()).days[3].count).toBe(MAX_CHANGES + 11);
});

it.each([
  ['one transaction', 1],
  ['many', 500],
])('plans its query once and scans no log, after many changes in %s', async (_, transactions) => {
  const client = new pg.Client(world.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const prepared = async (statement, values) => (await client.query({...statement, values})).rows;
  await client.query(`truncate trip_changes;
    insert into trip_changes select gen_random_uuid(), 0, now(), (3 + n % ${transactions})::text::xid8
    from generate_series(1, 20000) n;
    analyze`);
  const {snapshot} = await readPosition({prepared});
  for (let call = 0; call < 20; call++) await readChanges({db: {prepared}}, snapshot, [rider.id]);

  const plans = await prepared({
    text: 'select name, custom_plans::int from pg_prepared_statements',
  });
  // PostgreSQL always plans a statement's first five calls one by one.
  expect(plans).toContainEqual({name: 'search-changes', custom_plans: 5});
  const plan = await prepared({text: `explain execute "search-changes"('${snapshot}', '{}')`});
  expect(JSON.stringify(plan)).not.toContain('Seq Scan on trip_changes');
});
