// Opens 2,000 sockets on loopback across two server processes, and checks every delivery.
import {MINUTE, SECOND} from '@carpool/core';
import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {openChat, type Chat} from './chat-client';
import {startPostgres} from './postgres';
import {createWorld, type Student, type World} from './world';

const THREADS = 1000;
const MESSAGES_PER_SOCKET = 5;
const RIDERS_PER_CAR = 6;
const TIME_LIMIT = 9 * MINUTE;
const secret = 'shared by the servers';

async function bookThreads(world: World) {
  const threads: {id: string; people: Student[]}[] = [];
  while (threads.length < THREADS) {
    const driver = await world.driver({layout: 7});
    const trip = await world.postTrip(driver);
    for (let seat = 2; seat < 2 + RIDERS_PER_CAR && threads.length < THREADS; seat++) {
      const rider = await world.student();
      threads.push({id: (await world.book(rider, trip, {seat})).id, people: [rider, driver]});
    }
  }
  return threads;
}

async function soak(world: World, urls: string[]) {
  const chats: {bookingId: string; chat: Chat}[] = [];
  for (const [index, {id, people}] of (await bookThreads(world)).entries()) {
    // The two ends of a thread are always on different servers.
    for (const [side, person] of people.entries()) {
      chats.push({bookingId: id, chat: await openChat(urls[(index + side) % 2] ?? '', id, person)});
    }
  }
  console.log(`${chats.length} sockets are open`);

  const started = performance.now();
  const waits: number[] = [];
  await Promise.all(
    chats.map(async ({chat}, index) => {
      for (let number = 0; number < MESSAGES_PER_SOCKET; number++) {
        // Both ends write at the same moment, and all threads within 20 seconds of each other.
        const due = (number + Math.floor(index / 2) / THREADS) * 20 * SECOND;
        await sleep(Math.max(0, started + due - performance.now()));
        const sentAt = performance.now();
        assert.equal((await chat.send(`${index}:${number}`, `m${number}`)).type, 'ack');
        waits.push(performance.now() - sentAt);
      }
      assert.equal((await chat.send('A repeat', 'm0')).type, 'ack');
    }),
  );
  await sleep(3 * SECOND);

  const stored = await world.services.db
    .selectFrom('messages')
    .select(['bookingId', 'body'])
    .orderBy('id')
    .execute();
  assert.equal(stored.length, chats.length * MESSAGES_PER_SOCKET);
  for (const {bookingId, chat} of chats) {
    const expected = stored
      .filter(message => message.bookingId === bookingId)
      .map(({body}) => body);
    assert.deepEqual(chat.bodies(), expected);
    assert.equal(chat.socket.readyState, chat.socket.OPEN);
  }
  waits.sort((one, other) => one - other);
  const wait = (share: number) => Math.round(waits[Math.floor(waits.length * share)] ?? 0);
  console.log(`${stored.length} messages reached both ends once each, in order`);
  console.log(`Send to ack: median ${wait(0.5)} ms, 99th percentile ${wait(0.99)} ms`);
}

async function serve(databaseUrl: string) {
  process.on('disconnect', () => process.exit());
  const world = await createWorld({databaseUrl, secret});
  process.send?.(await world.listen());
}

async function run() {
  const postgres = await startPostgres();
  // The servers end with this process, however it ends.
  process.on('exit', postgres.remove).on('SIGINT', () => process.exit(130));
  const databaseUrl = await postgres.createDatabase();
  const world = await createWorld({databaseUrl, secret});
  const servers = [1, 2].map(() => fork(new URL(import.meta.url), [databaseUrl]));
  const urls = await Promise.all(
    servers.map(async server => String((await once(server, 'message'))[0])),
  );
  await soak(world, urls);
  await Promise.all(servers.map(server => server.kill() && once(server, 'exit')));
  await world.close();
}

const [, , databaseUrl] = process.argv;
if (databaseUrl) await serve(databaseUrl);
else
  await Promise.race([
    run(),
    sleep(TIME_LIMIT, undefined, {ref: false}).then(() => assert.fail('Out of time')),
  ]);
