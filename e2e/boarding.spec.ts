import {HOUR, MINUTE} from '@carpool/core';
import {refundBooking} from '../server/src/features/rides/bookings/operator-refund';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {codeField, heading, heldBooking, holdsOf, shownCode} from './paying';

test('acceptance check 6: the right code boards the rider and credits $36', async ({
  open,
  otherPhone,
  world,
}) => {
  const {rider, driver, booking, detail, myTrip} = await heldBooking(world, {hoursAhead: 3});
  const page = await open(driver, myTrip);
  await expect(shown(page, 'You can enter their code from Mon 11:00 AM')).toBeVisible();
  await expect(button(page, 'Enter code')).toBeHidden();

  await world.advance(HOUR);
  const riderPhone = await open(rider, detail, await otherPhone());
  await page.reload();
  await button(page, 'Enter code').click();
  await codeField(page).pressSequentially(await shownCode(riderPhone));
  await expect(shown(page, '$36.00 credited to you, after a $4.00 fee')).toBeVisible();
  await expect(button(page, 'Rate Sam')).toBeHidden();
  await expectAccessible(page);
  expect((await driver.get(`/bookings/${booking.id}`)).body).toMatchObject({
    status: 'boarded',
    driverShareCents: 3600,
    platformShareCents: 400,
  });

  await expect(heading(riderPhone, "You're on board")).toBeVisible();
  await expect(button(riderPhone, 'Cancel booking')).toBeHidden();
  await button(riderPhone, 'Message Dana').click();
  await expect(riderPhone).toHaveURL(new RegExp(`${detail}/chat$`));
});

test('the driver sees that a boarded fare was refunded', async ({open, world}) => {
  const {driver, booking, myTrip} = await heldBooking(world, {hoursAhead: 2});
  const page = await open(driver, myTrip);
  await button(page, 'Enter code').click();
  await codeField(page).fill(booking.pickupCode!);
  await expect(shown(page, 'Sam is on board')).toBeVisible();
  await refundBooking(world.services, booking.id);
  await page.reload();
  await expect(page.getByTestId('rider-booking')).toContainText('This fare was refunded');
});

test('acceptance check 7: five wrong codes lock entry for 15 minutes', async ({open, world}) => {
  const {driver, booking, myTrip} = await heldBooking(world, {hoursAhead: 2});
  const wrong = booking.pickupCode === '111111' ? '222222' : '111111';
  const page = await open(driver, myTrip);
  await button(page, 'Enter code').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await codeField(page).fill(wrong);
    await expect(shown(page, `${left} left`)).toBeVisible();
  }
  await codeField(page).fill(wrong);
  await expect(shown(page, 'Try again at 10:15 AM')).toBeVisible();
  await expect(codeField(page)).toBeHidden();

  await world.advance(14 * MINUTE);
  await page.reload();
  await expect(shown(page, 'Code entry is locked')).toBeVisible();
  await expectAccessible(page);
  await world.advance(MINUTE);
  await page.reload();
  await button(page, 'Enter code').click();
  await codeField(page).fill(booking.pickupCode!);
  await expect(shown(page, 'Sam is on board')).toBeVisible();
});

test('acceptance check 8: with no code after 12 hours, nothing is charged', async ({
  open,
  world,
}) => {
  const {rider, trip, detail} = await heldBooking(world);
  await world.setClock(trip.departAt);
  const page = await open(rider, detail);
  await expect(shown(page, "You won't be charged unless your code is entered")).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeHidden();

  await world.advance(12 * HOUR);
  await expect(heading(page, 'No code was entered')).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('You paid$0.00');
  expect(await holdsOf(world)).toMatchObject([{state: 'voided', capturedCents: 0}]);
});

test('Mark complete warns of a rider without a code, which can still be entered', async ({
  open,
  world,
}) => {
  const {driver, trip, booking, myTrip} = await heldBooking(world);
  await world.setClock(trip.departAt);
  const page = await open(driver, myTrip);
  await button(page, 'Mark complete').click();
  await expect(shown(page, /entered a code for Sam.* by Thu 10:00 PM/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Complete$/).click();
  await expect(button(page, 'Cancel trip')).toBeHidden();

  await button(page, 'Enter code').click();
  await codeField(page).fill(booking.pickupCode!);
  await expect(page.getByTestId('rider-booking')).toContainText('Completed');
});
