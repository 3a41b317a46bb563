import {MINUTE, shift, type Notices} from '@carpool/core';
import {expect, test} from 'vitest';
import {bookedScene} from '../../../test/money-scene';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

async function countsOf(...people) {
  const counts = [];
  for (const person of people) {
    const {body} = await person.get('/me');
    counts.push(body.ridesAsDriver + body.ridesAsRider);
  }
  return counts;
}

const ratingNotices = async person =>
  ((await person.get('/notices')).body as Notices).notices.filter(({kind}) => kind === 'rating');

test('a ride counts when it is over, and a trip once for its driver', async () => {
  const {driver, rider, trip, enterCode, goTo, endTrip} = await bookedScene(world);
  const [friend, late] = [await world.student(), await world.student()];
  const [second, third] = [
    await world.book(friend, trip, {seat: 3}),
    await world.book(late, trip, {seat: 4}),
  ];
  await goTo(-1);
  await enterCode();
  await world.board(driver, second);
  expect(await countsOf(driver, rider, friend, late)).toEqual([0, 0, 0, 0]);
  await endTrip('complete');
  await endTrip('complete');
  expect(await countsOf(driver, rider, friend, late)).toEqual([1, 1, 1, 0]);
  await world.board(driver, third);
  expect(await countsOf(driver, rider, friend, late)).toEqual([1, 1, 1, 1]);
});

test('a trip cancelled after boarding counts for nobody', async () => {
  const {driver, rider, booking, endTrip, goTo} = await bookedScene(world);
  await world.board(driver, booking);
  await endTrip('cancel');
  await goTo(13);
  expect(await countsOf(driver, rider)).toEqual([0, 0]);
});

test('nobody hears of a rating, or is asked for one, before the drop-off', async () => {
  const {driver, rider, trip, booking, endTrip} = await bookedScene(world);
  const friend = await world.student();
  const second = await world.book(friend, trip, {seat: 3});
  for (const each of [booking, second]) await world.board(driver, each);
  await world.succeeded(rider.post('/ratings', {bookingId: booking.id, stars: 1}));
  await endTrip('complete');
  await world.setClock(shift(new Date(booking.dropoff.at), -MINUTE));
  for (const person of [driver, rider, friend]) expect(await ratingNotices(person)).toEqual([]);

  await world.advance(MINUTE);
  expect(await ratingNotices(rider)).toEqual([]);
  expect(await ratingNotices(friend)).toMatchObject([{path: `bookings/${second.id}/rate`}]);
  expect(await ratingNotices(driver)).toMatchObject([{path: `drive/${trip.id}`}]);

  await friend.post('/ratings', {bookingId: second.id, stars: 5});
  expect((await ratingNotices(driver))[0].title).toBe('You have a new rating');
  await driver.post('/ratings', {bookingId: second.id, stars: 5});
  expect((await ratingNotices(friend))[0].title).toBe('Dana rated your ride');
});
