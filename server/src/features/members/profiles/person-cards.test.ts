import {DAY, type Profile, type Reviews} from '@carpool/core';
import {expect, test, vi} from 'vitest';
import {addPastRatings} from '../../../../test/past-ratings';
import {shareRide} from '../../../../test/shared-ride';
import {useWorld} from '../../../../test/use-world';
import {eraseAccount} from '../accounts/deletion';
import {loadDriverCard, loadPersonCards} from './person-cards';

const world = useWorld();

const cardOf = async (person: {id: string}, viewer = person) =>
  loadDriverCard(world.services, person.id, viewer.id);

test('a new student has the four facts and no invented record', async () => {
  await world.setClock('2027-02-01T03:00:00Z');
  const student = await world.student({name: '李明', year: 'grad'});
  expect(await cardOf(student)).toMatchObject({
    name: '李明',
    year: 'grad',
    school: 'Cornell University',
    ratingAvg: null,
    ratingCount: 0,
    memberSince: '2027-01',
    cancelledTrips: 0,
    rodeTogether: false,
    latestReview: null,
  });
});

test('only people who were in the same car rode together', async () => {
  const driver = await world.driver();
  const [one, two, absent] = [await world.student(), await world.student(), await world.student()];
  const trip = await world.postTrip(driver);
  const boarding = [await world.book(one, trip), await world.book(two, trip, {seat: 3})];
  await world.book(absent, trip, {seat: 4});
  expect((await cardOf(driver, one))?.rodeTogether).toBe(false);

  for (const booking of boarding) await world.board(driver, booking);
  const aboard = [driver, one, two];
  for (const person of [...aboard, absent]) {
    for (const viewer of [...aboard, absent]) {
      expect((await cardOf(person, viewer))?.rodeTogether).toBe(
        person !== viewer && person !== absent && viewer !== absent,
      );
    }
  }
});

test('cancellations count booked trips, once each, for a year', async () => {
  const driver = await world.driver();
  const [one, two] = [await world.student(), await world.student()];
  const [empty, left, booked] = [
    await world.postTrip(driver, {hoursAhead: 72}),
    await world.postTrip(driver, {hoursAhead: 96}),
    await world.postTrip(driver, {hoursAhead: 120}),
  ];
  await world.succeeded(one.post(`/bookings/${(await world.book(one, left)).id}/cancel`));
  await world.book(one, booked);
  await world.book(two, booked, {seat: 3});
  for (const {id} of [empty, left, booked])
    await world.succeeded(driver.post(`/trips/${id}/cancel`));

  await world.advance(364 * DAY);
  expect((await cardOf(driver))?.cancelledTrips).toBe(1);
  await world.advance(2 * DAY);
  expect((await cardOf(driver))?.cancelledTrips).toBe(0);
});

test('twenty cards cost one query, as one card does', async () => {
  const students = await Promise.all(Array.from({length: 20}, () => world.student()));
  const queries = vi.spyOn(world.services.db, 'prepared');
  const ids = students.map(({id}) => id);
  const cards = await loadPersonCards(world.services, {driver: ids, rider: ids}, 'viewer');
  expect([cards.driver.size, cards.rider.size]).toEqual([20, 20]);
  expect(queries).toHaveBeenCalledOnce();
  queries.mockRestore();
});

test('reviews page newest first, naming only a first name, school and month', async () => {
  const driver = await world.driver();
  const rider = await world.student({name: 'Priya Raman', domain: 'umich.edu'});
  const trip = await world.postTrip(driver);
  await addPastRatings(world, {tripId: trip.id, riderId: rider.id, stars: Array(45).fill(5)});

  const {body: profile} = await rider.get<Profile>(`/users/${driver.id}`);
  expect(profile.latestReview).toEqual({
    id: expect.any(String),
    stars: 5,
    comment: 'Ride 45',
    role: 'driver',
    month: '2027-01',
    reviewer: {firstName: 'Priya', school: expect.stringContaining('Michigan')},
  });
  const reviews = [...profile.reviews];
  for (let cursor = profile.nextCursor; cursor;) {
    expect(Buffer.from(cursor, 'base64url').toString()).toBe(`"${reviews.at(-1)?.id}"`);
    const {body} = await rider.get<Reviews>(`/users/${driver.id}/reviews?cursor=${cursor}`);
    reviews.push(...body.reviews);
    cursor = body.nextCursor;
  }
  expect(reviews.map(({comment}) => comment)).toEqual(
    Array.from({length: 45}, (_, index) => `Ride ${45 - index}`),
  );
  expect((await rider.get(`/users/${driver.id}/reviews?cursor=nonsense`)).status).toBe(422);
});

test("a deleted student's profile and words go, and the stars they gave stay", async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const {bookingIds} = await shareRide(world, driver, [rider]);
  await rider.post('/ratings', {bookingId: bookingIds[0], stars: 2, comment: 'I am Sam Rider'});
  await driver.post('/ratings', {bookingId: bookingIds[0], stars: 5});
  await world.services.db
    .updateTable('users')
    .set({deletedAt: new Date()})
    .where('id', '=', rider.id)
    .execute();
  await eraseAccount(world.services, rider.id);

  expect((await driver.get(`/users/${driver.id}`)).body).toMatchObject({
    ratingAvg: 2,
    reviews: [{comment: null, reviewer: {firstName: 'Former student'}}],
  });
  for (const path of [rider.id, `${rider.id}/reviews`, crypto.randomUUID(), 'nobody']) {
    expect((await driver.get(`/users/${path}`)).status).toBe(404);
  }
});
