import {expect, test} from 'vitest';
import {isSigned} from '../../src/features/members/profiles/photos';
import {useRestoring} from './open-restored';
import {readReleases} from './releases';

const {openRestored} = useRestoring();

/** As release 1.0.0 would store it: the rider boards again, rates at once, and reports the driver. */
const secondRide = (bookingId: string) => `
  update bookings set status = 'boarded', boarded_at = depart_at where id = '${bookingId}';
  update users set rides_as_rider = rides_as_rider + (users.id = rider_id)::int,
    rides_as_driver = rides_as_driver + (users.id = driver_id)::int
    from bookings where bookings.id = '${bookingId}';
  insert into ratings (booking_id, rater_id, ratee_id, role, stars, comment, created_at)
    select id, rider_id, driver_id, 'driver', 1, 'Late' || repeat(E'\\n ', 200) || 'again', depart_at
    from bookings where id = '${bookingId}';
  insert into reports (reporter_id, reported_id, reason, created_at)
    select rider_id, driver_id, 'other', depart_at from bookings where id = '${bookingId}'`;

test("release 1.0.0's ratings, ride counts, reports and photos follow today's rules", async () => {
  const {dump, facts} = readReleases().find(({version}) => version === '1.0.0')!;
  const world = await openRestored(dump, facts, secondRide(facts.upcoming.id));
  world.clock.set(new Date(facts.upcoming.departAt));
  const [rider, driver] = [facts.rider, facts.driver].map(({token}) => world.clientFor(token));
  const cards = async () => (await rider.get(`/bookings/${facts.upcoming.id}`)).body;

  expect(await cards()).toMatchObject({
    driver: {
      ratingCount: 2,
      driverRatingAvg: 2.5,
      driverRaters: 1,
      ridesAsDriver: 1,
      latestReview: {comment: 'Late\n\n again'},
    },
    rider: {ridesAsRider: 1},
  });
  const kept = await world.services.db
    .selectFrom('reportMessages')
    .select('body')
    .orderBy('messageId')
    .execute();
  expect(kept.map(({body}) => body)).toEqual(facts.messages);

  await world.succeeded(driver.post(`/trips/${facts.upcoming.tripId}/complete`));
  expect(await cards()).toMatchObject({driver: {ridesAsDriver: 2}, rider: {ridesAsRider: 2}});

  await world.workers.runDue();
  const {photoUrl} = (await driver.get('/me')).body;
  expect(isSigned(world.services.secrets, photoUrl.split('/').at(-1))).toBe(true);
  for (const url of [photoUrl, facts.photo.url])
    expect((await world.app.inject({url})).statusCode).toBe(200);
});
