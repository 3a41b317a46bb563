import {DAY, formatRating, type Booking, type Profile, type Trip} from '@carpool/core';
import {expect, test} from 'vitest';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';
import {hideRating} from './hide-rating';

const world = useWorld();

async function boardedRide() {
  const [driver, rider] = [await world.driver(), await world.student()];
  const {trip, bookingIds} = await shareRide(world, driver, [rider]);
  const profileOf = async ({id}: {id: string}) => (await rider.get<Profile>(`/users/${id}`)).body;
  return {driver, rider, trip, bookingId: bookingIds[0], profileOf};
}

const refusal = (status: number, code: string) => ({status, body: {error: {code}}});

test('acceptance check 11: a rating updates the average, and a second is refused', async () => {
  const {driver, rider, bookingId, profileOf} = await boardedRide();
  expect(await profileOf(driver)).toMatchObject({ratingAvg: null, ratingCount: 0});

  expect(await rider.post('/ratings', {bookingId, stars: 4})).toMatchObject({
    status: 201,
    body: {stars: 4, ratee: {id: driver.id, ratingAvg: 4}},
  });
  expect(await rider.post('/ratings', {bookingId, stars: 1})).toMatchObject(
    refusal(409, 'already_rated'),
  );
  expect(await profileOf(driver)).toMatchObject({ratingAvg: 4, ratingCount: 1});
});

test('each party rates the other in their role, and the booking says who still can', async () => {
  const {driver, rider, bookingId} = await boardedRide();
  await driver.post('/ratings', {bookingId, stars: 3, comment: '  '});

  expect((await driver.get(`/bookings/${bookingId}`)).body).toMatchObject({
    canRate: false,
    myStars: 3,
  });
  expect((await rider.get(`/bookings/${bookingId}`)).body).toMatchObject({
    canRate: true,
    myStars: null,
  });
  expect((await driver.get(`/users/${rider.id}`)).body).toMatchObject({
    asRider: {ratingAvg: 3, ratingCount: 1},
    asDriver: {ratingAvg: null, ratingCount: 0},
    reviews: [{role: 'rider', stars: 3, comment: null}],
    latestReview: null,
  });
});

test('ratings of 5, 5 and 4 read 4.7 on the profile, the trip and the booking', async () => {
  const driver = await world.driver();
  const riders = [await world.student(), await world.student(), await world.student()];
  const {trip, bookingIds} = await shareRide(world, driver, riders);
  for (const [index, rider] of riders.entries()) {
    await rider.post('/ratings', {bookingId: bookingIds[index], stars: [5, 5, 4][index]});
  }
  const profile = (await riders[0].get<Profile>(`/users/${driver.id}`)).body;
  const cards = [
    profile,
    profile.asDriver,
    (await driver.get<Trip>(`/trips/${trip.id}`)).body.driver,
    (await driver.get<Booking>(`/bookings/${bookingIds[0]}`)).body.driver,
  ];
  expect(cards.map(card => formatRating(card.ratingAvg ?? 0))).toEqual(Array(4).fill('4.7'));
  expect(profile.breakdown.map(({count}) => count)).toEqual([2, 1, 0, 0, 0]);
});

test('a booking that never boarded cannot be rated, by either party', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const booking = await world.book(rider, await world.postTrip(driver));
  for (const wait of [0, 4 * DAY]) {
    await world.advance(wait);
    for (const party of [rider, driver]) {
      expect(await party.post('/ratings', {bookingId: booking.id, stars: 1})).toMatchObject(
        refusal(409, 'not_boarded'),
      );
    }
  }
});

test("someone else's booking is not found", async () => {
  const {bookingId} = await boardedRide();
  const stranger = await world.student();
  expect((await stranger.post('/ratings', {bookingId, stars: 1})).status).toBe(404);
});

test('rating closes 14 days after departure', async () => {
  const {driver, rider, bookingId} = await boardedRide();
  await world.advance(14 * DAY);
  expect((await rider.post('/ratings', {bookingId, stars: 5})).status).toBe(201);
  await world.advance(1);
  expect(await driver.post('/ratings', {bookingId, stars: 5})).toMatchObject(
    refusal(409, 'rating_closed'),
  );
  expect((await driver.get(`/bookings/${bookingId}`)).body).toMatchObject({canRate: false});
});

test('cancelling after boarding does not escape a review', async () => {
  const {driver, rider, trip, bookingId} = await boardedRide();
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  expect((await rider.post('/ratings', {bookingId, stars: 1})).status).toBe(201);
});

test('bad stars and comments are refused by field, and use up nothing', async () => {
  const {driver, rider, bookingId, profileOf} = await boardedRide();
  for (const stars of [0, 6, 4.5, '4', null, undefined]) {
    expect(await rider.post('/ratings', {bookingId, stars})).toMatchObject({
      status: 422,
      body: {error: {fields: {stars: 'Choose 1 to 5 stars'}}},
    });
  }
  expect(
    await rider.post('/ratings', {bookingId, stars: 5, comment: 'a'.repeat(501)}),
  ).toMatchObject({status: 422, body: {error: {fields: {comment: 'Use at most 500 characters'}}}});

  const markup = "<b>hi</b>'; --=1+1";
  const comment = markup + '🚗'.repeat(500 - markup.length);
  expect((await rider.post('/ratings', {bookingId, stars: 5, comment})).status).toBe(201);
  expect((await profileOf(driver)).latestReview?.comment).toBe(comment);
});

test('a hidden rating leaves the averages and reviews, once, and cannot be given again', async () => {
  const {driver, rider, bookingId, profileOf} = await boardedRide();
  const rating = await rider.post<{id: string}>('/ratings', {bookingId, stars: 1, comment: 'Rude'});
  await hideRating(world.services, rating.body.id);
  await hideRating(world.services, rating.body.id);

  const none = {ratingAvg: null, ratingCount: 0};
  expect(await profileOf(driver)).toMatchObject({
    ...none,
    asDriver: none,
    reviews: [],
    latestReview: null,
  });
  expect((await rider.post('/ratings', {bookingId, stars: 1})).status).toBe(409);
  for (const unknown of ['nonsense', crypto.randomUUID()]) {
    await expect(hideRating(world.services, unknown)).rejects.toMatchObject({status: 404});
  }
});
