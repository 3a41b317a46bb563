import {dayIn, HOUR, MINUTE} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

/** A student who wants Binghamton to Scranton on the day of the trips that `post` makes. */
async function waiting() {
  const student = await world.student();
  const {departAt} = world.tripBody('');
  const [origin, dest] = ['Binghamton, NY', 'Scranton, PA'].map(name => world.place(name).id);
  const date = dayIn(departAt, 'America/New_York');
  const alert = await world.succeeded(student.post('/alerts', {origin, dest, date}));
  async function post() {
    const driver = await world.driver();
    const trip = await world.postTrip(driver, {departAt});
    await world.advance(0);
    return {driver, id: trip.id};
  }
  const mailedTrips = async () =>
    (await world.mailTo(student.email))
      .map(({text}) => [...text.matchAll(/\/trips\/([\w-]+)/g)].map(([, id]) => id))
      .reverse();
  return {student, alert, origin, dest, post, mailedTrips};
}

test("a ride is mailed at once, with the driver's card, the fare and her own stops", async () => {
  const {student, origin, dest, post} = await waiting();
  const {id} = await post();
  const [mail, ...others] = await world.mailTo(student.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('New ride: Binghamton to Scranton');
  expect(mail.text).toMatch(/\$40 a seat\. Dana Driver, junior at Cornell University, new driver/);
  const stops = new URLSearchParams({pickupId: origin, dropoffId: dest});
  expect(mail.text).toContain(`/app/trips/${id}?${stops}\n`);
});

test('further rides go in one mail an hour, until an hour brings none', async () => {
  const {student, post, mailedTrips} = await waiting();
  const [first, second] = [await post(), await post()];
  await world.advance(59 * MINUTE);
  const third = await post();
  expect(await mailedTrips()).toEqual([[first.id]]);
  await world.advance(MINUTE);
  expect((await world.mailTo(student.email))[0].subject).toBe('2 more rides that you want');

  const fourth = await post();
  expect(await mailedTrips()).toHaveLength(2);
  await world.advance(HOUR);
  await world.advance(HOUR);
  const fifth = await post();
  expect(await mailedTrips()).toEqual([[first.id], [second.id, third.id], [fourth.id], [fifth.id]]);
});

test('a held ride is left out once she has seen it, or it is cancelled or its driver blocked', async () => {
  const {student, post, mailedTrips} = await waiting();
  const first = await post();
  await post();
  await student.post('/notices/read', {upTo: (await student.get('/notices')).body.notices[0].id});
  const [cancelled, blocked, open] = [await post(), await post(), await post()];
  await world.succeeded(cancelled.driver.post(`/trips/${cancelled.id}/cancel`));
  await world.succeeded(student.put(`/blocks/${blocked.driver.id}`));
  await world.advance(HOUR);
  expect(await mailedTrips()).toEqual([[first.id], [open.id]]);
});

test('held rides are dropped with their alert, or when she turns this mail off', async () => {
  const [removed, muted] = [await waiting(), await waiting()];
  const first = await removed.post();
  await removed.post();
  await removed.student.delete(`/alerts/${removed.alert.id}`);
  await muted.student.patch('/me/mail', {alerts: false});
  await world.advance(HOUR);
  for (const {mailedTrips} of [removed, muted]) expect(await mailedTrips()).toEqual([[first.id]]);
});
