import {HOUR, type Profile} from '@carpool/core';
import {expect, test} from 'vitest';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';

const world = useWorld({postgres: true});
const RIDES = 8;

test('averages stay exact when everyone rates everyone, twice over, at once', async () => {
  const people = await Promise.all(Array.from({length: 4}, () => world.driver()));
  const ratings = [];
  const tripEnds = [];
  for (let ride = 0; ride < RIDES; ride++) {
    const driver = people[ride % people.length]!;
    const riders = people.filter(person => person !== driver);
    const {trip, bookingIds} = await shareRide(world, driver, riders);
    await world.advance(HOUR);
    tripEnds.push(() => driver.post(`/trips/${trip.id}/complete`));
    for (const [index, rider] of riders.entries()) {
      const bookingId = bookingIds[index];
      ratings.push(
        {by: rider, of: driver, asDriver: true, body: {bookingId, stars: 1 + ((ride + index) % 5)}},
        {by: driver, of: rider, body: {bookingId, stars: 1 + ((ride * index) % 5)}},
      );
    }
  }

  const [completions, replies] = await Promise.all([
    Promise.all(tripEnds.map(complete => complete())),
    Promise.all(
      ratings.map(({by, body}) =>
        Promise.all([by.post('/ratings', body), by.post('/ratings', body)]),
      ),
    ),
  ]);

  expect(completions.filter(({status}) => status >= 500)).toEqual([]);
  for (const pair of replies) expect(pair.map(({status}) => status).sort()).toEqual([201, 409]);
  const onlooker = await world.student();
  for (const person of people) {
    const stars = ratings.filter(({of}) => of === person).map(({body}) => body.stars);
    const {body: profile} = await onlooker.get<Profile>(`/users/${person.id}`);
    expect(profile.ratingCount).toBe(stars.length);
    expect(profile.ratingAvg).toBeCloseTo(stars.reduce((a, b) => a + b) / stars.length, 12);
    const given = ratings
      .filter(({of, asDriver}) => of === person && asDriver)
      .map(({body}) => body.stars);
    // Each rider rated equally often, so the mean of their means is the plain mean.
    expect(profile.driverRaters).toBe(people.length - 1);
    expect(profile.driverRatingAvg).toBeCloseTo(given.reduce((a, b) => a + b) / given.length, 12);
    for (const bar of profile.breakdown) {
      expect(bar.count).toBe(stars.filter(given => given === bar.stars).length);
    }
  }
});
