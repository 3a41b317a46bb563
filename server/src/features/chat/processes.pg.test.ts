import {sql} from 'kysely';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {bookedPair, openChat} from '../../../test/chat-client';
import {startPostgres} from '../../../test/postgres';
import {createWorld} from '../../../test/world';

const PATIENTLY = {timeout: 20_000};
let postgres, settings, east, west, eastUrl, westUrl;

beforeAll(async () => {
  postgres = await startPostgres();
  settings = {databaseUrl: await postgres.createDatabase(), secret: 'shared by both servers'};
  [east, west] = [await createWorld(settings), await createWorld(settings)];
  [eastUrl, westUrl] = [await east.listen(), await west.listen()];
});
afterAll(async () => {
  await Promise.all([east?.close(), west?.close()]);
  postgres?.remove();
});

async function apart() {
  const pair = await bookedPair(east);
  const riderChat = await openChat(eastUrl, pair.id, pair.rider);
  const driverChat = await openChat(westUrl, pair.id, pair.driver);
  return {...pair, riderChat, driverChat};
}

test('people writing at once on two servers all see the stored order', async () => {
  const {id, rider, driver, riderChat, driverChat} = await apart();
  const chats = [
    riderChat,
    driverChat,
    await openChat(westUrl, id, rider),
    await openChat(eastUrl, id, driver),
  ];
  await Promise.all(
    chats.flatMap((chat, who) => Array.from({length: 50}, (_, n) => chat.send(`${who}:${n}`))),
  );
  const stored = await east.services.db
    .selectFrom('messages')
    .select('body')
    .where('bookingId', '=', id)
    .orderBy('id')
    .execute();
  expect(stored).toHaveLength(200);
  for (const chat of chats)
    await expect.poll(chat.bodies, PATIENTLY).toEqual(stored.map(({body}) => body));
});

test('one clientId sent to both servers at once is stored once', async () => {
  const {id, rider, riderChat, driverChat} = await apart();
  const twin = await openChat(westUrl, id, rider);
  const texts = Array.from({length: 20}, (_, n) => `m${n}`);
  const answers = await Promise.all(
    texts.flatMap(text => [riderChat.send(text, text), twin.send(text, text)]),
  );
  expect(answers.filter(({type}) => type === 'ack')).toHaveLength(40);
  await driverChat.send('End');
  expect(driverChat.bodies()).toEqual([...texts, 'End']);
});

test('a ticket works on either server, and on only one', async () => {
  const {id, rider} = await bookedPair(east);
  const ticket = await east.succeeded(rider.post(`/bookings/${id}/chat-ticket`));
  const tries = await Promise.allSettled(
    [westUrl, westUrl, eastUrl].map(url => openChat(url, id, ticket)),
  );
  expect(tries.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
  const another = await east.succeeded(rider.post(`/bookings/${id}/chat-ticket`));
  expect(await (await openChat(westUrl, id, another)).send('Hi')).toMatchObject({type: 'ack'});
});

test('messages and blocks made while the listeners are down arrive when they return', async () => {
  const [talking, blocking] = [await apart(), await apart()];
  const {rows} = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`.execute(east.services.db);
  expect(rows).toHaveLength(2);
  await talking.riderChat.send('In the gap');
  await blocking.rider.put(`/blocks/${blocking.driver.id}`);
  expect(await blocking.driverChat.closed).toBe(4403);
  await expect.poll(talking.driverChat.bodies, PATIENTLY).toEqual(['In the gap']);
  await talking.riderChat.send('After it');
  await expect.poll(talking.driverChat.bodies, PATIENTLY).toEqual(['In the gap', 'After it']);
});

test('a server that stops tells its sockets to go elsewhere', async () => {
  const {id, rider} = await bookedPair(east);
  const leaving = await createWorld(settings);
  const chat = await openChat(await leaving.listen(), id, rider);
  await leaving.close();
  expect(await chat.closed).toBe(1001);
});
