import {DAY, MINUTE} from '@carpool/core';
import {sql} from 'kysely';
import {describe, expect, test, vi} from 'vitest';
import {checkMoney} from '../../../../test/money-invariants';
import {
  bookedScene,
  holdsFor,
  postedScene,
  refusal,
  subjectsFor,
} from '../../../../test/money-scene';
import {Crash, dyingServices} from '../../../../test/simulation/mishaps';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {enterCode as board} from '../bookings/enter-code';
import {bookSeat} from '../bookings/book';
import {cancelTrip} from '../trips/end-trip';
import {withdrawFromRides} from '../bookings/withdraw';

const world = useMoneyWorld();
const gatewayCall = name => vi.spyOn(world.services.gateway, name);

describe('a hold that would lapse', () => {
  test('is replaced 72 hours ahead, the new one before the old is voided', async () => {
    const {goTo, holdStates} = await bookedScene(world, {hoursAhead: 8 * 24});
    await goTo(-72.1);
    expect(await holdStates()).toEqual(['held']);
    gatewayCall('void').mockRejectedValue(new Error('Down'));
    await goTo(-72);
    expect(await holdStates()).toEqual(['held', 'held']);
    vi.restoreAllMocks();
    await goTo(-71);
    expect(await holdStates()).toEqual(['voided', 'held']);
  });

  test('is replaced after it has lapsed, even when the clock jumps to departure', async () => {
    const {goTo, holdStates, enterCode} = await bookedScene(world, {hoursAhead: 30 * 24});
    await goTo(0);
    await enterCode();
    expect(await holdStates()).toEqual(['lapsed', 'captured']);
  });

  test('is not replaced when the clock jumps past the whole trip', async () => {
    const {goTo, holdStates, read} = await bookedScene(world, {hoursAhead: 30 * 24});
    await goTo(100);
    expect([(await read()).status, await holdStates()]).toEqual(['no_show', ['lapsed']]);
  });

  const declinesLater = {hoursAhead: 7 * 24, cardToken: 'tok_declines_later'};

  test('asks for another card if declined, and goes on with it', async () => {
    const {goTo, read, giveCard, holdStates, rider} = await bookedScene(world, declinesLater);
    await goTo(-72);
    expect((await read()).needsCardBy).toBe('2027-02-06T15:00:00.000Z');
    expect((await subjectsFor(world, rider))[0]).toBe('Add a card to keep your seat');
    expect(await giveCard('tok_declined')).toMatchObject(refusal(402, 'card_declined'));
    expect((await giveCard('tok_timeout')).status).toBe(202);
    await goTo(-71);
    expect((await read()).needsCardBy).toBeNull();
    expect((await giveCard('tok_ok')).status).toBe(200);
    await goTo(-1);
    expect((await read()).status).toBe('held');
    expect(await holdStates()).toEqual(['voided', 'voided', 'held']);
  });

  test('ends the booking at no cost if no card comes by 48 hours ahead', async () => {
    const {goTo, read, giveCard, holdStates} = await bookedScene(world, declinesLater);
    await goTo(-72);
    await goTo(-48);
    expect(await read()).toMatchObject({
      status: 'expired',
      refundCents: 4000,
      trip: {seatsFree: 4},
    });
    expect(await holdStates()).toEqual(['voided']);
    expect(await giveCard('tok_ok')).toMatchObject(refusal(409, 'card_fixed'));
  });
});

describe('a capture', () => {
  test('that times out boards the rider, and is paid out only once it lands', async () => {
    const {goTo, enterCode, endTrip, payouts} = await bookedScene(world);
    await goTo(0);
    gatewayCall('capture').mockRejectedValue(new Error('Down'));
    expect((await enterCode()).body.status).toBe('boarded');
    await endTrip('complete');
    expect(await payouts()).toMatchObject({payouts: [], owedCents: 0});
    vi.restoreAllMocks();
    await world.advance(MINUTE);
    expect((await payouts()).paidCents).toBe(3600);
  });

  test('that is declined is made on a new hold of the same card', async () => {
    const {goTo, enterCode, holdStates} = await bookedScene(world);
    await goTo(0);
    gatewayCall('capture').mockResolvedValueOnce({status: 'declined'});
    await enterCode();
    expect(await holdStates()).toEqual(['voided', 'captured']);
  });

  test('that never goes through is given up after a week, and the driver is told', async () => {
    const scene = await bookedScene(world, {cardToken: 'tok_declines_later'});
    await scene.goTo(0);
    gatewayCall('capture').mockResolvedValueOnce({status: 'declined'});
    await scene.enterCode();
    for (let day = 0; day < 7; day++) await world.advance(DAY);
    expect(await subjectsFor(world, scene.driver)).toContain("We couldn't charge Sam");
    expect((await scene.payouts()).payouts).toEqual([]);
  });

  test('that lands after the driver deleted their account still reaches their bank', async () => {
    const {goTo, enterCode, driver, payouts} = await bookedScene(world);
    const {db} = world.services;
    await goTo(0);
    gatewayCall('capture').mockRejectedValue(new Error('Down'));
    await enterCode();
    await withdrawFromRides(world.services, driver.id, 'deleted');
    await sql`update users set payout_account_id = null where id = ${driver.id}`.execute(db);
    vi.restoreAllMocks();
    await world.advance(MINUTE);
    expect((await payouts()).paidCents).toBe(3600);
  });
});

