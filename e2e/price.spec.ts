import type {Booking, PostedTrips} from '@carpool/core';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {nextUntil, priceField, reachPrice} from './posting';

const RANGE = 'A seat must cost between $15 and $60';

test('acceptance check 3: $12 is refused beside the price, and $25 publishes', async ({
  world,
  open,
}) => {
  const driver = await world.driver();
  const page = await open(driver, 'drive');
  await reachPrice(page);
  await priceField(page).fill('12');
  await expect(shown(page, RANGE)).toBeVisible();
  await button(page, 'Next').click();
  await expect(button(page, 'Use $15')).toBeVisible();
  await expectAccessible(page);
  await expect(priceField(page)).toHaveValue('12');

  await priceField(page).fill('25');
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();
  await expect(shown(page, 'My trip')).toBeVisible();
  expect((await driver.get<PostedTrips>('/me/trips')).body.trips).toMatchObject([
    {priceCents: 2500},
  ]);
});

test('a typed price is tidied, or kept as typed with its cause', async ({world, open}) => {
  const page = await open(await world.driver(), 'drive');
  await reachPrice(page);
  const field = priceField(page);
  const accepted = {
    '25': ['25', '$25', '25.', '25.00', ' $ 25 ', '25$', '２５', 'USD 25'],
    '19.99': ['19.99'],
    '25.50': ['25.5', '25,50'],
    '15': ['15'],
    '60': ['60'],
  };
  for (const [tidied, spellings] of Object.entries(accepted)) {
    for (const typed of spellings) {
      await field.fill(typed);
      await field.blur();
      await expect(field).toHaveValue(tidied);
      await expect(field).toHaveAttribute('aria-invalid', 'false');
    }
  }
  const refused = {
    [RANGE]: ['14.99', '60.01', '12', '0', '-20'],
    'two digits for the cents': ['25.999'],
    'thousands of dollars': ['2,500'],
    'in digits': ['2e1', 'twenty'],
    'Enter a price': [''],
  };
  for (const [cause, spellings] of Object.entries(refused)) {
    for (const typed of spellings) {
      await field.fill(typed);
      await field.blur();
      await expect(shown(page, cause)).toBeVisible();
      await expect(field).toHaveValue(typed);
    }
  }
});

test('steps, slider and keyboard stay in range, and earnings follow', async ({world, open}) => {
  await world.postTrip(await world.driver(), {priceCents: 3000});
  await world.postTrip(await world.driver(), {priceCents: 4500});
  const page = await open(await world.driver({layout: 4}), 'drive');
  await reachPrice(page);
  const field = priceField(page);
  await expect(shown(page, /\d+ road miles at \$0.15 a mile/)).toBeVisible();
  await expect(shown(page, '2 other rides that day, at $30–$45')).toBeVisible();

  await field.fill('40');
  await expect(shown(page, /You get, per seat\$36\.00With 3 seats booked\$108\.00/)).toBeVisible();
  await expect(shown(page, '−$4.00')).toBeVisible();
  await expect(shown(page, '1 is cheaper than yours')).toBeVisible();

  await field.fill('75');
  await button(page, 'Use $60').click();
  await button(page, 'Raise the price').click();
  await expect(shown(page, '$60 is the most a seat can cost')).toBeVisible();
  await button(page, 'Lower the price').click();
  await expect(field).toHaveValue('59');

  const slider = page.getByRole('slider');
  await slider.press('Home');
  await slider.press('ArrowLeft');
  await expect(shown(page, '$15 is the lowest a seat can cost')).toBeVisible();
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '$16');

  await slider.click();
  await expect(field).toHaveValue(/^3[78]$/);
  const {x, y} = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x - 10, y + 22, {steps: 8});
  await page.mouse.up();
  await expect(field).toHaveValue('15');
});

test('repricing from My trip keeps booked fares', async ({world, open}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver);
  const booking = await world.book(rider, trip);
  const page = await open(driver, `drive/${trip.id}`);
  await expect(button(page, 'Change time')).toBeDisabled();

  await button(page, 'Change price').click();
  await expect(shown(page, 'keep the fare they agreed to')).toBeVisible();
  await priceField(page).fill('61');
  await button(page, 'Save').click();
  await expect(shown(page, RANGE)).toBeInViewport();
  await priceField(page).fill('22,50');
  await expect(shown(page, /You get, per seat\$20\.25With 4 seats booked\$96\.75/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Change price')).toContainText('$22.50 a seat');
  expect((await rider.get<Booking>(`/bookings/${booking.id}`)).body.fareCents).toBe(4000);
});
