import {MAX_MESSAGE_LENGTH, MINUTE} from '@carpool/core';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {bookedPair, openChat} from '../../../test/chat-client';
import {useWorld} from '../../../test/use-world';
import {MAX_FRAME_BYTES, MAX_FRAMES_PER_HEARTBEAT, MESSAGES_SENT} from './limits';

const world = useWorld();
let url;
beforeAll(async () => void (url = await world.listen()));

async function talking() {
  const pair = await bookedPair(world);
  const [riderChat, driverChat] = await Promise.all(
    [pair.rider, pair.driver].map(student => openChat(url, pair.id, student)),
  );
  const page = async (query = '') =>
    (await pair.rider.get(`/bookings/${pair.id}/messages${query}`)).body;
  return {...pair, riderChat, driverChat, page};
}

test('a message is acked, reaches both people and is kept', async () => {
  const {rider, riderChat, driverChat, page} = await talking();
  await riderChat.send('  See you\nat 9 ', 'one');
  const sentAt = world.clock.now().toISOString();
  const message = {id: expect.any(String), senderId: rider.id, body: 'See you\nat 9', sentAt};
  expect(riderChat.events).toEqual([
    {type: 'message', ...message, clientId: 'one'},
    {type: 'ack', clientId: 'one'},
  ]);
  await expect.poll(() => driverChat.events).toEqual([{type: 'message', ...message}]);
  expect(await page()).toEqual({
    messages: [{...message, clientId: 'one'}],
    hasMore: false,
    open: true,
    closedReason: null,
  });
});

test('a message sent twice with one clientId is stored once, and acked again', async () => {
  const {id, rider, riderChat, driverChat, page} = await talking();
  const later = await openChat(url, id, rider);
  for (const chat of [riderChat, riderChat, later]) {
    expect(await chat.send('Hello', 'same')).toEqual({type: 'ack', clientId: 'same'});
  }
  await driverChat.send("Another person's clientId is their own", 'same');
  expect(driverChat.bodies()).toEqual(['Hello', "Another person's clientId is their own"]);
  expect((await page()).messages).toHaveLength(2);
});

test('markup, SQL and formulas stay text', async () => {
  const {driver, riderChat, page} = await talking();
  const texts = ["'; --", '=1+1', '李明 🚗', '<b>hi</b>'];
  for (const text of texts) await riderChat.send(text);
  expect((await page()).messages.map(({body}) => body)).toEqual(texts);
  expect((await driver.get('/notices')).body.notices[0].body).toBe('<b>hi</b>');
});

test('history pages both ways, and sending is limited by the minute', async () => {
  const {id, rider, riderChat, page} = await talking();
  const texts = Array.from({length: MESSAGES_SENT.limit}, (_, index) => `m${index}`);
  await Promise.all(texts.map(text => riderChat.send(text)));
  const bodies = ({messages}) => messages.map(({body}) => body);

  const latest = await page();
  const middle = await page(`?before=${latest.messages[0].id}`);
  const first = await page(`?before=${middle.messages[0].id}`);
  expect([first, middle, latest].flatMap(bodies)).toEqual(texts);
  expect([first, middle, latest].map(({hasMore}) => hasMore)).toEqual([false, true, true]);
  const next = await page(`?after=${first.messages.at(-1).id}`);
  expect([bodies(next), next.hasMore]).toEqual([bodies(middle), true]);
  expect(bodies(await page('?after=0'))).toEqual(texts.slice(0, 50));
  for (const query of ['after=x', 'before=-1', `after=${'9'.repeat(30)}`, 'after=1&before=2']) {
    expect((await rider.get(`/bookings/${id}/messages?${query}`)).status).toBe(422);
  }

  expect(await riderChat.send('More', 'more')).toMatchObject({type: 'error', code: 'rate_limited'});
  await world.advance(MINUTE);
  expect(await riderChat.send('More', 'more')).toMatchObject({type: 'ack'});
});

test('a bad message is refused by name, and the socket carries on', async () => {
  const {riderChat, page} = await talking();
  for (const body of [' \n', 'a\u0000b', '\ud83d', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)]) {
    expect(await riderChat.send(body)).toMatchObject({type: 'error', code: 'invalid'});
  }
  const bookingId = crypto.randomUUID();
  riderChat.socket.send(JSON.stringify({type: 'send', bookingId, body: 'Hi', clientId: 'astray'}));
  expect(await riderChat.send('李'.repeat(MAX_MESSAGE_LENGTH))).toMatchObject({type: 'ack'});
  expect(riderChat.all('error').at(-1)).toMatchObject({clientId: 'astray'});
  expect((await page()).messages).toHaveLength(1);
});

