import {DAY, type Profile} from '@carpool/core';
import {expect, test} from 'vitest';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

async function ratedOneStar() {
  const [dana, sam, other] = [await world.driver(), await world.student(), await world.student()];
  const [bookingId] = (await shareRide(world, dana, [sam])).bookingIds;
  await world.succeeded(sam.post('/ratings', {bookingId, stars: 1, comment: 'Reckless'}));
  const seenBy = async viewer => {
    const profile: Profile = (await viewer.get(`/users/${dana.id}`)).body;
    const {reviews} = (await viewer.get(`/users/${dana.id}/reviews`)).body;
    return {...profile, paged: reviews, oneStars: profile.breakdown.at(-1)?.count};
  };
  return {dana, sam, other, bookingId, seenBy};
}

const review = {stars: 1, comment: 'Reckless', reviewer: {firstName: 'Sam'}};
const SHOWN = {
  reviews: [review],
  paged: [review],
  latestReview: review,
  oneStars: 1,
  withheldReviews: 0,
};
const WITHHELD = {reviews: [], paged: [], latestReview: null, oneStars: 0, withheldReviews: 1};

test('others see a review at once, and its subject only the averages until rating back', async () => {
  const {dana, sam, other, bookingId, seenBy} = await ratedOneStar();
  for (const viewer of [sam, other]) expect(await seenBy(viewer)).toMatchObject(SHOWN);
  expect(await seenBy(dana)).toMatchObject({...WITHHELD, ratingAvg: 1, driverRatingAvg: 1});

  await dana.post('/ratings', {bookingId, stars: 4});
  expect(await seenBy(dana)).toMatchObject(SHOWN);
  expect((await sam.get(`/users/${sam.id}`)).body).toMatchObject({reviews: [{stars: 4}]});
});

test('a review shows to its subject exactly when rating back has closed', async () => {
  const {dana, bookingId, seenBy} = await ratedOneStar();
  await world.advance(14 * DAY);
  expect(await seenBy(dana)).toMatchObject(WITHHELD);
  await world.advance(1);
  expect(await seenBy(dana)).toMatchObject(SHOWN);
  expect((await dana.post('/ratings', {bookingId, stars: 1})).status).toBe(409);
});

test('a block neither stops nor hides a review', async () => {
  const {dana, sam, other, bookingId, seenBy} = await ratedOneStar();
  await dana.put(`/blocks/${sam.id}`);
  await sam.put(`/blocks/${dana.id}`);
  expect((await dana.post('/ratings', {bookingId, stars: 2})).status).toBe(201);
  for (const viewer of [dana, sam, other]) expect(await seenBy(viewer)).toMatchObject(SHOWN);
});
