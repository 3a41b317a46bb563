import {HOUR} from '@carpool/core';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';
import {heading, heldBooking, holdsOf, injectFault} from './paying';

test('acceptance check 9: cancelling 72 hours ahead refunds $40', async ({open, world}) => {
  const {rider} = await heldBooking(world, {hoursAhead: 72});
  const page = await open(rider, 'trips');
  await button(page, /Booked, Seat 2/).click();
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText('Your refund$40.00');
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'The full $40.00 is yours again')).toBeInViewport();
  await expect(page.getByRole('img', {name: /^Pickup code/})).toBeHidden();
  expect(await holdsOf(world)).toMatchObject([{state: 'voided', capturedCents: 0}]);

  await button(page, /^Back$/).click();
  await expect(shown(page, 'Nothing booked yet')).toBeVisible();
  await page.getByRole('radio', {name: 'Past'}).click();
  await expect(button(page, /Cancelled, Seat 2/)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 10: cancelling 24 hours ahead refunds $28', async ({open, world}) => {
  const {rider, driver, booking, detail, myTrip} = await heldBooking(world, {hoursAhead: 24});
  const page = await open(rider, detail);
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText('Your refund$28.00');
  await expectAccessible(page);
  await button(page, 'Yes, cancel').click();
  await expect(page.getByTestId('receipt')).toContainText('Late cancellation fee$12.00');
  expect((await rider.get(`/bookings/${booking.id}`)).body).toMatchObject({
    refundCents: 2800,
    driverShareCents: 1000,
    platformShareCents: 200,
  });

  await open(driver, myTrip);
  await expect(shown(page, 'Cancelled late, so $10.00 goes to you')).toBeVisible();
});

test('a refund that changes after its preview is asked about again', async ({open, world}) => {
  const {rider, detail} = await heldBooking(world, {hoursAhead: 49});
  const page = await open(rider, detail);
  await button(page, 'Cancel booking').click();
  await injectFault(world, 'POST /bookings/:id/cancel', 409);
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'That just changed')).toBeVisible();
  await button(page, 'Keep it').click();

  await button(page, 'Cancel booking').click(UNHURRIED);
  await world.advance(HOUR);
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'The refund changed from $40.00 to $28.00')).toBeVisible();
  expect(await holdsOf(world)).toMatchObject([{state: 'held'}]);
  await button(page, 'Yes, cancel').click(UNHURRIED);
  await expect(shown(page, '$28.00 of $40.00 went back')).toBeVisible();
});

test('a driver who cancels refunds everyone', async ({open, world}) => {
  const {rider, driver, detail} = await heldBooking(world, {hoursAhead: 24});
  const page = await open(driver, detail);
  await expect(button(page, 'Mark complete')).toBeDisabled();
  await button(page, 'Cancel trip').click();
  await expect(shown(page, 'Everyone who booked is refunded in full')).toBeVisible();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByTestId('rider-booking')).toContainText('Refunded');

  await open(rider, detail);
  await expect(heading(page, 'Your driver cancelled')).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('You paid$0.00');
});
