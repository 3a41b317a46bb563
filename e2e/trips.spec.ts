import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';

test('Trips starts empty, then pages through every booking', async ({open, world}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const page = await open(rider, 'trips');
  await expect(shown(page, 'Nothing booked yet')).toBeVisible();
  await expectAccessible(page);
  for (let index = 0; index < 22; index++) {
    const options = {hoursAhead: 24 * (index + 1), priceCents: 2000 + index * 100};
    await world.book(rider, await world.postTrip(driver, options));
  }
  await page.getByRole('tab', {name: 'Find'}).click();
  await page.getByRole('tab', {name: 'Trips', exact: true}).click();
  await button(page, /\$20, Booked/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /\$41, Booked/)).toBeVisible({timeout: 300});
  }).toPass({intervals: [100]});
});
