import {sql} from 'kysely';
import {pino} from 'pino';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {openPostgres} from '../../src/platform/db/postgres';
import {migrate} from '../../src/platform/db/migrate';
import {isOutage} from '../../src/platform/db/outage';
import {bookedPair, openChat} from '../chat-client';
import {startPostgres} from '../postgres';
import {searchUrl} from '../searching';
import {startStallingProxy} from '../stalling-proxy';
import {createWorld} from '../world';

const LIMITS = {lock: 1500, statement: 2000, reply: 2500, heartbeat: 100};
const log = pino({level: 'silent'});
let postgres, databaseUrl, direct, proxy, world, rider, trip, url;

beforeAll(async () => {
  postgres = await startPostgres();
  databaseUrl = await postgres.createDatabase();
  direct = openPostgres(databaseUrl, log);
  await migrate(direct);
  proxy = await startStallingProxy(databaseUrl);
  world = await createWorld({db: openPostgres(proxy.url, log, LIMITS), databaseUrl});
  world.services.log.level = 'silent';
  url = await world.listen();
  rider = await world.student();
  trip = await world.postTrip(await world.driver());
});
afterAll(async () => {
  await Promise.all([world?.close(), direct?.close()]);
  proxy?.close();
  postgres?.remove();
});

const search = async () =>
  (await rider.get(searchUrl({origin: trip.origin.id, dest: trip.dest.id, date: '2027-02-04'})))
    .status;

test('a connection that stalls under a search costs one 503', async () => {
  expect(await search()).toBe(200);
  proxy.stallNext(rider.id);
  expect([await search(), await search()]).toEqual([503, 200]);
});

test('a connection that stalls in a transaction costs one 503, and is not used again', async () => {
  const addCar = async model =>
    (await rider.post('/cars', {model, color: 'Red', layout: 5})).status;
  const {id: strangerId} = await world.student();
  proxy.stallNext(strangerId);
  const stalled = world.services.db
    .transaction()
    .execute(trx => trx.selectFrom('users').select('id').where('id', '=', strangerId).execute());
  await expect(stalled).rejects.toSatisfy(isOutage);
  expect(await Promise.all(['Kia Soul', 'Kia Rio'].map(addCar))).toEqual([201, 201]);
});

test('a slow statement is cancelled, as an outage', async () => {
  // On a busy machine, a short wait for the reply could end before the database's own limit.
  const db = openPostgres(databaseUrl, log, {...LIMITS, statement: 1000, reply: 30_000});
  onTestFinished(() => db.close());
  const error = await sql`select pg_sleep(60)`.execute(db).catch(error => error);
  expect([error.code, isOutage(error)]).toEqual(['57014', true]);
});

test("only a locked trip's own bookings wait for it", async () => {
  const [locked, other] = [await world.postTrip(await world.driver()), trip];
  const riders = await Promise.all(Array.from({length: 13}, () => world.student()));
  const book = (by, {id}) => by.post(`/trips/${id}/bookings`, {seat: 2, cardToken: 'tok_ok'});
  const holder = await direct.startTransaction().execute();
  await holder.selectFrom('trips').where('id', '=', locked.id).forUpdate().execute();
  const queued = vi.spyOn(world.services.db, 'queued');
  const waiting = Promise.all(riders.slice(1).map(each => book(each, locked)));
  await vi.waitFor(() => expect(queued.mock.calls.length).toBeGreaterThanOrEqual(12), 20_000);

  const others = [rider.get('/me'), rider.get('/health'), book(riders[0], other)];
  expect([await search(), ...(await Promise.all(others)).map(({status}) => status)]).toEqual([
    200, 200, 200, 201,
  ]);
  const {rows} = await sql`select from pg_stat_activity where wait_event_type = 'Lock'`.execute(
    direct,
  );
  expect(rows.length).toBeLessThanOrEqual(1);
  expect((await waiting).map(({status}) => status)).toEqual(Array(12).fill(503));
  await holder.rollback().execute();
  expect((await book(riders[1], locked)).status).toBe(201);
});

test('a full disk gives 503', async () => {
  await sql`
    create function fill_disk() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger fill_disk before insert on cars execute function fill_disk()`.execute(direct);
  onTestFinished(() => sql`drop function fill_disk cascade`.execute(direct));
  expect(await rider.post('/cars', {model: 'Kia Niro', color: 'Red', layout: 5})).toMatchObject({
    status: 503,
    body: {error: {code: 'unavailable'}},
  });
});

test('a LISTEN connection that goes silent is replaced, and what it missed is caught up', async () => {
  const pair = await bookedPair(world);
  const chats = await Promise.all(
    [pair.rider, pair.driver].map(who => openChat(url, pair.id, who)),
  );
  onTestFinished(() => chats.forEach(({socket}) => socket.terminate()));
  proxy.stallPast('listen ');
  await chats[0].send('Still there?');
  const school = await direct
    .insertInto('schools')
    .values({
      name: 'Hill College',
      state: 'NY',
      lat: 42.4,
      lng: -76.5,
      timeZone: 'America/New_York',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const campus = () => world.services.geography.place(`campus:${school.id}`);
  expect(campus()).toBeUndefined();
  await vi.waitFor(() => {
    expect(chats[1].bodies()).toContain('Still there?');
    expect(campus()).toBeDefined();
  }, 30_000);
});