test('a failed payout waits for a working bank account, then is paid once', async () => {
  const {driver, booking, goTo, payouts} = await bookedScene(world, {bankToken: 'btok_failing'});
  const connect = bankToken => driver.put('/me/payout-account', {bankToken});
  await world.board(driver, booking);
  await goTo(12);
  const failed = {payouts: [{status: 'failed'}], bank: 'failing', owedCents: 3600, paidCents: 0};
  expect(await payouts()).toMatchObject(failed);
  expect((await subjectsFor(world, driver))[0]).toBe('Your bank refused a $36.00 payout');
  expect((await connect('000123456789')).body.error.fields).toHaveProperty('bankToken');
  await connect('btok_failing');
  expect(await payouts()).toMatchObject(failed);
  for (let times = 0; times < 2; times++) {
    expect((await connect('btok_ok')).body.hasPayoutAccount).toBe(true);
  }
  expect(await payouts()).toMatchObject({
    payouts: [{bookingId: booking.id, amountCents: 3600, status: 'paid', reason: 'ride'}],
    bank: 'connected',
    owedCents: 0,
    paidCents: 3600,
  });
  expect((await (await world.student()).get('/payouts')).body.bank).toBe('missing');
});

// Each request's first transaction has committed after two reads of the clock.
test.each([2, 3, 4, 5])('deadlines finish what a crash at point %i left', async point => {
  const {driver, rider, trip} = await postedScene(world, {hoursAhead: 2});
  const {services} = world;
  async function crashing(act) {
    await act(dyingServices(services, point)).catch(error => expect(error).toBeInstanceOf(Crash));
    await checkMoney(services.db);
    await world.advance(0);
  }
  const request = {tripId: trip.id, riderId: rider.id, seat: 2, cardToken: 'tok_ok'};
  await crashing(dying => bookSeat(dying, request));
  const [{id, pickupCode}] = (await rider.get('/me/bookings')).body.bookings;
  await crashing(dying => board(dying, id, driver.id, pickupCode));
  expect(await holdsFor(world, id)).toMatchObject([{state: 'captured'}]);
  await crashing(dying => cancelTrip(dying, trip.id, driver.id));
  expect(await holdsFor(world, id)).toMatchObject([{state: 'refunded'}]);
});

test('the database refuses to change the ledger or unbalance it', async () => {
  const {driver, booking} = await bookedScene(world);
  await world.board(driver, booking);
  const run = statement => sql.raw(statement).execute(world.services.db);
  for (const change of [
    'update ledger_entries set amount_cents = 1',
    'delete from ledger_entries',
    'truncate ledger_entries',
  ]) {
    await expect(run(change)).rejects.toThrow('append-only');
  }
  await expect(
    run(`insert into ledger_entries (booking_id, operation_id, account, amount_cents, created_at)
      select booking_id, id, 'platform', 1, now() from payment_operations where kind = 'hold'`),
  ).rejects.toThrow('sum to zero');
});

test.each([
  ["update seats set state = 'booked' where seat_no = 5", 'exactly one rider'],
  ['update local_gateway_holds set refunded_cents = 1', 'disagrees with the gateway'],
  ["update local_gateway_holds set state = 'held' where state = 'voided'", 'orphaned'],
  ['update bookings set boarded_at = null', 'without a code'],
  ["delete from deadlines where kind = 'settle_booking'", 'no deadline'],
  ['update users set rides_as_rider = 9', 'ride counts'],
  [
    `insert into local_gateway_requests select 'again' || key, kind, booking_id, amount_cents, outcome
     from local_gateway_requests where kind = 'payout'`,
    'paid out twice',
  ],
])('the checker notices: %s', async (damage, breach) => {
  const {driver, rider, booking, goTo, giveCard} = await bookedScene(world);
  await giveCard('tok_ok');
  await world.book(rider, await world.postTrip(driver, {hoursAhead: 100}));
  await world.board(driver, booking);
  await goTo(12);
  const damaged = world.services.db.transaction().execute(async trx => {
    await sql.raw(damage).execute(trx);
    await checkMoney(trx);
    throw new Error('Unnoticed');
  });
  await expect(damaged).rejects.toThrow(breach);
});
