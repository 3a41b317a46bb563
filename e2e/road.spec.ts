import type {PostedTrips, Trip} from '@carpool/core';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {chooseDeparture, choosePlace, nextUntil, priceField} from './posting';

test('a driver chooses her road, adds a via place and offers part-way fares', async ({
  world,
  open,
}) => {
  const driver = await world.driver();
  const page = await open(driver, 'drive');
  await choosePlace(page, 'To', 'New York City');
  await chooseDeparture(page, '2027-02-04', '15:00');
  await page.getByRole('radio', {name: /^Via NY-17/}).click();
  await expect(shown(page, 'via NY-17')).toBeVisible();
  await page.getByRole('radio', {name: 'Usual road'}).click();

  await button(page, 'Go via another place').click();
  await page.getByLabel('Search places').fill('Allentown PA');
  await page.getByRole('dialog').getByRole('button', {name: 'Allentown'}).first().click();
  await expect(button(page, /^Remove Allentown/)).toBeVisible();
  await expectAccessible(page);

  await nextUntil(page, 'Which seats can riders book?');
  await page.getByRole('radio', {name: 'A suitcase'}).click();
  await nextUntil(page, 'Set your seat price');
  await priceField(page).fill('40');
  await expect(page.getByRole('switch', {name: 'Lower fare for part of the way'})).toBeChecked();
  await expect(shown(page, '$15, you get $13.50')).toBeVisible();
  await expectAccessible(page);
  await nextUntil(page, 'Ready to publish?');
  await expect(button(page, /Via .*Allentown/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'My trip')).toBeVisible();

  const [{id}] = (await driver.get<PostedTrips>('/me/trips')).body.trips;
  const {body: trip} = await driver.get<Trip>(`/trips/${id}`);
  expect(trip).toMatchObject({partWayFares: true, luggage: 'suitcase'});
  expect(trip.stops.filter(({isVia}) => isVia)).toMatchObject([{place: {name: 'Allentown'}}]);
});

test('with a rider booked, she keeps that stop and sees what the whole car earns', async ({
  world,
  open,
}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {blockedSeats: [5]});
  await world.book(await world.student(), trip, {pickupId: world.place('Binghamton, NY').id});
  const page = await open(driver, `drive/${trip.id}`);

  await button(page, 'Change road and stops').click();
  await expect(shown(page, 'The road is fixed')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /stops on the way/})
    .click();
  await expect(page.getByRole('switch', {name: /^Binghamton, NY/})).toBeDisabled();
  await page.getByRole('switch', {name: 'Scranton'}).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Trip updated')).toBeVisible();
  const {stops} = (await driver.get<Trip>(`/trips/${trip.id}`)).body;
  expect(stops).toEqual(trip.stops.filter(({place}) => place.name !== 'Scranton'));

  await button(page, 'Change price').click();
  await priceField(page).fill('50');
  await expect(shown(page, 'With 3 seats booked')).toBeVisible();
  await expect(shown(page, '$126.00')).toBeVisible();
});
