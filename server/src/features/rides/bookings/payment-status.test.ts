import {DAY, MINUTE} from '@carpool/core';
import {describe, expect, test, vi} from 'vitest';
import {bookedScene, postedScene, refusal, subjectsFor} from '../../../../test/money-scene';
import {useMoneyWorld} from '../../../../test/use-money-world';
import {refundBooking} from './operator-refund';

const world = useMoneyWorld();
const gatewayCall = name => vi.spyOn(world.services.gateway, name);

test('a hold that will lapse says when, on the booking and in its mail, until it is renewed', async () => {
  const {booking, rider, driver, read, goTo} = await bookedScene(world, {hoursAhead: 21 * 24});
  expect(booking.holdLapsesAt).toBe('2027-02-08T15:00:00.000Z');
  const [{text}] = await world.mailTo(rider.email);
  expect(text).toMatch(/we hold it again on Fri, Feb 19/);
  expect(text).toContain('no real money moves');
  expect((await driver.get(`/bookings/${booking.id}`)).body.holdLapsesAt).toBeNull();
  await goTo(-72);
  expect((await read()).holdLapsesAt).toBeNull();
  expect((await bookedScene(world)).booking.holdLapsesAt).toBeNull();
});

describe('a charge', () => {
  async function declinedScene(act) {
    const scene = await bookedScene(world, {cardToken: 'tok_declines_later', hoursAhead: 2});
    gatewayCall('capture').mockResolvedValueOnce({status: 'declined'});
    return {...scene, answer: (await scene[act]()).body};
  }

  test('that is declined stays unpaid for both, until she gives another card', async () => {
    const {answer, rider, read, giveCard, goTo, payouts} = await declinedScene('enterCode');
    expect(answer).toMatchObject({status: 'boarded', chargeState: 'declined'});
    await goTo(12);
    await world.advance(DAY);
    const booked = "You're booked to New York City";
    expect(await subjectsFor(world, rider)).toEqual(['Add a card to pay $40.00', booked]);

    expect(await giveCard('tok_declined')).toMatchObject(refusal(402, 'card_declined'));
    expect((await read()).chargeState).toBe('declined');
    expect((await giveCard('tok_ok')).body.chargeState).toBe('paid');
    expect((await subjectsFor(world, rider))[0]).toMatch(/^Your receipt/);
    expect((await payouts()).paidCents).toBe(3600);
    expect(await giveCard('tok_ok')).toMatchObject(refusal(409, 'card_fixed'));
  });

  test('that was given up can still be paid, and a late fee holds only the fee', async () => {
    const {answer, giveCard, holds, payouts} = await declinedScene('cancel');
    expect(answer.chargeState).toBe('declined');
    for (let day = 0; day < 8; day++) await world.advance(DAY);
    expect((await giveCard('tok_ok')).body.chargeState).toBe('paid');
    expect((await holds()).at(-1)).toMatchObject({amountCents: 1200, capturedCents: 1200});
    expect((await payouts()).paidCents).toBe(1000);
  });

  test('is pending, or returning, for as long as the gateway is silent', async () => {
    const {enterCode, endTrip, read} = await bookedScene(world, {hoursAhead: 2});
    gatewayCall('capture').mockRejectedValueOnce(new Error('Down'));
    expect((await enterCode()).body.chargeState).toBe('pending');
    await world.advance(MINUTE);
    expect((await read()).chargeState).toBe('paid');
    gatewayCall('refund').mockRejectedValueOnce(new Error('Down'));
    await endTrip('cancel');
    expect((await read()).chargeState).toBe('returning');
    await world.advance(MINUTE);
    expect((await read()).chargeState).toBeNull();
  });
});

test('a payment that times out and is then declined tells her, and stays in Past', async () => {
  const {pay, rider} = await postedScene(world);
  await pay({cardToken: 'tok_declined'});
  gatewayCall('hold').mockRejectedValueOnce(new Error('Down'));
  const {status, body} = await pay({cardToken: 'tok_declined'});
  expect(status).toBe(202);
  await world.advance(MINUTE);
  expect(await subjectsFor(world, rider)).toEqual(['Your card was declined']);
  const {bookings} = (await rider.get('/me/bookings?when=past')).body;
  expect(bookings).toMatchObject([{id: body.id, status: 'expired'}]);
});

test('a slow replacement card is being checked, and she is told if it is declined', async () => {
  const {giveCard, read, rider} = await bookedScene(world);
  await giveCard('tok_declined');
  gatewayCall('hold').mockRejectedValueOnce(new Error('Down'));
  expect(await giveCard('tok_declined')).toMatchObject({status: 202, body: {checkingCard: true}});
  await world.advance(MINUTE);
  expect((await read()).checkingCard).toBe(false);
  expect((await subjectsFor(world, rider)).slice(0, -1)).toEqual(['Your new card was declined']);
});

test("an operator's refund is not the rider's cancellation", async () => {
  const [held, late] = [await bookedScene(world), await bookedScene(world, {hoursAhead: 24})];
  await late.cancel();
  for (const {booking} of [held, late]) await refundBooking(world.services, booking.id);
  expect(await held.read()).toMatchObject({status: 'cancelled_rider', endReason: 'refunded'});
  expect(await late.read()).toMatchObject({status: 'cancelled_rider', endReason: null});
});

test('Payouts lists what is earned before the trip ends, with the rider and the bank', async () => {
  const scene = await bookedScene(world, {hoursAhead: 2, bankToken: 'btok_failing'});
  const earning = {bookingId: scene.booking.id, amountCents: 3600, riderName: 'Sam'};
  await scene.enterCode();
  expect(await scene.payouts()).toMatchObject({owedCents: 3600, upcoming: [earning], payouts: []});
  await scene.goTo(12);
  expect(await scene.payouts()).toMatchObject({upcoming: [], payouts: [earning]});

  const connect = bankToken => scene.driver.put('/me/payout-account', {bankToken});
  expect((await connect('btok_failing')).body.bank).toBe('failing');
  expect((await connect('btok_ok')).body.bank).toBe('connected');
  expect((await scene.payouts()).bankName).toBe('Test Bank ···· 6789');
});
