import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {bookedScene} from '../../../test/money-scene';
import {useMoneyWorld} from '../../../test/use-money-world';
import {hide, refund, reinstate, suspend} from './disputes';

const world = useMoneyWorld();
const rowsOf = async (view: string, bookingId: string) =>
  (
    await sql`select * from ${sql.table(view)} where booking_id = ${bookingId}`.execute(
      world.services.db,
    )
  ).rows;

test("a refund shows in the booking's story, and can't be given twice", async () => {
  const {booking, driver} = await bookedScene(world);
  await world.board(driver, booking);
  expect(await refund(world.services, booking.id)).toContain('$40.00');
  expect(await rowsOf('booking_story', booking.id)).toEqual(
    expect.arrayContaining(
      ['booked', 'hold', 'boarded'].map(event => expect.objectContaining({event})),
    ),
  );
  expect(await rowsOf('stuck_payments', booking.id)).toEqual([]);
  await expect(refund(world.services, booking.id)).rejects.toThrow('nothing to refund');
});

test('a refunded rider is not promised the fare again when the trip is cancelled', async () => {
  const {booking, driver, rider, trip} = await bookedScene(world);
  await world.board(driver, booking);
  await refund(world.services, booking.id);
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  const {notices} = await world.succeeded(rider.get('/notices'));
  expect(notices.filter(({body}) => body.includes('$40.00 back'))).toHaveLength(1);
});

test('a reported student is suspended and reinstated by address', async () => {
  const {booking, driver, rider, holdStates} = await bookedScene(world);
  await world.services.db
    .insertInto('reports')
    .values({
      reporterId: rider.id,
      reportedId: driver.id,
      bookingId: booking.id,
      reason: 'other',
      createdAt: world.clock.now(),
    })
    .execute();
  await suspend(world.services, driver.email.toUpperCase());
  expect((await driver.get('/me')).status).toBe(401);
  expect(await holdStates()).toEqual(['voided']);
  await reinstate(world.services, driver.email);
  expect(await rowsOf('open_reports', booking.id)).toMatchObject([
    {reportedEmail: driver.email, suspendedAt: null, reportsAgainst: 1},
  ]);
});

test('an unknown subject is named', async () => {
  await expect(refund(world.services, 'x')).rejects.toThrow('that booking');
  await expect(hide(world.services, 'x')).rejects.toThrow('that rating');
  await expect(suspend(world.services, 'x@cornell.edu')).rejects.toThrow('No account');
});

test('a declined card is stuck until the rider gives another', async () => {
  const {booking, goTo, giveCard} = await bookedScene(world, {
    hoursAhead: 7 * 24,
    cardToken: 'tok_declines_later',
  });
  await goTo(-72);
  expect(await rowsOf('stuck_payments', booking.id)).toMatchObject([{problem: 'card declined'}]);
  await giveCard('tok_ok');
  expect(await rowsOf('stuck_payments', booking.id)).toEqual([]);
});
