import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {version} from '../../../../package.json';
import {bookedPair, openChat} from '../../../test/chat-client';
import {bundledCommand, commandAt, productionSettings} from '../../../test/command';
import {checkMoney} from '../../../test/money-invariants';
import {freePort, startPostgres} from '../../../test/postgres';
import {createWorld, type World} from '../../../test/world';

const {run, start} = commandAt([process.execPath, ...bundledCommand()]);
const folder = mkdtempSync(join(tmpdir(), 'carpool-command-'));
let postgres: Awaited<ReturnType<typeof startPostgres>>;
let settings: ReturnType<typeof productionSettings>;
let world: World;

const printed = (text: string) => ({code: 0, stdout: expect.stringContaining(text), stderr: ''});
const refused = (text: string) => ({code: 1, stdout: '', stderr: expect.stringContaining(text)});

beforeAll(async () => {
  postgres = await startPostgres();
  settings = productionSettings(await postgres.createDatabase(), await freePort());
  world = await createWorld({databaseUrl: settings.DATABASE_URL, secret: settings.SECRET});
  world.clock.release();
  writeFileSync(join(folder, 'index.html'), '<title>Carpool</title>');
});
afterAll(async () => {
  await world?.close();
  postgres?.remove();
  rmSync(folder, {recursive: true});
});

test('each command asks for its own settings and no others', async () => {
  const [shownVersion, list, refund] = await Promise.all([
    run(['--version']),
    run(['schools', 'list']),
    run(['refund', 'x']),
  ]);
  expect(shownVersion).toEqual(printed(version));
  expect(list).toEqual(refused('variables:\n  DATABASE_URL is missing\n'));
  expect(list.stderr).not.toContain('SECRET');
  expect(refund.stderr.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET',
  ]);
});

test('a database that is away is named, without its password', async () => {
  const DATABASE_URL = `postgres://carpool:hunter2@127.0.0.1:${await freePort()}/carpool`;
  const answer = await run(['schools', 'list'], {DATABASE_URL});
  expect(answer).toEqual(refused('Cannot use the database at DATABASE_URL'));
  expect(answer.stderr).not.toContain('hunter2');
});

test('an import leaves out territories, and saves nothing if a row is bad', async () => {
  const database = {DATABASE_URL: await postgres.createDatabase()};
  const file = join(folder, 'schools.csv');
  const sheet = `name,domain,state,lat,lng
Hill College,hill.edu,NY,42.4,-76.5
Island College,island.edu,Puerto Rico,18.4,-66.1
Trade School,pa.gov,PA,40.3,-76.9`;
  writeFileSync(file, `${sheet}\nLost College,lost.edu,ZZ,40,-80`);
  expect(await run(['schools', 'import', file], database)).toEqual(refused('Row 5 (Lost College)'));

  writeFileSync(file, sheet);
  const imported = await run(['schools', 'import', file], database);
  expect(imported).toEqual(printed('2 added, 0 updated, 0 unchanged, 1 left out'));
  expect(imported.stdout).toMatch(/Left out.*Row 3: Island College.*Inactive.*Trade School/s);
});

test('a refund goes through the ledger, and only with the right secret', async () => {
  const {DATABASE_URL, PUBLIC_URL, SECRET} = settings;
  const {id, rider} = await bookedPair(world);
  const refund = (secret: string) =>
    run(['refund', id], {DATABASE_URL, PUBLIC_URL, SECRET: secret});

  expect(await refund(SECRET)).toEqual(printed('The rider gets back $40.00'));
  await checkMoney(world.services.db);
  expect((await world.mailTo(rider.email))[0]?.text).toContain(`${PUBLIC_URL}/app/bookings/${id}`);
  expect(await Promise.all([refund(SECRET), refund('x'.repeat(32))])).toEqual([
    refused('nothing to refund'),
    refused('SECRET is not the one'),
  ]);
});

test('status exits with 1 once there is trouble', async () => {
  const [reporter, reported] = [await world.student(), await world.student()];
  const status = () => run(['status'], {DATABASE_URL: settings.DATABASE_URL});
  expect(await status()).toEqual(printed('Open reports: none'));
  await world.succeeded(reporter.post('/reports', {userId: reported.id, reason: 'harassment'}));
  expect(await status()).toEqual({...printed('Open reports: 1'), code: 1});
});

test('a process whose work hangs still ends after SIGTERM', async () => {
  const script = `
    import {stopSignal} from '${new URL('running.ts', import.meta.url)}';
    setInterval(() => {}, 1000);
    stopSignal(50);
    process.kill(process.pid, 'SIGTERM');`;
  const node = commandAt([process.execPath, '--import', 'tsx', '--input-type=module', '--eval']);
  expect(await node.run([script])).toEqual(refused('Gave up waiting'));
});

test('serve logs JSON with no secret, and SIGTERM closes open chats and exits with 0', async () => {
  const {id, rider} = await bookedPair(world);
  const {ticket} = await world.succeeded(
    rider.post<{ticket: string}>(`/bookings/${id}/chat-ticket`),
  );
  const server = await start(['serve'], {
    ...settings,
    PORT: await freePort(),
    WEB_ROOT: relative('.', folder),
  });
  const visit = async () => ({
    page: await fetch(`${server.url}/app/verify?token=link-token`),
    chat: await openChat(server.url, id, {ticket}),
  });
  const visiting = visit();
  await Promise.allSettled([visiting]);
  const {code, stdout, stderr} = await server.stop();
  const {page, chat} = await visiting;

  expect({code, stderr}).toEqual({code: 0, stderr: ''});
  expect(await chat.closed).toBe(1001);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
  const messages = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).msg);
  expect(messages).toEqual(
    expect.arrayContaining([expect.stringContaining('Cannot use SMTP_URL'), 'Stopped']),
  );
  for (const secret of ['link-token', 'smtp-password', ticket, settings.SECRET]) {
    expect(stdout).not.toContain(secret);
  }
});