test('every malformed frame gets an error', async () => {
  const {id, riderChat} = await talking();
  const junk = fc.jsonValue({maxDepth: 2});
  const send = fc.record({
    type: fc.constant('send'),
    bookingId: fc.constant(id),
    body: junk.filter(body => typeof body !== 'string'),
    clientId: junk,
  });
  const frame = fc.oneof(
    fc.string(),
    fc.uint8Array(),
    fc.json(),
    send.map(event => JSON.stringify(event)),
  );
  const frames = [...fc.sample(frame, {seed: 1, numRuns: 200}), '['.repeat(MAX_FRAME_BYTES)];
  for (const data of frames) riderChat.socket.send(data);
  expect(await riderChat.send('Still here')).toMatchObject({type: 'ack'});
  expect(riderChat.all('error').map(({code}) => code)).toEqual(frames.map(() => 'invalid'));
});

test('an oversized frame, broken UTF-8 or a flood closes only that socket', async () => {
  const {id, rider, riderChat, driverChat} = await talking();
  riderChat.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await riderChat.closed).toBe(1009);

  const garbled = await openChat(url, id, rider);
  garbled.socket.send(Buffer.from([0xff]), {binary: false});
  expect(await garbled.closed).toBe(1007);

  const flood = await openChat(url, id, rider);
  for (let sent = 0; sent <= MAX_FRAMES_PER_HEARTBEAT; sent++) flood.socket.send('{"type":"ping"}');
  expect(await flood.closed).toBe(4429);
  expect(flood.all('pong')).toHaveLength(MAX_FRAMES_PER_HEARTBEAT);
  expect(await driverChat.send('Hello')).toMatchObject({type: 'ack'});
});

test('unread messages make one dot and one notice, which reading clears', async () => {
  const {id, trip, driver, rider, riderChat} = await talking();
  const unread = async student => (await student.get('/me/unread')).body;
  const messageNotices = async () =>
    (await driver.get('/notices')).body.notices.filter(({kind}) => kind === 'message');
  const mailBefore = await world.mailTo(driver.email);
  await riderChat.send('One');
  await riderChat.send('🚗'.repeat(200));
  const [one, two] = riderChat.all('message');

  expect(await unread(rider)).toMatchObject({bookingIds: []});
  await driver.post(`/bookings/${id}/messages/read`, {upTo: one.id});
  expect(await unread(driver)).toMatchObject({bookingIds: [id], tripIds: [trip.id]});
  expect(await messageNotices()).toMatchObject([
    {
      title: 'Message from Sam',
      body: `${'🚗'.repeat(120)}…`,
      path: `bookings/${id}/chat`,
      read: false,
    },
  ]);

  await driver.post(`/bookings/${id}/messages/read`, {upTo: two.id});
  expect(await unread(driver)).toMatchObject({bookingIds: []});
  expect(await messageNotices()).toMatchObject([{read: true}]);
  expect(await world.mailTo(driver.email)).toEqual(mailBefore);
});

test('an unread thread names the list that holds it, for each side', async () => {
  const {id, driver, rider, riderChat, driverChat} = await talking();
  const lists = async student => (await student.get('/me/unread')).body.lists;
  await riderChat.send('Sorry');
  await driverChat.send('No matter');
  expect(await lists(rider)).toEqual([{kind: 'bookings', when: 'upcoming'}]);
  await world.succeeded(rider.post(`/bookings/${id}/cancel`));
  expect(await lists(rider)).toEqual([{kind: 'bookings', when: 'past'}]);
  expect(await lists(driver)).toEqual([{kind: 'posted', when: 'upcoming'}]);
});

test("the driver's message to all reaches each rider with a seat and an open thread", async () => {
  const {driver, rider, trip, riderChat} = await talking();
  const [second, blocker, gone] = [
    await world.student(),
    await world.student(),
    await world.student(),
  ];
  const {id} = await world.book(second, trip, {seat: 3});
  await world.book(blocker, trip, {seat: 4});
  await blocker.put(`/blocks/${driver.id}`);
  await gone.post(`/bookings/${(await world.book(gone, trip, {seat: 5})).id}/cancel`);

  const send = (by, body) => by.post(`/trips/${trip.id}/messages`, {body});
  expect([(await send(rider, 'Hi')).status, (await send(driver, ' ')).status]).toEqual([403, 422]);
  expect(await send(driver, 'Running late')).toEqual({status: 201, body: {riders: 2}});
  await expect.poll(riderChat.bodies).toEqual(['Running late']);
  expect((await second.get('/me/unread')).body.bookingIds).toEqual([id]);
});

test("a cancelled rider's unread thread lasts as long as its moved trip's", async () => {
  const {id, driver, rider, trip, riderChat} = await talking();
  await riderChat.send('Sorry');
  await rider.post(`/bookings/${id}/cancel`);
  await driver.patch(`/trips/${trip.id}`, {departAt: '2027-02-24T15:00:00Z'});
  await world.setClock('2027-02-23T15:00:00Z');
  expect((await driver.get('/me/unread')).body.bookingIds).toEqual([id]);
});
