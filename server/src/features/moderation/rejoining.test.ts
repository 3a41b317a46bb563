import {DAY} from '@carpool/core';
import {beforeAll, expect, test} from 'vitest';
import {accountCalls} from '../../../test/accounts';
import {openChat} from '../../../test/chat-client';
import {deletionCalls} from '../../../test/deletion';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';
import {suspendUser} from './suspension';

const world = useWorld();
const {join} = accountCalls(world);
const {leave, tablesHolding} = deletionCalls(world);
let url;

beforeAll(async () => void (url = await world.listen()));

async function rejoin(student) {
  await world.succeeded(leave(student));
  return join(student.email.replace('@', '+again@'), {name: 'Fresh Start'});
}

const reportsAgainst = ({id}) =>
  world.services.db.selectFrom('reports').select('reason').where('reportedId', '=', id).execute();

test('a report keeps the messages, even those after it, when their writer deletes', async () => {
  const [dana, sam, other] = [await world.driver(), await world.student(), await world.student()];
  const trip = await world.postTrip(dana);
  const threads = [await world.book(sam, trip), await world.book(other, trip, {seat: 3})];
  const [toSam, toOther] = await Promise.all(threads.map(({id}) => openChat(url, id, dana)));
  await toSam.send('A first threat');
  await toOther.send('Nobody reported this');
  await world.succeeded(sam.post('/reports', {userId: dana.id, reason: 'harassment'}));
  await toSam.send('A second threat');
  for (const {socket} of [toSam, toOther]) socket.close();

  await leave(dana);
  await world.advance(30 * DAY);
  for (const text of ['A first threat', 'A second threat']) {
    expect(await tablesHolding(text)).toEqual(['report_messages']);
  }
  expect(await tablesHolding('Nobody reported this')).toEqual([]);
});

test("a new report copies its own messages, and leaves its reporter's other reports alone", async () => {
  const [dana, sam] = [await world.driver(), await world.student()];
  const {id} = await world.book(sam, await world.postTrip(dana));
  const chat = await openChat(url, id, dana);
  const reports = [];
  for (const text of ['One', 'Two']) {
    await chat.send(text);
    reports.push(await world.succeeded(sam.post('/reports', {userId: dana.id, reason: 'no_show'})));
  }
  chat.socket.close();
  const copies = await world.services.db.selectFrom('reportMessages').selectAll().execute();
  const keptBy = ({id}) => copies.filter(({reportId}) => reportId === id).map(({body}) => body);
  expect(reports.map(report => keptBy(report).sort())).toEqual([['One'], ['One', 'Two']]);
});

test('blocks, reports, stars and cancellations follow someone through two deletions', async () => {
  const [dana, sam] = [await world.driver(), await world.driver()];
  const {trip, bookingIds} = await shareRide(world, dana, [sam]);
  await dana.post(`/trips/${trip.id}/cancel`);
  await sam.post('/ratings', {bookingId: bookingIds[0], stars: 1, comment: 'Left me by the road'});
  await sam.post('/reports', {userId: dana.id, reason: 'harassment'});
  await sam.put(`/blocks/${dana.id}`);

  const second = await rejoin(dana);
  await leave(second);
  const back = await join(dana.email);
  expect((await sam.get(`/users/${back.id}`)).body).toMatchObject({
    ratingAvg: 1,
    driverRatingAvg: 1,
    driverRaters: 1,
    cancelledTrips: 1,
    reviews: [{stars: 1, comment: null}],
  });
  expect(await reportsAgainst(back)).toHaveLength(1);
  expect((await sam.get('/blocks')).body.people).toMatchObject([{id: back.id}]);
  const {id} = await world.postTrip(sam);
  expect((await back.post(`/trips/${id}/bookings`, {seat: 2, cardToken: 'tok_ok'})).status).toBe(
    403,
  );
});

test('a removed rider stays removed after rejoining', async () => {
  const [dana, sam] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(dana);
  const booking = await world.book(sam, trip);
  await world.succeeded(dana.post(`/bookings/${booking.id}/remove`));

  const back = await rejoin(sam);
  expect((await back.get(`/trips/${trip.id}`)).body.wasRemoved).toBe(true);
  const again = await back.post(`/trips/${trip.id}/bookings`, {seat: 2, cardToken: 'tok_ok'});
  expect(again).toMatchObject({status: 403, body: {error: {code: 'not_bookable'}}});
});

test('what is aimed at the old account after rejoining lands on the new one', async () => {
  const [dana, sam] = [await world.driver(), await world.student()];
  const [bookingId] = (await shareRide(world, dana, [sam])).bookingIds;
  const back = await rejoin(sam);
  const rating = await dana.post('/ratings', {bookingId, stars: 2});
  await dana.post('/reports', {userId: sam.id, bookingId, reason: 'harassment'});
  await dana.put(`/blocks/${sam.id}`);

  expect(rating.body.ratee).toMatchObject({id: sam.id, name: 'Former student'});
  expect((await back.get('/me')).body.ratingAvg).toBe(2);
  expect(await reportsAgainst(back)).toHaveLength(1);
  expect((await dana.get('/blocks')).body.people).toMatchObject([{id: back.id}]);
  await suspendUser(world.services, sam.id);
  expect((await back.get('/me')).status).toBe(401);
});

test('a friend who deletes and rejoins is still one rider', async () => {
  const dana = await world.driver();
  let friend = await world.student();
  for (const again of [true, false]) {
    await world.advance(DAY);
    const [bookingId] = (await shareRide(world, dana, [friend])).bookingIds;
    await world.succeeded(friend.post('/ratings', {bookingId, stars: 5}));
    if (again) friend = await rejoin(friend);
  }
  expect((await dana.get('/me')).body).toMatchObject({ratingCount: 2, driverRaters: 1});
});
