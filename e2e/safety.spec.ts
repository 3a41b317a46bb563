import {DAY} from '@carpool/core';
import type {Page} from '@playwright/test';
import {accountCalls, PASSWORD} from '../server/test/accounts';
import {deletionCalls} from '../server/test/deletion';
import {shareRide} from '../server/test/shared-ride';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';

const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

test('a student reports someone, blocks them, and later unblocks them', async ({open, world}) => {
  const sam = await world.student();
  const dana = await world.student({name: 'Dana Driver'});
  const page = await open(sam, `people/${dana.id}`);
  await button(page, /^Report/).click();
  await page.getByRole('radio', {name: 'Something else'}).click();
  await button(page, 'Send report').click();
  const details = page.getByLabel('Details');
  await expect(details).toHaveAccessibleDescription('Tell us what happened');
  await expectAccessible(page);
  await details.fill('<b>Asked for cash</b>');
  await button(page, 'Send report').click(UNHURRIED);
  await expect(shown(page, 'Report sent')).toBeVisible();
  expect(await world.services.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    {reporterId: sam.id, reportedId: dana.id, reason: 'other', details: '<b>Asked for cash</b>'},
  ]);

  await button(page, 'Block Dana').click();
  await confirm(page, 'Block');
  await expect(shown(page, 'Dana is blocked')).toBeVisible();

  await open(sam, 'profile/blocked');
  await button(page, 'Unblock Dana').click();
  await expectAccessible(page);
  await confirm(page, 'Unblock');
  await expect(shown(page, "You haven't blocked anyone")).toBeVisible();
});

test('deleting an account takes its password and ends at Welcome', async ({open, world}) => {
  const {join, signIn} = accountCalls(world);
  const ann = await join();
  await world.book(ann, await world.postTrip(await world.driver(), {hoursAhead: 24}));
  const page = await open(ann, 'profile/delete');
  await expect(shown(page, 'You get $28.00 back.')).toBeVisible();
  const password = page.getByLabel('Password', {exact: true});
  await password.fill('a typing slip');
  await button(page, 'Delete my account').click();
  await confirm(page, 'Delete');
  await expect(password).toHaveAccessibleDescription("That isn't your password");
  await expectAccessible(page);

  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('You pay $12.00 for cancelling late.');
  await confirm(page, 'Delete');
  await expect(button(page, 'Create account')).toBeVisible();
  expect((await signIn(ann.email)).status).toBe(401);
});

test('a deleted driver is a former student, unverified, who can be rated and reported', async ({
  open,
  world,
}) => {
  const [dana, sam] = [await world.driver(), await world.student()];
  const {bookingIds} = await shareRide(world, dana, [sam]);
  await world.advance(DAY);
  await world.succeeded(deletionCalls(world).leave(dana));

  const page = await open(sam, `bookings/${bookingIds[0]}`);
  await expect(button(page, 'Rate Former student')).toBeVisible();
  await expect(page.getByText(/verified|Honda/)).toHaveCount(0);
  await button(page, 'Former student, Account deleted').click();
  await expect(shown(page, 'This student has left Carpool')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Report Former student').click();
  await page.getByRole('radio', {name: 'Unsafe driving'}).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent')).toBeVisible();
});
