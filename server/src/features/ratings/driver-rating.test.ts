import {DAY, dayIn, type Profile, type Rating} from '@carpool/core';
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

test('one star as a driver and four 5s as a passenger read 1.0 on every ride', async () => {
  const [dana, host, sam] = [await world.driver(), await world.driver(), await world.student()];
  const [driven] = (await shareRide(world, dana, [sam])).bookingIds;
  await sam.post('/ratings', {bookingId: driven, stars: 1, comment: 'Reckless'});
  let ridden;
  for (let ride = 0; ride < 4; ride++) {
    await world.advance(DAY);
    [ridden] = (await shareRide(world, host, [dana])).bookingIds;
    await host.post('/ratings', {bookingId: ridden, stars: 5, comment: 'Lovely passenger'});
  }
  const trip = await world.postTrip(dana);
  const asDriver = {ratingAvg: 4.2, driverRatingAvg: 1, driverRaters: 1};
  const featured = {...asDriver, latestReview: {comment: 'Reckless'}};
  const date = dayIn(trip.departAt, trip.origin.timeZone);
  const search = `/trips?${new URLSearchParams({origin: trip.origin.id, dest: trip.dest.id, date})}`;
  const listed = async (filter = '') =>
    (await sam.get(search + filter)).body.trips.filter(({id}) => id === trip.id);

  expect(await listed()).toMatchObject([{driver: asDriver}]);
  expect(await listed('&minRating=4')).toEqual([]);
  expect((await sam.get(`/trips/${trip.id}`)).body.driver).toMatchObject(featured);
  expect((await world.book(sam, trip)).driver).toMatchObject(featured);
  expect((await host.get(`/bookings/${ridden}`)).body.rider.latestReview.role).toBe('rider');
});
