import {DAY} from '@carpool/core';
import {expect, test, vi} from 'vitest';
import {bookedScene} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {encodeCursor, PAGE_SIZE} from '../../../platform/http/paging';

const world = useMoneyWorld();

async function allIds(person, path) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const body = await world.succeeded(person.get(cursor ? `${path}&cursor=${cursor}` : path));
    ids.push(...body.bookings.map(({id}) => id));
    cursor = body.nextCursor;
  }
  return ids;
}

async function queriesFor(person, path) {
  const connections = vi.spyOn(world.services.db.getExecutor(), 'provideConnection');
  await person.get(path);
  const count = connections.mock.calls.length;
  connections.mockRestore();
  return count;
}

test('a ride under way is upcoming until it is completed', async () => {
  const {rider, driver, booking, endTrip} = await bookedScene(world);
  await world.board(driver, booking);
  expect(await allIds(rider, '/me/bookings?when=upcoming')).toEqual([booking.id]);
  await endTrip('complete');
  expect(await allIds(rider, '/me/bookings?when=upcoming')).toEqual([]);
  expect(await allIds(rider, '/me/bookings?when=past')).toEqual([booking.id]);
  expect(await allIds(driver, '/me/bookings?when=past')).toEqual([]);
});

test('pages come in order, whole, and in a fixed number of queries', async () => {
  const {rider, driver, booking} = await bookedScene(world, {hoursAhead: 2});
  const forOne = await queriesFor(rider, '/me/bookings');
  const booked = [booking];
  for (let hoursAhead = 6; booked.length <= PAGE_SIZE; hoursAhead += 4) {
    booked.push(await world.book(rider, await world.postTrip(driver, {hoursAhead})));
  }
  const ids = booked.map(({id}) => id);
  expect(await allIds(rider, '/me/bookings?when=upcoming')).toEqual(ids);
  expect(forOne).toBeGreaterThan(0);
  expect(await queriesFor(rider, '/me/bookings')).toBe(forOne);
  for (const cursor of ['nonsense', encodeCursor(['0000-01-01T00:00:00Z', booking.id])]) {
    expect((await rider.get(`/me/bookings?cursor=${cursor}`)).status).toBe(422);
  }

  for (const each of booked) await world.board(driver, each);
  await world.advance(DAY);
  expect(await allIds(rider, '/me/bookings?when=past')).toEqual(ids.toReversed());
  const first = (await driver.get('/payouts')).body;
  const second = (await driver.get(`/payouts?cursor=${first.nextCursor}`)).body;
  expect([...first.payouts, ...second.payouts].map(({bookingId}) => bookingId)).toEqual(
    ids.toReversed(),
  );
  expect(second).toMatchObject({paidCents: 3600 * ids.length, nextCursor: null});
});

test("seated riders come first in the driver's list, however many have cancelled", async () => {
  const {driver, rider, trip, cancel} = await bookedScene(world);
  await cancel();
  for (let count = 0; count < PAGE_SIZE; count++) {
    const other = await world.student();
    await other.post(`/bookings/${(await world.book(other, trip)).id}/cancel`);
  }
  const seated = await world.book(rider, trip, {seat: 5});
  const ids = await allIds(driver, `/trips/${trip.id}/bookings?`);
  expect([ids[0], new Set(ids).size]).toEqual([seated.id, PAGE_SIZE + 2]);
});

test('a rating is owed by each side from the drop-off until given or 14 days pass', async () => {
  const {rider, driver, booking} = await bookedScene(world);
  const owedBy = person => allIds(person, '/me/ratings-owed');
  expect(await owedBy(rider)).toEqual([]);
  await world.board(driver, booking);
  expect([await owedBy(rider), await owedBy(driver)]).toEqual([[], []]);
  await world.setClock(booking.dropoff.at);
  expect([await owedBy(rider), await owedBy(driver)]).toEqual([[booking.id], [booking.id]]);
  await rider.post('/ratings', {bookingId: booking.id, stars: 4});
  expect([await owedBy(rider), await owedBy(driver)]).toEqual([[], [booking.id]]);
  await world.advance(14 * DAY + 1);
  expect(await owedBy(driver)).toEqual([]);
});

test('acceptance check 12: the answers that a phone saves hold the code, and it still works', async () => {
  const {rider, booking, read, goTo, enterCode} = await bookedScene(world);
  const {bookings} = await world.succeeded(rider.get('/me/bookings?when=upcoming'));
  const saved = await read();
  expect(saved).toMatchObject({pickupCode: booking.pickupCode, trip: booking.trip});
  expect(bookings).toMatchObject([{id: booking.id, pickupCode: saved.pickupCode}]);
  // The rider's phone makes no further call.
  await goTo(0);
  expect((await enterCode(saved.pickupCode)).body.status).toBe('boarded');
});
