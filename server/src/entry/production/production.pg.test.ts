import {DAY, shift} from '@carpool/core';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {PASSWORD} from '../../../test/accounts';
import {productionSettings} from '../../../test/command';
import {startMailbox} from '../../../test/mailbox';
import {freePort, startPostgres} from '../../../test/postgres';
import {createWorld} from '../../../test/world';
import {systemClock} from '../../platform/clock';
import {schedule} from '../../platform/deadlines/schedule';
import {queueMail} from '../../platform/mail/outbox';
import {addStarterSchools} from '../../features/members/schools/add-starter-schools';
import {createLog} from './log';
import {
  databaseSettings,
  readSettings,
  serverSettings,
  trustedProxies,
  type ProductionSettings,
} from './settings';
import {MAILS_AT_ONCE, startServer} from './start-server';

const logged: string[] = [];
const log = createLog({write: line => void logged.push(line)});
let postgres: Awaited<ReturnType<typeof startPostgres>>;
let server: Awaited<ReturnType<typeof startServer>>;
let settings: ProductionSettings;
let smtpPort: number;

beforeAll(async () => {
  postgres = await startPostgres();
  smtpPort = await freePort();
  settings = readSettings(serverSettings, {
    ...productionSettings(await postgres.createDatabase(), smtpPort),
    PUBLIC_URL: 'https://carpool.example.edu/',
    PORT: String(await freePort()),
  });
  server = await startServer(settings, log);
  await addStarterSchools(server.services);
});
afterAll(async () => {
  await server?.close();
  postgres?.remove();
});

const waiting = () => server.services.db.selectFrom('outbox').select('id').execute();
const queue = (to: string) =>
  queueMail(server.services, server.services.db, {to, subject: 'Hello', text: 'Hello'});

test('every missing or wrong setting is named, without its value', () => {
  const read = () =>
    readSettings(serverSettings, {SECRET: 'hunter2', MAIL_FROM: ' ', TRUST_PROXY: 'true'});
  expect(read).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*PUBLIC_URL is missing.*SECRET must.*TRUST_PROXY must/s,
  );
  expect(read).not.toThrow(/hunter2/);
});

