import {HOUR, MINUTE, shift} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {sendReminders} from './send-reminders';

const world = useWorld();

const remindersOf = async ({email}) =>
  (await world.mailTo(email)).filter(({subject}) => subject.startsWith('Reminder'));
const hoursBefore = ({departAt}, hours) => world.setClock(shift(new Date(departAt), -hours * HOUR));

test('both sides are reminded once, the day before, each of their own stops', async () => {
  const [driver, sam, kim] = [
    await world.driver(),
    await world.student(),
    await world.student({name: 'Kim Lee'}),
  ];
  const trip = await world.postTrip(driver, {departAt: '2027-02-04T15:00:00Z'});
  const [pickupId, dropoffId] = ['Binghamton, NY', 'Scranton, PA'].map(
    name => world.place(name).id,
  );
  const booking = await world.book(sam, trip, {pickupId, dropoffId});
  await world.book(kim, trip, {seat: 3});
  await kim.patch('/me/mail', {reminders: false});
  await hoursBefore(trip, 25);
  expect(await remindersOf(sam)).toEqual([]);
  await hoursBefore(trip, 24);
  await sendReminders(world.services, trip.id);

  const [[forSam, ...again], [forDana]] = [await remindersOf(sam), await remindersOf(driver)];
  expect(forSam.subject).toBe('Reminder: your ride to Scranton');
  expect(forSam.text).toMatch(/^Dana picks you up in Binghamton on Thu, Feb 4, about 10:55 AM EST/);
  expect(forSam.text).toContain(`/app/bookings/${booking.id}\n`);
  expect(forDana.text).toMatch(
    /Pick up Kim in Ithaca on Thu, Feb 4, 10:00 AM EST.\nPick up Sam in Binghamton/,
  );
  expect([again, await remindersOf(kim)]).toEqual([[], []]);
});

test('nobody is reminded of a ride that is off', async () => {
  const [driver, quitter] = [await world.driver(), await world.driver()];
  const [left, removed, stranded] = [
    await world.student(),
    await world.student(),
    await world.student(),
  ];
  const [trip, cancelled] = [await world.postTrip(driver), await world.postTrip(quitter)];
  await world.succeeded(left.post(`/bookings/${(await world.book(left, trip)).id}/cancel`));
  await world.succeeded(driver.post(`/bookings/${(await world.book(removed, trip)).id}/remove`));
  await world.book(stranded, cancelled);
  await world.succeeded(quitter.post(`/trips/${cancelled.id}/cancel`));
  await hoursBefore(trip, 24);
  for (const student of [left, removed, stranded, quitter])
    expect(await remindersOf(student)).toEqual([]);
  expect((await remindersOf(driver))[0].text).toContain('Nobody has booked yet');
});

test.each([
  [120, 1],
  [48, 1],
  [10, 0],
])('a trip moved to %i hours ahead gets %i reminder, by its new time', async (hours, count) => {
  const driver = await world.driver();
  const {id} = await world.postTrip(driver);
  const departAt = shift(world.clock.now(), hours * HOUR);
  await world.succeeded(driver.patch(`/trips/${id}`, {departAt}));
  if (count > 0) await hoursBefore({departAt}, 25);
  expect(await remindersOf(driver)).toEqual([]);
  await world.setClock(shift(departAt, -MINUTE));
  expect(await remindersOf(driver)).toHaveLength(count);
});

test('a reminder that comes due only after departure is dropped', async () => {
  const driver = await world.driver();
  await hoursBefore(await world.postTrip(driver), 0);
  expect(await remindersOf(driver)).toEqual([]);
});
