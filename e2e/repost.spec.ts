import {DAY, HOUR} from '@carpool/core';
import {button, expect, shown, test} from './fixtures';
import {chooseDeparture, choosePlace, nextUntil} from './posting';

test('the return keeps her one stop, and starts no earlier than she arrives', async ({
  open,
  world,
}) => {
  const driver = await world.driver();
  const {id, stops} = await world.postTrip(driver, {luggage: 'suitcase'});
  const skippedStopIds = stops
    .map(({place}) => place)
    .filter(({name}) => name !== 'Scranton')
    .map(place => place.id);
  await world.succeeded(driver.patch(`/trips/${id}`, {skippedStopIds}));

  const page = await open(driver, `drive/${id}`);
  await button(page, 'Post the return').click();
  await button(page, /^Day:/).click();
  await expect(page.getByRole('dialog').getByText('Tomorrow')).toBeHidden();
  await expect(page.getByRole('dialog').locator('input[type=date]')).toHaveAttribute(
    'min',
    '2027-02-04',
  );
  await page.keyboard.press('Escape');
  await chooseDeparture(page, '2027-02-07', '12:00');
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your trip is live')).toBeVisible();

  const [, back] = (await driver.get('/me/trips')).body.trips;
  const {body} = await driver.get(`/trips/${back.id}`);
  expect(body.stops.map(({place}) => place.name)).toEqual(['New York City', 'Scranton', 'Ithaca']);
  expect(body).toMatchObject({luggage: 'suitcase', partWayFares: false});
});

test('Post again offers today, names the car that stands in, and drops a stale note', async ({
  open,
  world,
}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {hoursAhead: 5, pickupNote: 'Green Street garage'});
  await driver.post('/cars', {model: 'Mazda 3', color: 'Red', layout: 5});
  await driver.delete(`/cars/${driver.carId}`);
  await world.advance(7 * DAY + HOUR);

  const page = await open(driver, `drive/${trip.id}`);
  await button(page, 'Post again').click();
  await expect(button(page, 'Day: Today')).toBeVisible();
  await choosePlace(page, 'From', 'Syracuse, NY', 'Syracuse');
  await expect(shown(page, 'Your pickup note was for the old start')).toBeVisible();
  await nextUntil(page, 'Which seats can riders book?');
  await expect(shown(page, /You removed the car from that trip.*Mazda 3/)).toBeVisible();
  await nextUntil(page, 'Ready to publish?');
  await expect(page.getByRole('textbox', {name: /Pickup note/})).toHaveValue('');
});
