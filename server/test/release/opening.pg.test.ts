import {dayIn, HOUR, shift, type Booking} from '@carpool/core';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {ownsSecret} from '../../src/entry/production/secret-check';
import {accountCalls} from '../accounts';
import {checkMoney} from '../money-invariants';
import {createWorld, type World} from '../world';
import {backUp} from './backup';
import {useRestoring} from './open-restored';
import {readReleases} from './releases';
import {digestOf, ledgerOf, playScene, SAMPLE_SECRET, type Facts} from './scene';

const {createDatabase, openRestored} = useRestoring();

async function expectNothingLost(world: World, facts: Facts) {
  const {upcoming, photo} = facts;
  const {token} = await world.succeeded(
    accountCalls(world).signIn(facts.rider.email, facts.password),
  );
  const read = (path: string) => world.succeeded(world.clientFor(token).get(path));

  expect(await ownsSecret(world.services)).toBe(true);
  for (const [id, status] of Object.entries(facts.statuses)) {
    expect(await read(`/bookings/${id}`)).toMatchObject({status});
  }
  expect(await read(`/bookings/${upcoming.id}`)).toMatchObject({pickupCode: upcoming.pickupCode});
  expect(await read(`/bookings/${upcoming.id}/messages`)).toMatchObject({
    messages: facts.messages.map(body => ({body})),
  });
  expect(digestOf((await world.app.inject({url: photo.url})).rawPayload)).toBe(photo.digest);

  const search = new URLSearchParams({
    origin: world.place('Ithaca, NY').id,
    dest: world.place('New York City').id,
    date: dayIn(new Date(upcoming.departAt), 'America/New_York'),
  });
  const {name, ratingAvg} = facts.driver;
  expect(await read(`/trips?${search}`)).toMatchObject({
    trips: [
      {id: upcoming.tripId, driver: {name, ratingAvg, driverRatingAvg: ratingAvg, driverRaters: 1}},
    ],
  });
  expect(await ledgerOf(world)).toEqual(facts.ledger);
  await checkMoney(world.services.db);
}

/** Old sessions, waiting mail, the pickup code, the sealed card and the deadlines all still work. */
async function expectToCarryOn(world: World, facts: Facts) {
  const {upcoming, unboarded} = facts;
  const accounts = accountCalls(world);
  const [rider, driver] = [facts.rider, facts.driver].map(({token}) => world.clientFor(token));
  const statusOf = async ({id}: {id: string}) =>
    (await rider.get<Booking>(`/bookings/${id}`)).body.status;

  await world.succeeded(
    accounts.verify(await accounts.mailedToken(facts.newcomer), facts.password),
  );
  await world.setClock(upcoming.departAt);
  await world.succeeded(driver.post(`/bookings/${upcoming.id}/code`, {code: upcoming.pickupCode}));
  await world.setClock(shift(new Date(unboarded.departAt), -71 * HOUR));
  expect([await statusOf(upcoming), await statusOf(unboarded)]).toEqual(['completed', 'held']);
  await world.setClock(shift(new Date(unboarded.departAt), -24 * HOUR));
  expect((await world.mailTo(facts.rider.email))[0]?.subject).toMatch(/^Reminder: your ride/);
  await world.setClock(shift(new Date(unboarded.departAt), 13 * HOUR));
  expect(await statusOf(unboarded)).toBe('no_show');
  expect((await ledgerOf(world)).driver_bank).toBe(facts.ledger.driver_bank + 3600);
  await checkMoney(world.services.db, {settled: true});
}

test('a backup of a running server restores whole into a new database', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'carpool-backup-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const dump = join(folder, 'carpool.dump');
  const databaseUrl = await createDatabase();
  const original = await createWorld({databaseUrl, secret: SAMPLE_SECRET});
  onTestFinished(original.close);
  await original.listen();
  const facts = await playScene(original);
  backUp(databaseUrl, dump);

  const restored = await openRestored(dump, facts);
  await expectNothingLost(restored, facts);
  await expectToCarryOn(restored, facts);
});

test.each(readReleases())('the database of release $version opens whole', async ({dump, facts}) => {
  const world = await openRestored(dump, facts);
  await expectNothingLost(world, facts);
  await expectToCarryOn(world, facts);
});

test("1.0.0's bookings follow a trip that had moved, and keep who ended them", async () => {
  const {dump, facts} = readReleases().find(({version}) => version === '1.0.0')!;
  const [id] = Object.entries(facts.statuses).find(([, status]) => status === 'cancelled_rider')!;
  const world = await openRestored(
    dump,
    facts,
    `update trips set depart_at = '2027-03-01T15:00Z' from bookings b where trips.id = trip_id and b.id = '${id}';
     update notices set title = 'Your fare was refunded'
     where path = 'bookings/${id}' and title = 'Your booking is cancelled'`,
  );
  const {body} = await accountCalls(world).signIn(facts.rider.email, facts.password);
  expect((await world.clientFor(body.token).get(`/bookings/${id}`)).body).toMatchObject({
    pickup: {at: '2027-03-01T15:00:00.000Z'},
    endReason: 'refunded',
  });
});
