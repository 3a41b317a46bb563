import {expectAccessible} from './accessibility';
import {button, expect, scrollToTop, shown, test} from './fixtures';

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
  // The list draws only what is near the view, so each card is reached from the one before.
  for (let dollars = 20; dollars <= 41; dollars++) {
    await scrollToTop(button(page, `$${dollars}, Booked`));
  }
  await expect(button(page, '$41, Booked')).toBeInViewport();
});
