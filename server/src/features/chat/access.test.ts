import {CHAT_PROTOCOL, DAY, shift} from '@carpool/core';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {PASSWORD} from '../../../test/accounts';
import {bookedPair, openChat} from '../../../test/chat-client';
import {useWorld} from '../../../test/use-world';
import {hashPassword} from '../members/accounts/passwords';
import {startSession} from '../members/accounts/sessions';
import {suspendUser} from '../moderation/suspension';
import {HEARTBEAT_INTERVAL, MAX_SOCKETS_PER_STUDENT, TICKET_LIFE} from './limits';

// Heartbeats come only when a test asks for one.
vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
afterAll(() => vi.useRealTimers());

const world = useWorld();
let url;
beforeAll(async () => void (url = await world.listen()));

const thread = async (student, id) => (await student.get(`/bookings/${id}/messages`)).body;

test("a thread is its rider's and driver's alone", async () => {
  const {id, trip} = await bookedPair(world);
  const fellow = await world.student();
  await world.book(fellow, trip, {seat: 3});
  await expect(openChat(url, id, fellow)).rejects.toThrow('404');
  await expect(openChat(url, 'nonsense', fellow)).rejects.toThrow('404');
  await expect(openChat(url, id, {})).rejects.toThrow('401');
  await expect(openChat(url, id, {token: 'wrong'})).rejects.toThrow('401');
  expect((await fellow.get(`/bookings/${id}/messages`)).status).toBe(404);
  expect((await fellow.post(`/bookings/${id}/chat-ticket`)).status).toBe(404);
  expect((await fellow.post(`/bookings/${id}/messages/read`, {upTo: '1'})).status).toBe(404);
});

test('a ticket opens its own thread, once, for a short while', async () => {
  const {id, rider, driver} = await bookedPair(world);
  const other = await world.book(rider, await world.postTrip(driver, {hoursAhead: 200}));
  const ticket = () => world.succeeded(rider.post(`/bookings/${id}/chat-ticket`));
  const [first, second] = [await ticket(), await ticket()];
  await expect(openChat(url, other.id, first)).rejects.toThrow('401');
  const chat = await openChat(url, id, first);
  expect(chat.socket.protocol).toBe(CHAT_PROTOCOL);
  expect(await chat.send('Hi')).toMatchObject({type: 'ack'});
  await expect(openChat(url, id, first)).rejects.toThrow('401');
  await world.advance(TICKET_LIFE);
  await expect(openChat(url, id, second)).rejects.toThrow('401');
});

test('a seat that was never paid for has no open thread', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver);
  await rider.post(`/trips/${trip.id}/bookings`, {seat: 2, cardToken: 'tok_declined'});
  const {id} = await world.services.db
    .selectFrom('bookings')
    .select('id')
    .where('tripId', '=', trip.id)
    .executeTakeFirstOrThrow();
  expect(await thread(rider, id)).toMatchObject({open: false, closedReason: 'not_booked'});
  await expect(openChat(url, id, rider)).rejects.toThrow('403');
  await expect(openChat(url, id, driver)).rejects.toThrow('404');
});

test('a thread closes 7 days after departure, also on open sockets', async () => {
  const {id, trip, rider, driver} = await bookedPair(world);
  const [talker, listener] = [await openChat(url, id, rider), await openChat(url, id, driver)];
  await world.setClock(shift(new Date(trip.departAt), 7 * DAY - 1));
  expect(await talker.send('Just in time')).toMatchObject({type: 'ack'});
  await world.advance(1);
  expect(await talker.send('Too late')).toMatchObject({type: 'error', code: 'chat_closed'});
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
  expect(await Promise.all([talker.closed, listener.closed])).toEqual([4403, 4403]);
  await expect(openChat(url, id, rider)).rejects.toThrow('403');
  expect(await driver.get(`/bookings/${id}/messages`)).toEqual({
    status: 403,
    body: {error: {code: 'chat_closed', message: 'This chat closed 7 days after departure'}},
  });
  expect((await driver.get('/me/unread')).body.bookingIds).toEqual([]);
});

