import {HOUR} from '@carpool/core';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {addPastRatings} from '../server/test/past-ratings';
import {shareRide} from '../server/test/shared-ride';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Add|Change) photo/).click(UNHURRIED);
  await (await chooser).setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
}

test('acceptance check 11: rating the driver updates their average, once', async ({
  open,
  world,
}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const {bookingIds} = await shareRide(world, driver, [rider]);
  const page = await open(rider, `bookings/${bookingIds[0]}`);
  await expect(button(page, /^Dana Driver, .*New driver/)).toBeVisible();
  await expect(button(page, /^Rate/)).toHaveCount(0);
  await world.advance(5 * HOUR);
  await page.reload();

  await button(page, /^Rate/).click();
  await button(page, 'Submit rating').click();
  await expect(shown(page, 'Choose 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', {name: '4 stars'}).click();
  const comment = page.getByLabel('Comment (optional)');
  await comment.fill('a'.repeat(501));
  await expect(shown(page, '501/500')).toBeVisible();
  await button(page, 'Submit rating').click();
  await expect(comment).toHaveAccessibleDescription('Use at most 500 characters');
  await comment.fill('<b>Smooth</b> 🚗');
  await expect(shown(page, '15/500')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Submit rating').click();
  await expect(shown(page, 'Thanks for rating Dana')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/trips$/);

  await open(rider, `bookings/${bookingIds[0]}`);
  await button(
    page,
    /^Dana Driver, .*rated 4\.0 out of 5 from 1 rider,.*You rode together/,
  ).click();
  await expect(page.getByRole('img', {name: '4 stars: 1 rating'})).toBeVisible();
  await expect(shown(page, '<b>Smooth</b> 🚗')).toBeVisible();

  await open(rider, `bookings/${bookingIds[0]}/rate`);
  await expect(shown(page, 'You gave Dana 4 stars.')).toBeVisible();
  await expect(button(page, 'Submit rating')).toHaveCount(0);
});

test('a profile shows its breakdown and pages through reviews', async ({open, world}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const {id: tripId} = await world.postTrip(driver);
  const stars = [...Array<number>(40).fill(5), 4, 4, 4, 2];
  await addPastRatings(world, {tripId, riderId: rider.id, stars});
  await driver.patch('/me', {bio: 'I like <i>quiet</i> drives'});

  const page = await open(rider, `people/${driver.id}`);
  await expect(shown(page, 'I like <i>quiet</i> drives')).toBeVisible();
  await expect(shown(page, '4.9 (1 rider)')).toBeVisible();
  await expect(page.getByRole('img', {name: '5 stars: 40 ratings'})).toBeVisible();
  await expectAccessible(page);

  const reviews = page.getByText(/^Ride \d+$/);
  for (const count of [20, 40]) {
    await expect(reviews).toHaveCount(count);
    await button(page, 'Show more reviews').click(UNHURRIED);
  }
  await expect(reviews).toHaveCount(44);
  await expect(button(page, 'Show more reviews')).toHaveCount(0);
});

test('a student edits their profile and photo, then signs out', async ({open, world}) => {
  const page = await open(await world.student(), 'profile');
  await button(page, /^Edit profile/).click();

  const red = sharp({create: {width: 900, height: 600, channels: 3, background: 'red'}});
  await choosePhoto(page, await red.jpeg().toBuffer());
  const photo = page.locator('img[src*="/photos/"]').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
  const address = await photo.getAttribute('src');
  await choosePhoto(page, Buffer.from('Not a picture'));
  await expect(shown(page, "We can't read that file")).toBeVisible();
  await expect(photo).toHaveAttribute('src', address ?? '');
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Add photo')).toBeVisible();

  const name = page.getByLabel('Legal name');
  await name.fill(' ');
  await button(page, 'Save').click();
  await expect(name).toHaveAccessibleDescription('Enter your name');
  await expectAccessible(page);
  await name.fill("José O'Brien-Nguyễn");
  await page.getByRole('radio', {name: 'Grad'}).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: "José O'Brien-Nguyễn"})).toBeVisible();
  await expect(shown(page, 'Grad · Cornell University')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(button(page, 'Create account')).toBeVisible();
});

test('a name is locked, with the reason, while a trip is coming up', async ({open, world}) => {
  const driver = await world.driver();
  await world.postTrip(driver);
  const name = (await open(driver, 'profile/edit')).getByLabel('Legal name');
  await expect(name).toHaveAccessibleDescription(/upcoming trip or booking/);
  await expect(name).not.toBeEditable();
});

test('in August the app asks for the year, until it is confirmed', async ({open, world}) => {
  await world.setClock('2027-07-20T15:00:00Z');
  const student = await world.student();
  await world.setClock('2027-08-02T15:00:00Z');
  const page = await open(student, 'profile');
  await button(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await page.getByRole('radio', {name: 'Senior'}).click();
  await expectAccessible(page);
  await button(page, 'Confirm year').click();
  await expect(shown(page, 'Senior · Cornell University')).toBeVisible();
  expect((await student.get('/me')).body).toMatchObject({shouldConfirmYear: false});
});

test('saving a stale form keeps a bio written on another phone', async ({open, world}) => {
  const sam = await world.student();
  const page = await open(sam, 'profile/edit');
  await page.getByRole('radio', {name: 'Senior'}).click();
  await sam.patch('/me', {bio: 'Plays the oboe'});
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect((await sam.get('/me')).body).toMatchObject({year: 'senior', bio: 'Plays the oboe'});
});

test('a long review folds, and its subject reads it only after rating back', async ({
  open,
  world,
}) => {
  const [dana, sam] = [await world.driver(), await world.student()];
  const [bookingId] = (await shareRide(world, dana, [sam])).bookingIds;
  const comment = `Late${'\n'.repeat(300)}${'and loud\n'.repeat(40)}The end`;
  await world.succeeded(sam.post('/ratings', {bookingId, stars: 1, comment}));

  const page = await open(dana, `people/${dana.id}`);
  await expect(shown(page, '1 review is hidden from you')).toBeVisible();
  await expect(page.getByText('and loud')).toHaveCount(0);
  await expectAccessible(page);

  await dana.post('/ratings', {bookingId, stars: 5});
  await page.reload();
  await expect(shown(page, 'and loud')).not.toContainText('The end');
  await button(page, 'Read all').click();
  await expect(shown(page, 'The end')).toBeVisible();
});
