import type {Profile, Rating} from '@carpool/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addPastRatings} from '../../../test/past-ratings';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';
import {hideRating} from './hide-rating';

const world = useWorld();

const profileOf = async (person, viewer = person): Promise<Profile> =>
  (await viewer.get(`/users/${person.id}`)).body;

test("a friend's five 5s and a stranger's 1 make 3.0 from 2 riders", async () => {
  const [dana, friend, stranger] = [
    await world.driver(),
    await world.student(),
    await world.student(),
  ];
  const {trip, bookingIds} = await shareRide(world, dana, [stranger]);
  await addPastRatings(world, {tripId: trip.id, riderId: friend.id, stars: Array(5).fill(5)});
  expect(await profileOf(dana)).toMatchObject({driverRatingAvg: 5, driverRaters: 1});

  const {body} = await stranger.post<Rating>('/ratings', {bookingId: bookingIds[0], stars: 1});
  expect(body.ratee).toMatchObject({driverRatingAvg: 3, driverRaters: 2, ratingAvg: 26 / 6});

  await hideRating(world.services, body.id);
  expect(await profileOf(dana)).toMatchObject({driverRatingAvg: 5, driverRaters: 1});
});

test("the driver rating is the mean of the riders' means, whichever ratings are hidden", async () => {
  const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;
  const riders = [await world.student(), await world.student(), await world.student()];
  const starsOfOne = fc.array(fc.integer({min: 1, max: 5}), {maxLength: 7});
  const given = fc.tuple(starsOfOne, starsOfOne, starsOfOne);
  await fc.assert(
    fc.asyncProperty(given, fc.integer({min: 1, max: 5}), async (starsBy, hidden) => {
      const dana = await world.driver();
      const tripId = (await world.postTrip(dana)).id;
      for (const [at, stars] of starsBy.entries()) {
        await addPastRatings(world, {tripId, riderId: riders[at].id, stars});
      }
      await world.services.db
        .updateTable('ratings')
        .set({hiddenAt: new Date()})
        .where('rateeId', '=', dana.id)
        .where('stars', '=', hidden)
        .execute();
      const left = starsBy.map(all => all.filter(n => n !== hidden)).filter(all => all.length);
      expect(await profileOf(dana)).toMatchObject({
        driverRaters: left.length,
        driverRatingAvg: left.length ? expect.closeTo(mean(left.map(mean)), 12) : null,
      });
    }),
    {seed: 15, numRuns: 12},
  );
});
