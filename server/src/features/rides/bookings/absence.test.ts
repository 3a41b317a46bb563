import {DAY, HOUR, MINUTE, shift} from '@carpool/core';
import {expect, test} from 'vitest';
import {accountCalls} from '../../../../test/accounts';
import {deletionCalls} from '../../../../test/deletion';
import {bookedScene, refusal, subjectsFor} from '../../../../test/money-scene';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();

const say = (person, {id}) => person.post(`/bookings/${id}/absence`);

/** The missed trips and missed rides that a stranger sees. */
async function marksOf({id}) {
  const {body} = await (await world.student()).get(`/users/${id}`);
  return [body.missedTrips, body.missedRides];
}

const reportsOn = ({id}) =>
  world.services.db.selectFrom('reports').selectAll().where('bookingId', '=', id).execute();

test("an undisputed claim goes on the driver's card after 48 hours, for a year", async () => {
  const {driver, rider, booking, goTo, read} = await bookedScene(world);
  await goTo(0.5);
  await say(rider, booking);
  expect((await say(rider, booking)).body).toMatchObject({
    status: 'held',
    refundCents: 0,
    absence: {absent: 'driver', disputed: false, counts: false},
  });
  const told = (await subjectsFor(world, driver)).filter(subject => subject.includes('come'));
  expect(told).toEqual(["Sam says you didn't come"]);

  await world.advance(48 * HOUR - 1);
  expect(await marksOf(driver)).toEqual([0, 0]);
  await world.advance(1);
  expect(await say(driver, booking)).toMatchObject(refusal(409, 'dispute_closed'));
  expect(await read()).toMatchObject({refundCents: 4000, absence: {counts: true}});
  expect((await world.postTrip(driver)).driver.missedTrips).toBe(1);
  expect(await marksOf(rider)).toEqual([0, 0]);

  await world.advance(362 * DAY);
  expect(await marksOf(driver)).toEqual([1, 0]);
  await world.advance(DAY);
  expect(await marksOf(driver)).toEqual([0, 0]);
});

test("a rider's missed ride reaches her next driver, even if she deletes and rejoins", async () => {
  const {driver, rider, booking, goTo} = await bookedScene(world);
  await goTo(47);
  await world.succeeded(say(driver, booking));
  await deletionCalls(world).leave(rider);
  await world.advance(2 * DAY);
  const back = await accountCalls(world).join(rider.email);
  const {id} = await world.book(back, await world.postTrip(driver));
  expect((await driver.get(`/bookings/${id}`)).body.rider).toMatchObject({
    missedRides: 1,
    missedTrips: 0,
  });
});

test("a claim is open from 30 minutes after the rider's own pickup until 48 hours after departure", async () => {
  const {driver, rider, trip, booking, goTo} = await bookedScene(world);
  const later = await world.student();
  const onTheWay = await world.book(later, trip, {seat: 3, pickupId: trip.stops[3].place.id});
  const opensAt = shift(new Date(onTheWay.pickup.at), 30 * MINUTE);
  expect(onTheWay.absenceOpensAt).toBe(opensAt.toISOString());
  await world.setClock(shift(opensAt, -1));
  for (const side of [later, driver]) {
    expect(await say(side, onTheWay)).toMatchObject(refusal(409, 'absence_not_open'));
  }
  await world.advance(1);
  expect((await say(later, onTheWay)).status).toBe(200);
  expect((await say(later, booking)).status).toBe(404);
  await goTo(48);
  expect(await say(rider, booking)).toMatchObject(refusal(409, 'absence_closed'));
});

test('a disputed claim becomes one report, and counts only once a second rider makes it', async () => {
  const {driver, rider, trip, booking, goTo} = await bookedScene(world);
  const other = await world.student();
  const second = await world.book(other, trip, {seat: 3});
  await goTo(1);
  await say(rider, booking);
  await say(driver, booking);
  expect((await say(driver, booking)).body.absence).toMatchObject({
    absent: 'driver',
    disputed: true,
  });
  expect(await reportsOn(booking)).toMatchObject([
    {reporterId: rider.id, reportedId: driver.id, reason: 'no_show'},
  ]);
  expect((await subjectsFor(world, rider))[0]).toBe('Dana disputes the missed ride');
  await goTo(60);
  expect(await marksOf(driver)).toEqual([0, 0]);

  await goTo(47);
  await say(other, second);
  await say(driver, second);
  await goTo(100);
  expect(await marksOf(driver)).toEqual([1, 0]);
});

test('two riders who dispute their claims both stay unmarked', async () => {
  const {driver, rider, trip, booking, goTo} = await bookedScene(world);
  const other = await world.student();
  const second = await world.book(other, trip, {seat: 3});
  await goTo(1);
  for (const [person, seat] of [
    [rider, booking],
    [other, second],
  ]) {
    await say(driver, seat);
    await say(person, seat);
  }
  await goTo(60);
  for (const person of [driver, rider, other]) expect(await marksOf(person)).toEqual([0, 0]);
});

test('entering the code withdraws a claim, and allows no other', async () => {
  const {driver, rider, booking, goTo, enterCode} = await bookedScene(world);
  await goTo(1);
  await say(rider, booking);
  expect((await enterCode()).body).toMatchObject({absence: null, absenceOpensAt: null});
  expect(await say(driver, booking)).toMatchObject(refusal(409, 'already_boarded'));
  await goTo(60);
  expect(await marksOf(driver)).toEqual([0, 0]);
});

test.each([
  [-1, 409],
  [0.1, 200],
])('a rider removed %d hours after her pickup time gets %d', async (hours, status) => {
  const {driver, rider, booking, goTo} = await bookedScene(world);
  await goTo(hours);
  await world.succeeded(driver.post(`/bookings/${booking.id}/remove`));
  await goTo(1);
  expect((await say(rider, booking)).status).toBe(status);
});

test('a cancelled trip is marked as that, and takes no claim', async () => {
  const {rider, booking, goTo, endTrip} = await bookedScene(world);
  await goTo(1);
  await endTrip('cancel');
  expect(await say(rider, booking)).toMatchObject(refusal(409, 'booking_ended'));
});