test('a proxy on loopback is trusted, and any other HOST must name its proxies', () => {
  const proxies = (more: object) =>
    trustedProxies(
      readSettings(serverSettings, {...productionSettings('postgres://db', 25), ...more}),
    );
  for (const HOST of [undefined, 'localhost', '::1']) expect(proxies({HOST})).toEqual(['loopback']);
  expect(() => proxies({HOST: '0.0.0.0'})).toThrow(/set TRUST_PROXY/);
  expect(proxies({HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.0/8'})).toEqual(['10.0.0.0/8']);
  expect(proxies({HOST: '0.0.0.0', TRUST_PROXY: 'none'})).toEqual([]);
});

test('a database password that breaks its URL is explained, and a socket URL passes', () => {
  const read = (DATABASE_URL: string) => () => readSettings(databaseSettings, {DATABASE_URL});
  for (const password of ['pa#ss', '12#ss', 'pa/ss', 'pa?ss']) {
    expect(read(`postgres://ann:${password}@localhost/carpool`)).toThrow(/DATABASE_URL.*%23/);
  }
  expect(read('postgres://ann:pa%23ss@localhost/carpool')).not.toThrow();
  expect(read('postgres://ann@/carpool?host=/run/postgresql')).not.toThrow();
});

test('a sign-up waits in the outbox while SMTP is down and goes out later', async () => {
  const reply = await fetch(`${server.address}/auth/signup`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({
      email: 'ann@cornell.edu',
      password: PASSWORD,
      name: 'Ann Lee',
      year: 'junior',
      dob: '2005-04-12',
    }),
  });
  expect(reply.ok).toBe(true);
  await vi.waitFor(() => expect(logged.join()).toContain('ECONNREFUSED'), 20_000);
  expect(await waiting()).toHaveLength(1);

  const {received, close} = await startMailbox(smtpPort);
  onTestFinished(close);
  await vi.waitFor(async () => expect(await waiting()).toEqual([]), 30_000);
  expect(received).toEqual([
    {to: ['ann@cornell.edu'], text: expect.stringContaining('https://carpool.example.edu/app/')},
  ]);
  expect(logged.join()).not.toContain(PASSWORD);
});

test('mail goes out while the server keeps other mail waiting', async () => {
  const keptWaiting: (() => void)[] = [];
  const {received, close} = await startMailbox(smtpPort, {
    onRcptTo: ({address}, _session, accept) =>
      address.startsWith('slow') ? keptWaiting.push(accept) : accept(),
  });
  onTestFinished(close);
  for (let count = 1; count < MAILS_AT_ONCE.ordinary; count++)
    await queue(`slow${count}@cornell.edu`);
  await vi.waitFor(() => expect(keptWaiting).toHaveLength(MAILS_AT_ONCE.ordinary - 1), 15_000);
  await queue('quick@cornell.edu');
  await vi.waitFor(() => expect(received).toMatchObject([{to: ['quick@cornell.edu']}]), 15_000);

  for (const accept of keptWaiting) accept();
  await vi.waitFor(async () => expect(await waiting()).toEqual([]), 30_000);
  expect(received).toHaveLength(MAILS_AT_ONCE.ordinary);
});

test('logs hold the path and the forwarded address, but no query or token', async () => {
  await fetch(`${server.address}/me?token=in-query`, {
    headers: {authorization: 'Bearer in-header', 'x-forwarded-for': '192.0.2.7'},
  });
  expect(logged.join()).toContain('"path":"/me","ip":"192.0.2.7"');
  expect(logged.join()).not.toMatch(/in-query|in-header/);
});

test('each address has its own quota, which signed-out requests spend too', async () => {
  const remaining = async (address: string) => {
    const {headers} = await fetch(`${server.address}/me`, {headers: {'x-forwarded-for': address}});
    return Number(headers.get('x-ratelimit-remaining'));
  };
  expect(await remaining('192.0.2.1')).toBe(11_999);
  expect(await remaining('192.0.2.1')).toBe(11_998);
  expect(await remaining('192.0.2.2')).toBe(11_999);
});

test('with its clock ten days ahead, a server does no work and none starts', async () => {
  const {db} = server.services;
  const dueAt = shift(new Date(), DAY);
  await schedule(db, 'complete_trip', 'a future trip', dueAt);
  const clock = vi.spyOn(systemClock, 'now').mockImplementation(() => shift(new Date(), 10 * DAY));
  onTestFinished(() => clock.mockRestore());

  const health = await fetch(`${server.address}/health`);
  expect([health.status, health.headers.get('date')]).toEqual([503, null]);
  await server.workers.runDue();
  await expect(startServer(settings, log)).rejects.toThrow(/clock is 86\d{4} seconds ahead/);
  const untouched = db.selectFrom('deadlines').selectAll().where('kind', '=', 'complete_trip');
  expect(await untouched.execute()).toMatchObject([{dueAt, failures: 0}]);

  clock.mockRestore();
  expect((await fetch(`${server.address}/health`)).status).toBe(200);
});

test("students are shown the sender's address for support, unless there is another", async () => {
  const health = await fetch(`${server.address}/health`);
  expect(await health.json()).toMatchObject({supportEmail: 'carpool@example.edu'});
});

test('there are no /dev routes', async () => {
  expect((await fetch(`${server.address}/dev/gateway`)).status).toBe(404);
});

test('a database with sample users is refused', async () => {
  const databaseUrl = await postgres.createDatabase();
  const world = await createWorld({databaseUrl});
  await world.student();
  await world.services.db.updateTable('users').set({isSample: true}).execute();
  await world.close();
  await expect(startServer({...settings, DATABASE_URL: databaseUrl}, log)).rejects.toThrow(
    'sample users',
  );
});