test('the notices that quote a thread end with it, read or not', async () => {
  const {id, trip, rider, driver} = await bookedPair(world);
  const later = await world.book(rider, await world.postTrip(driver, {hoursAhead: 96}));
  await (await openChat(url, id, rider)).send('At 12 Elm Street');
  await (await openChat(url, id, driver)).send('See you there');
  await (await openChat(url, later.id, rider)).send('And the day after');
  const [{id: upTo}] = (await thread(driver, id)).messages;
  await world.succeeded(driver.post(`/bookings/${id}/messages/read`, {upTo}));
  const previews = async student =>
    (await student.get('/notices')).body.notices
      .filter(({kind}) => kind === 'message')
      .map(({body}) => body);

  await world.setClock(shift(new Date(trip.departAt), 7 * DAY - 1));
  expect(await previews(driver)).toEqual(['And the day after', 'At 12 Elm Street']);
  expect(await previews(rider)).toEqual(['See you there']);
  await world.advance(1);
  expect(await previews(driver)).toEqual(['And the day after']);
  expect(await previews(rider)).toEqual([]);
});

test('a block closes both sockets without telling who blocked, until it is lifted', async () => {
  const {id, rider, driver} = await bookedPair(world);
  const chats = [await openChat(url, id, rider), await openChat(url, id, driver)];
  await rider.put(`/blocks/${driver.id}`);
  expect(await Promise.all(chats.map(({closed}) => closed))).toEqual([4403, 4403]);
  expect(await thread(rider, id)).toMatchObject({open: false, closedReason: 'blocked'});
  expect(await thread(driver, id)).toMatchObject({open: false, closedReason: 'unavailable'});
  await expect(openChat(url, id, driver)).rejects.toThrow('403');
  await rider.delete(`/blocks/${driver.id}`);
  expect(await (await openChat(url, id, driver)).send('Hello')).toMatchObject({type: 'ack'});
});

test("signing out ends that session's socket and tickets, and no other", async () => {
  const {id, rider} = await bookedPair(world);
  const token = await startSession(world.services.db, rider.id, world.clock.now());
  const [phone, laptop] = [await openChat(url, id, rider), await openChat(url, id, {token})];
  const ticket = await world.succeeded(rider.post(`/bookings/${id}/chat-ticket`));
  await rider.post('/auth/signout');
  expect(await phone.closed).toBe(4401);
  await expect(openChat(url, id, ticket)).rejects.toThrow('401');
  expect(await laptop.send('Hello')).toMatchObject({type: 'ack'});
});

test('suspension closes both sockets', async () => {
  const {id, rider, driver} = await bookedPair(world);
  const chats = [await openChat(url, id, rider), await openChat(url, id, driver)];
  await suspendUser(world.services, driver.id);
  expect(await Promise.all(chats.map(({closed}) => closed))).toEqual([4403, 4401]);
});

test('deleting an account closes its threads and erases what it wrote', async () => {
  const {id, rider, driver} = await bookedPair(world);
  const [riderChat, driverChat] = [await openChat(url, id, rider), await openChat(url, id, driver)];
  await driverChat.send('Where shall I stop?');
  await riderChat.send('At 12 Elm Street');
  await world.services.db
    .updateTable('users')
    .set({passwordHash: await hashPassword(PASSWORD)})
    .where('id', '=', rider.id)
    .execute();
  await world.succeeded(rider.delete('/me', {password: PASSWORD}));
  expect(await Promise.all([riderChat.closed, driverChat.closed])).toEqual([4401, 4403]);
  expect(await thread(driver, id)).toMatchObject({
    closedReason: 'unavailable',
    messages: [{body: 'Where shall I stop?'}],
  });
  expect(JSON.stringify(await driver.get('/notices'))).not.toContain('Elm');
  expect((await driver.get('/me/unread')).body.bookingIds).toEqual([]);
});

test('a student can hold only so many sockets', async () => {
  const {id, rider, driver} = await bookedPair(world);
  for (let open = 0; open < MAX_SOCKETS_PER_STUDENT; open++) await openChat(url, id, rider);
  const extra = await openChat(url, id, rider);
  expect(await extra.closed).toBe(4429);
  expect(extra.events).toMatchObject([{code: 'too_many_sockets'}]);
  expect(await (await openChat(url, id, driver)).send('Hi')).toMatchObject({type: 'ack'});
});

test('a socket that misses a heartbeat is dropped', async () => {
  const {id, rider, driver} = await bookedPair(world);
  const silent = await openChat(url, id, rider, {autoPong: false});
  const alive = await openChat(url, id, driver);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
  await alive.send('The ping has arrived');
  await alive.send('And its pong');
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
  expect(await silent.closed).toBe(1006);
  expect(await alive.send('Still here')).toMatchObject({type: 'ack'});
});
