import type {Page} from '@playwright/test';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {
  cardField,
  codeField,
  fillTestCard,
  heading,
  heldBooking,
  holdsOf,
  shownCode,
  tripOnOffer,
} from './paying';

const offlineMessage = (page: Page) => page.getByRole('dialog').getByText("You're offline");

/** Waits until the app's files and the answers for these paths are stored on the phone. */
async function waitUntilSaved(page: Page, ...paths: string[]) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const path of paths) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(path);
  }
}

/** Cuts the network, closes the app and opens it again. */
async function restartOffline(page: Page, url: string) {
  const context = page.context();
  await context.setOffline(true);
  await page.close();
  const restarted = await context.newPage();
  await restarted.goto(url);
  return restarted;
}

test.describe('after a restart with no network', () => {
  test.use({serviceWorkers: 'allow'});

  test('acceptance check 12: the pickup code shows, and Cancel says so', async ({open, world}) => {
    const {rider, trip, booking} = await heldBooking(world);
    const online = await open(rider);
    await waitUntilSaved(online, `/bookings/${booking.id}`, `/trips/${trip.id}`);
    const page = await restartOffline(online, `${world.url}/app/`);

    await page.getByRole('tab', {name: 'Trips'}).click();
    await button(page, /Booked, Seat 2/).click();
    expect(await shownCode(page)).toBe(booking.pickupCode);
    await button(page, 'Cancel booking').click();
    await button(page, 'Yes, cancel').click();
    await expect(offlineMessage(page)).toBeVisible();
    await button(page, 'Keep it').click();
    expect(await holdsOf(world)).toMatchObject([{state: 'held'}]);

    await button(page, 'View trip').click();
    await expect(page.getByRole('group', {name: /seat/i}).filter({visible: true})).toBeVisible();
  });

  test('a booking made just before the network went keeps its code', async ({open, world}) => {
    const {rider, checkout} = await tripOnOffer(world);
    const online = await open(rider, checkout);
    await fillTestCard(online);
    await online.context().route(/\/(bookings\/|me\/bookings)/, route => route.abort());
    await button(online, 'Pay $40.00').click();
    const code = await shownCode(online);
    await waitUntilSaved(online, code, 'getBooking');
    await online.context().unrouteAll();

    expect(await shownCode(await restartOffline(online, online.url()))).toBe(code);
  });
});

test('paying offline says so and keeps the card', async ({open, world, context}) => {
  const {rider, checkout} = await tripOnOffer(world);
  const page = await open(rider, checkout);
  await fillTestCard(page);
  await context.setOffline(true);
  await button(page, 'Pay $40.00').click();
  await expect(offlineMessage(page)).toBeVisible();
  await expect(cardField(page, 'Card number')).toHaveValue('4242 4242 4242 4242');

  await context.setOffline(false);
  await button(page, 'Pay $40.00').click();
  await expect(heading(page, "You're booked")).toBeVisible();
});

test('entering a code offline says so and keeps the digits', async ({open, world, context}) => {
  const {driver, booking, myTrip} = await heldBooking(world, {hoursAhead: 2});
  const page = await open(driver, myTrip);
  await button(page, 'Enter code').click();
  await context.setOffline(true);
  await codeField(page).fill(booking.pickupCode!);
  await expect(offlineMessage(page)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByTestId('offline-strip')).toBeHidden();
  await button(page, 'Confirm code').click();
  await expect(shown(page, '$36.00 credited to you')).toBeVisible();
});
