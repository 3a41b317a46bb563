import {DAY, MINUTE, shift} from '@carpool/core';
import type {World} from '../server/test/world';
import {refundBooking} from '../server/src/features/rides';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {
  cardField,
  fillTestCard,
  heading,
  heldBooking,
  holdsOf,
  tripOnOffer,
  silenceGateway,
} from './paying';

/** The gateway declines its next capture. */
function declineCapture({services: {gateway}}: World) {
  const {capture} = gateway;
  gateway.capture = async () => {
    gateway.capture = capture;
    return {status: 'declined'};
  };
}

test('a ride 5 weeks ahead says when its fare is held again', async ({open, world}) => {
  const {rider, checkout} = await tripOnOffer(world, {hoursAhead: 35 * 24});
  const page = await open(rider, checkout);
  await expect(shown(page, /we hold it again on Fri, Mar 5/)).toBeVisible();
  await fillTestCard(page);
  await cardField(page, 'Expiry').fill('02/27');
  await expect(shown(page, /This card expires before Fri, Mar 5/)).toBeVisible();
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, /\$40.00 is held on your card.*again on Fri, Mar 5/)).toBeVisible();

  await world.advance(8 * DAY);
  await page.reload();
  await expect(shown(page, /Nothing is held right now.*Fri, Mar 5/)).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('To be held$40.00');
});

test('a declined charge is pending for both until she gives another card', async ({
  open,
  world,
}) => {
  const scene = await heldBooking(world, {}, 'tok_declines_later');
  const {rider, driver, booking, detail, myTrip} = scene;
  declineCapture(world);
  await world.board(driver, booking);
  const page = await open(driver, myTrip);
  await expect(page.getByTestId('rider-booking')).toContainText('$36.00 is pending');

  await open(rider, detail);
  await expect(page.getByTestId('receipt')).toContainText('Still to pay$40.00');
  await expectAccessible(page);
  await button(page, 'Give another card').click();
  await button(page, 'Other test cards').click();
  await button(page, 'Slow card').click();
  const answerAgain = silenceGateway(world);
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'Checking your new card')).toBeVisible();
  answerAgain();
  await world.advance(MINUTE);
  await expect(page.getByTestId('receipt')).toContainText('You paid$40.00');

  await open(driver, 'payouts');
  await expect(page.getByTestId('payout')).toContainText('Sam • Ride$36.00After the trip');
  await expect(shown(page, 'Payouts go to Test Bank ···· 6789')).toBeVisible();
  await expect(page.getByText('No payouts yet')).toBeHidden();
});

test('Past says what each booking cost, and who ended it', async ({open, world}) => {
  const {rider, driver, booking} = await heldBooking(world, {hoursAhead: 24});
  await rider.post(`/bookings/${booking.id}/cancel`);
  const refunded = await world.book(rider, await world.postTrip(driver));
  await refundBooking(world.services, refunded.id);

  const page = await open(rider, 'trips');
  await page.getByRole('radio', {name: 'Past'}).click();
  await expect(button(page, /\$12 fee, Cancelled/)).toBeVisible();
  await button(page, /No charge, Refunded/).click();
  await expect(heading(page, 'Support refunded this booking')).toBeVisible();
});

test('she books the time that she saw, and pays a fare that dropped', async ({open, world}) => {
  const {rider, driver, trip, checkout} = await tripOnOffer(world, {hoursAhead: 96});
  const change = (changes: object) => world.succeeded(driver.patch(`/trips/${trip.id}`, changes));
  const page = await open(rider, checkout);
  const terms = page.getByTestId('checkout-terms');
  await expect(terms).toContainText('Seat 2, held today$40.00Cancel free until Wed');
  await expect(terms).toBeInViewport({ratio: 1});
  await fillTestCard(page);
  await change({departAt: shift(world.clock.now(), DAY)});
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, /Your pickup was Fri.* and is now Tomorrow/)).toBeVisible();
  expect(await holdsOf(world)).toEqual([]);

  await button(page, 'Accept the new time').click();
  await expect(page.getByRole('dialog')).toContainText('get $28.00 back');
  await change({priceCents: 3000});
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'The price dropped from $40.00 to $30.00')).toBeVisible();
  expect(await holdsOf(world)).toMatchObject([{amountCents: 3000}]);
});

test('Checkout names a blocked seat, and when a part-way rider can cancel', async ({
  open,
  world,
}) => {
  const {rider, trip, checkout} = await tripOnOffer(world, {blockedSeats: [2]});
  const page = await open(rider, `${checkout}?pickupId=${trip.stops[2]?.place.id}`);
  await expect(shown(page, "The driver isn't offering it")).toBeVisible();
  await expect(shown(page, /Cancelling ends Thu 10:00 AM.*car leaves Ithaca/)).toBeVisible();
});

test('a driver removes a rider, in My trip or as he blocks her', async ({open, world}) => {
  const {rider, driver, trip, detail, myTrip, checkout} = await heldBooking(world);
  const maya = await world.student({name: 'Maya Chen'});
  await world.book(maya, trip, {seat: 3});

  const page = await open(driver, `people/${maya.id}`);
  await button(page, 'Block Maya').click();
  await expect(page.getByRole('switch', {name: /Remove Maya from your trip/})).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', {name: 'Block'}).click();
  await expect(shown(page, 'Maya is blocked, and was removed and refunded')).toBeVisible();

  await open(driver, myTrip);
  await button(page, 'Remove Sam').click();
  await button(page, 'Yes, remove').click();
  await expect(page.getByTestId('rider-booking')).toContainText(['Removed', 'Removed']);
  await expect(button(page, /Change time/)).toBeDisabled();
  expect(await holdsOf(world)).toMatchObject([{state: 'voided'}, {state: 'voided'}]);

  await open(rider, detail);
  await expect(heading(page, 'Your driver removed you')).toBeVisible();
  await open(rider, checkout);
  await expect(shown(page, "You can't book it again")).toBeVisible();
});
