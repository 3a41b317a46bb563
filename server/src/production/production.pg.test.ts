import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {PASSWORD} from '../../test/accounts';
import {freePort, startPostgres} from '../../test/postgres';
import {createWorld} from '../../test/world';
import {addStarterSchools} from '../schools/add-starter-schools';
import {createLog} from './log';
import {readSettings, serverSettings, type ProductionSettings} from './settings';
import {startServer} from './start-server';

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
    DATABASE_URL: await postgres.createDatabase(),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Carpool <carpool@example.edu>',
    PUBLIC_URL: 'https://carpool.example.edu/',
    SECRET: 's'.repeat(32),
    PORT: String(await freePort()),
    TRUST_PROXY: 'loopback',
  });
  server = await startServer(settings, log);
  await addStarterSchools(server.services);
});
afterAll(async () => {
  await server?.close();
  postgres?.remove();
});

test('every missing or wrong setting is named, without its value', () => {
  const read = () =>
    readSettings(serverSettings, {SECRET: 'hunter2', MAIL_FROM: ' ', TRUST_PROXY: 'true'});
  expect(read).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*PUBLIC_URL is missing.*SECRET must.*TRUST_PROXY must/s,
  );
  expect(read).not.toThrow(/hunter2/);
});

test('a sign-up waits in the outbox while SMTP is down and goes out later', async () => {
  const waiting = () => server.services.db.selectFrom('outbox').select('id').execute();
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

  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      void text(stream).then(mail => {
        received.push(mail.replaceAll('=\r\n', ''));
        done();
      }),
  });
  onTestFinished(() => new Promise<void>(resolve => smtp.close(resolve)));
  await once(smtp.listen(smtpPort, '127.0.0.1'), 'listening');
  await vi.waitFor(async () => expect(await waiting()).toEqual([]), 30_000);
  expect(received).toHaveLength(1);
  expect(received[0]).toContain('To: ann@cornell.edu');
  expect(received[0]).toContain('https://carpool.example.edu/app/');
  expect(logged.join()).not.toContain(PASSWORD);
});

test('logs hold the path and the forwarded address, but no query or token', async () => {
  await fetch(`${server.address}/me?token=in-query`, {
    headers: {authorization: 'Bearer in-header', 'x-forwarded-for': '192.0.2.7'},
  });
  expect(logged.join()).toContain('"path":"/me","ip":"192.0.2.7"');
  expect(logged.join()).not.toMatch(/in-query|in-header/);
});

test('each address has its own allowance, which signed-out requests spend too', async () => {
  const remaining = async (address: string) => {
    const {headers} = await fetch(`${server.address}/me`, {headers: {'x-forwarded-for': address}});
    return Number(headers.get('x-ratelimit-remaining'));
  };
  expect(await remaining('192.0.2.1')).toBe(11_999);
  expect(await remaining('192.0.2.1')).toBe(11_998);
  expect(await remaining('192.0.2.2')).toBe(11_999);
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
