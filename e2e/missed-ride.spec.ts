import {HOUR} from '@carpool/core';
import type {Page} from '@playwright/test';
import {bookedScene} from '../server/test/money-scene';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';

const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

test("a rider says that the driver didn't come, and the driver disputes it", async ({
  open,
  otherPhone,
  world,
}) => {
  const {driver, rider, trip, booking, goTo} = await bookedScene(world);
  await goTo(0.25);
  const hers = await open(rider, `bookings/${booking.id}`);
  await expect(shown(hers, 'Pickup code')).toBeVisible();
  await expect(button(hers, "Dana didn't come")).toBeHidden();

  await goTo(0.5);
  await hers.reload();
  await button(hers, "Dana didn't come").click();
  await confirm(hers, "They didn't come");
  await expect(shown(hers, 'Dana can dispute it until')).toBeVisible();
  await expectAccessible(hers);

  const his = await open(driver, 'notices', await otherPhone());
  await shown(his, "Sam says you didn't come").click();
  await expect(his).toHaveURL(new RegExp(`/drive/${trip.id}`));
  await button(his, 'Dispute this').click();
  await confirm(his, 'Dispute');
  await expect(shown(his, "You disputed it, so it isn't on your profile")).toBeVisible();
  await expectAccessible(his);

  await hers.reload();
  await expect(shown(hers, "Dana disputes it, so it isn't on their profile")).toBeVisible();
});

test("missed trips show on a ride, and missed rides to the rider's next driver", async ({
  open,
  world,
}) => {
  const {driver, rider, trip, booking, goTo} = await bookedScene(world);
  const other = await world.student({name: 'Olga Other'});
  const second = await world.book(other, trip, {seat: 3});
  await goTo(1);
  await world.succeeded(rider.post(`/bookings/${booking.id}/absence`));
  await world.succeeded(driver.post(`/bookings/${second.id}/absence`));
  await world.advance(48 * HOUR);
  const next = await world.postTrip(driver);
  await world.book(other, next);

  const page = await open(rider, `trips/${next.id}`);
  await expect(shown(page, "Didn't come for 1 trip in the last year")).toBeVisible();
  await open(driver, `drive/${next.id}`);
  await expect(shown(page, "Didn't come for 1 booked ride in the last year")).toBeVisible();
});
