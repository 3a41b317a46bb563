import type {Page} from '@playwright/test';
import {bookedPair, openChat} from '../server/test/chat-client';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';

interface Tray {
  asked: number;
  shown: {title: string; closed?: true; onclick?: () => void}[];
}
declare const tray: Tray;

/** A headless browser has no notification tray, so this one records what would be in it. */
const addTray = (page: Page, permission: NotificationPermission) =>
  page.addInitScript(`
    window.tray = {asked: 0, shown: []};
    window.Notification = class {
      static permission = '${permission}';
      static async requestPermission() { tray.asked += 1; return '${permission}'; }
      constructor(title) { this.title = title; tray.shown.push(this); }
      close() { this.closed = true; }
    };`);

const titlesIn = (page: Page) => page.evaluate(() => tray.shown.map(({title}) => title));

test('the bell leads to the list, and a notice to its screen', async ({open, world}) => {
  const {id, rider} = await bookedPair(world);
  const page = await open(rider);
  await button(page, 'Notices, 1 unread').click();
  await expect(button(page, /^New, You're booked/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^New, You're booked/).click();
  await expect(page).toHaveURL(new RegExp(`bookings/${id}$`));
  await button(page, /^Back$/).click();
  await button(page, /^Back$/).click();
  await expect(button(page, /^Notices$/)).toBeVisible();

  await open(await world.student(), 'notices');
  await expect(shown(page, 'No notices yet')).toBeVisible();
});

test('news shows once, refreshes the screen and opens on a tap', async ({open, page, world}) => {
  const {id, trip, rider, driver} = await bookedPair(world);
  await addTray(page, 'granted');
  await page.clock.install();
  const caughtUp = page.waitForResponse(/\/notices$/);
  await open(rider, 'trips');
  await caughtUp;
  await expect(button(page, /Seat 2/)).toBeVisible();
  const user = world.services.db.selectFrom('users').select('pushToken').where('id', '=', rider.id);
  await expect.poll(async () => (await user.executeTakeFirst())?.pushToken).toMatch(/^local-/);

  await (await openChat(world.url, id, driver)).send('Bad news');
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  await page.clock.fastForward('00:16');
  const titles = ['Message from Dana', expect.stringMatching(/was cancelled$/)];
  await expect.poll(() => titlesIn(page)).toEqual(titles);
  await expect(button(page, /Seat 2/)).toBeHidden();

  await page.evaluate(() => tray.shown[0]?.onclick?.());
  await expect(shown(page, 'Bad news')).toBeVisible();
  expect(await titlesIn(page)).toEqual(titles);

  const stillShown = () => page.evaluate(() => tray.shown.filter(({closed}) => !closed).length);
  expect(await stillShown()).toBe(1);
  await rider.post('/auth/signout');
  await page.clock.fastForward('00:16');
  await expect.poll(stillShown).toBe(0);
});

test('permission waits for a reason, and refusing breaks nothing', async ({open, page, world}) => {
  const {id, rider, driver} = await bookedPair(world);
  await addTray(page, 'denied');
  await page.clock.install();
  await open(rider, `bookings/${id}/chat`);
  await page.getByRole('textbox', {name: 'Message'}).fill('Hello');
  expect(await page.evaluate(() => tray.asked)).toBe(0);
  await button(page, /^Send$/).click();
  await expect(page.getByRole('group', {name: /Hello.*Sent$/})).toBeVisible();
  expect(await page.evaluate(() => tray.asked)).toBe(1);

  await button(page, /^Back$/).click();
  await (await openChat(world.url, id, driver)).send('Hi');
  await page.clock.fastForward('00:16');
  await expect(button(page, 'Notices, 2 unread')).toBeVisible();
  expect(await titlesIn(page)).toEqual([]);
});

test("a mail's link unsubscribes with no sign-in, and Profile turns it back on", async ({
  open,
  world,
}) => {
  const {trip, rider} = await bookedPair(world);
  await world.setClock(new Date(Date.parse(trip.departAt) - 3_600_000));
  const link = /\/app\/(unsubscribe\S+)/.exec((await world.mailTo(rider.email))[0].text)![1];
  const isOn = async () => (await rider.get('/me/mail')).body.reminders;
  const page = await open(undefined, link);
  await expect(shown(page, 'Stop e-mails that remind you of a ride?')).toBeVisible();
  await expectAccessible(page);
  expect(await isOn()).toBe(true);
  await button(page, 'Unsubscribe').click();
  await expect(shown(page, "You're unsubscribed")).toBeVisible();

  await open(rider, 'profile');
  await button(page, 'E-mail settings').click();
  const reminders = page.getByRole('switch', {name: /^Ride reminders/});
  await expect(reminders).not.toBeChecked();
  await expectAccessible(page);
  await reminders.click();
  await expect.poll(isOn).toBe(true);
});
