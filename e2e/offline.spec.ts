import type {Page} from '@playwright/test';
import {openChat} from '../server/test/chat-client';
import {addPhoto} from '../server/test/photos';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {intercept, setOffline} from './network';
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

async function waitUntilStored(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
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

  test('acceptance check 12: the pickup code and the chat show, and Cancel says so', async ({
    open,
    world,
  }) => {
    const {rider, driver, booking} = await heldBooking(world);
    await (await openChat(world.url, booking.id, driver)).send('By the north gate');
    const {photoUrl} = await addPhoto(world, driver);
    const online = await open(rider, 'profile');
    await online.evaluate(() => navigator.serviceWorker.ready);
    await waitUntilStored(online, booking.pickupCode!, 'polyline', 'By the north gate');
    await online.waitForFunction(
      url => performance.getEntriesByName(url).length,
      world.url + photoUrl,
    );
    // With no server to ask, the restarted app goes by the phone's clock.
    await online.clock.setFixedTime(world.clock.now());
    const page = await restartOffline(online, `${world.url}/app/`);

    await page.getByRole('tab', {name: 'Trips'}).click();
    await button(page, /Booked, Seat 2/).click();
    expect(await shownCode(page)).toBe(booking.pickupCode);
    await expect(page.getByTestId('car-check').locator('img')).toHaveJSProperty(
      'naturalWidth',
      512,
    );
    await button(page, 'Cancel booking').click();
    await button(page, 'Yes, cancel').click();
    await expect(offlineMessage(page)).toBeVisible();
    await button(page, 'Keep it').click();
    expect(await holdsOf(world)).toMatchObject([{state: 'held'}]);

    await button(page, /(Message|from) Dana/).click();
    await expect(shown(page, 'By the north gate')).toBeVisible();
    await button(page, /^Back$/).click();
    await button(page, 'View trip').click();
    await expect(page.getByRole('group', {name: /seat/i}).filter({visible: true})).toBeVisible();
  });
});

test('connected with no data moving, the saved code shows at once', async ({open, world}) => {
  const {rider, booking} = await heldBooking(world);
  const page = await open(rider, 'trips');
  await waitUntilStored(page, booking.pickupCode!, booking.tripId);
  // Requests hang, and none of them times out within the wait for the code.
  await page.route(
    ({pathname}) => !pathname.startsWith('/app/'),
    () => undefined,
  );
  await page.reload();
  await button(page, /Booked, Seat 2/).click({timeout: 10_000});
  expect(await shownCode(page)).toBe(booking.pickupCode);
});

test('a booking seen cancelled in Trips has no code when opened offline', async ({open, world}) => {
  const {rider, driver, trip, detail} = await heldBooking(world);
  const page = await open(rider, detail);
  await shownCode(page);
  await button(page, /^Back$/).click();
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  await intercept(page, '**/bookings/*', route => route.abort());
  await page.getByRole('tab', {name: 'Trips'}).click();
  await page.getByRole('radio', {name: 'Past'}).click();
  const card = button(page, /cancelled/i);
  await expect(card).toBeVisible();
  await setOffline(page, true);
  await card.click();
  await expect(button(page, /^Find/)).toBeVisible();
  await expect(page.getByRole('img', {name: /^Pickup code/})).toBeHidden();
});

test('offline across the 48-hour line, the dialog and the page both say $28', async ({
  open,
  page,
  world,
}) => {
  const {rider, detail} = await heldBooking(world, {hoursAhead: 49});
  await page.clock.install();
  await open(rider, detail);
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('dialog')).toContainText('Your refund$40.00');
  await setOffline(page, true);
  await expect(offlineMessage(page)).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(page.getByRole('dialog')).toContainText('Your refund$28.00');
  await button(page, 'Keep it').click();
  await expect(shown(page, '$28.00')).toBeVisible();
});

test('paying offline says so and keeps the card', async ({open, world}) => {
  const {rider, checkout} = await tripOnOffer(world);
  const page = await open(rider, checkout);
  await fillTestCard(page);
  await setOffline(page, true);
  await button(page, 'Pay $40.00').click();
  await expect(offlineMessage(page)).toBeVisible();
  await expect(cardField(page, 'Card number')).toHaveValue('4242 4242 4242 4242');

  await setOffline(page, false);
  await button(page, 'Pay $40.00').click();
  await expect(heading(page, "You're booked")).toBeVisible();
});

test('entering a code offline says so and keeps the digits', async ({open, world}) => {
  const {driver, booking, myTrip} = await heldBooking(world, {hoursAhead: 2});
  const page = await open(driver, myTrip);
  await button(page, 'Enter code').click();
  await setOffline(page, true);
  await codeField(page).fill(booking.pickupCode!);
  await expect(offlineMessage(page)).toBeVisible();
  await expectAccessible(page);

  await setOffline(page, false);
  await expect(page.getByTestId('offline-strip')).toBeHidden();
  await button(page, 'Confirm code').click();
  await expect(shown(page, '$36.00 credited to you')).toBeVisible();
});
