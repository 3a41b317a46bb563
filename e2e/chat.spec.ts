import {DAY, shift} from '@carpool/core';
import type {Page, WebSocketRoute} from '@playwright/test';
import {bookedPair, openChat} from '../server/test/chat-client';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';

const field = (page: Page) => page.getByRole('textbox', {name: 'Message'});
const bubble = (page: Page, name: RegExp) => page.getByRole('group', {name});

async function say(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, /^Send$/).click();
}

test('a rider and a driver talk, led there by unread dots', async ({open, otherPhone, world}) => {
  const {id, rider, driver} = await bookedPair(world);
  const riderPhone = await open(rider, `bookings/${id}`);
  await button(riderPhone, 'Message Dana').click();
  await expect(shown(riderPhone, 'No messages yet')).toBeVisible();
  await say(riderPhone, '<b>hi</b>');
  await expect(bubble(riderPhone, /^You: <b>hi<\/b>, 10:00 AM, Sent$/)).toBeVisible();
  await expect(field(riderPhone)).toHaveValue('');

  const driverPhone = await open(driver, '', await otherPhone());
  await driverPhone.getByRole('tab', {name: 'Trips, unread messages'}).click();
  await button(driverPhone, /New message/).click();
  await button(driverPhone, 'New message from Sam').click();
  await expect(shown(driverPhone, '<b>hi</b>')).toBeVisible();
  await say(driverPhone, 'By the library at 10');
  await expect(bubble(riderPhone, /^Dana: By the library at 10/)).toBeVisible();
  await expectAccessible(riderPhone);
  await button(driverPhone, /^Back$/).click();
  await expect(button(driverPhone, 'Message Sam')).toBeVisible();
});

test('a dropped connection loses and repeats nothing', async ({open, page, world}) => {
  const {id, rider, driver} = await bookedPair(world);
  const sockets: WebSocketRoute[] = [];
  let cut = false;
  await page.routeWebSocket(/\/chat$/, socket => {
    if (cut) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });
  await page.clock.install();
  await open(rider, `bookings/${id}/chat`);
  await say(page, 'First');
  await expect(bubble(page, /^You: First.*Sent$/)).toBeVisible();

  cut = true;
  for (const socket of sockets) await socket.close();
  await expect(shown(page, 'Reconnecting…')).toBeVisible();
  const driverChat = await openChat(world.url, id, driver);
  await driverChat.send('Missed');
  await say(page, 'Second');
  await expect(bubble(page, /^You: Second.*Sending$/)).toBeVisible();
  await page.clock.fastForward('00:11');
  await expect(bubble(page, /^You: Second.*Not sent$/)).toBeVisible();

  // The failed message and a half-typed one outlive the app, and the first goes by itself.
  await field(page).fill('Half typed');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Half typed');
  cut = false;
  await page.reload();
  await expect(field(page)).toHaveValue('Half typed');
  await expect(bubble(page, /^You: Second.*Sent$/)).toBeVisible();

  for (const socket of sockets) await socket.close();
  await driverChat.send('Missed again');
  await expect(bubble(page, /^Dana: Missed again/)).toBeVisible();
  await expect(bubble(page, /^(You|Dana): /)).toHaveCount(4);
  expect(driverChat.bodies()).toEqual(['Missed', 'Second', 'Missed again']);
});

test('earlier messages load, and text that is too long is kept', async ({open, world}) => {
  const {id, rider, driver} = await bookedPair(world);
  const driverChat = await openChat(world.url, id, driver);
  for (let number = 1; number <= 52; number++) await driverChat.send(`Line ${number}.`);
  const page = await open(rider, `bookings/${id}/chat`);
  await expect(shown(page, 'Line 52.')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Show earlier messages').click();
  await expect(shown(page, 'Line 1.')).toBeVisible();

  await field(page).fill('x'.repeat(2001));
  await expect(shown(page, 'Use at most 2000 characters')).toBeVisible();
  await expect(button(page, /^Send$/)).toBeDisabled();
  await say(page, 'Got them');
  await expect(bubble(page, /^You: Got them/)).toBeInViewport();
});

test('a block closes the thread on both phones', async ({open, otherPhone, world}) => {
  const {id, rider, driver} = await bookedPair(world);
  const riderPhone = await open(rider, `bookings/${id}/chat`);
  const driverPhone = await otherPhone();
  await driverPhone.clock.install();
  await open(driver, `bookings/${id}/chat`, driverPhone);
  await expect(field(driverPhone)).toBeVisible();
  await button(riderPhone, 'Report or block').click();
  await button(riderPhone, 'Block Dana').click();
  await expectAccessible(riderPhone);
  await button(riderPhone, /^Block$/).click();
  await expect(shown(driverPhone, 'This chat is closed.')).toBeVisible();
  await expect(field(driverPhone)).toBeHidden();
  await expect(shown(riderPhone, 'You blocked Dana, so this chat is closed.')).toBeVisible();

  await button(riderPhone, 'Unblock Dana').click();
  await button(riderPhone, /^Unblock$/).click();
  await expect(shown(riderPhone, 'Say hello to Dana')).toBeVisible();
  await driverPhone.clock.fastForward('00:10');
  await expect(field(driverPhone)).toBeVisible();
  await button(riderPhone, 'Report Dana').click();
  await expect(riderPhone).toHaveURL(/\/report\?bookingId=/);
});

test('dots lead to a message about a past ride, which can be read for 7 days', async ({
  open,
  world,
}) => {
  const {id, trip, rider, driver} = await bookedPair(world);
  const departAt = new Date(trip.departAt);
  await world.setClock(shift(departAt, DAY));
  await (await openChat(world.url, id, rider)).send('I left my scarf');
  const page = await open(driver, 'trips');
  await page.getByRole('tab', {name: 'Posted trips, unread messages'}).click();
  await page.getByRole('radio', {name: 'Past, unread messages'}).click();
  await button(page, /New message/).click();
  await button(page, 'New message from Sam').click();
  await expect(bubble(page, /^Sam: I left my scarf/)).toBeVisible();

  await world.setClock(shift(departAt, 7 * DAY));
  await page.reload();
  await expect(shown(page, 'This chat has ended')).toBeVisible();
  await expect(shown(page, 'I left my scarf')).toBeHidden();
});

test("a cancelled rider's thread stays in My trip once read", async ({open, world}) => {
  const {id, trip, rider, driver} = await bookedPair(world);
  await world.succeeded(rider.post(`/bookings/${id}/cancel`));
  await (await openChat(world.url, id, rider)).send('Sorry');
  const page = await open(driver, `drive/${trip.id}`);
  await button(page, 'New message from Sam').click();
  await expect(bubble(page, /^Sam: Sorry/)).toBeVisible();
  await button(page, /^Back$/).click();
  await expect(shown(page, 'No riders yet')).toBeVisible();
  await button(page, 'Message Sam').click(UNHURRIED);
  await expect(button(page, 'Report or block')).toBeVisible();
});

test("someone else's thread can't be found", async ({open, world}) => {
  const {id} = await bookedPair(world);
  const page = await open(await world.student(), `bookings/${id}/chat`);
  await expect(shown(page, "We can't find that booking")).toBeVisible();
});
