import {HOUR, shift} from '@carpool/core';
import {rideCards, searchFor} from './finding';
import {expect, shown, test} from './fixtures';
import {setOffline} from './network';

const [TOMORROW, TODAY] = ['Tomorrow • 10:00 AM', 'Today • 10:00 AM'];

test('screens left open overnight call the day of a ride today, even offline', async ({
  world,
  open,
  otherPhone,
}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const departAt = shift(world.clock.now(), 24 * HOUR).toISOString();
  const trip = await world.postTrip(driver, {departAt});
  await world.book(rider, trip);
  const searcher = await open(await world.student(), '', await otherPhone());
  await searchFor(searcher, 'Ithaca', 'New York City', /^Tomorrow/);
  await expect(rideCards(searcher)).toContainText('Tomorrow');
  const pages = [
    searcher,
    await open(rider, 'trips', await otherPhone()),
    await open(rider, `trips/${trip.id}`, await otherPhone()),
    await open(driver, `drive/${trip.id}`, await otherPhone()),
  ];

  await Promise.all(
    pages.map(async page => {
      await expect(shown(page, TOMORROW)).toBeVisible();
      await setOffline(page, true);
      await page.clock.setSystemTime(shift(new Date(), 20 * HOUR));
      await expect(shown(page, TODAY)).toBeVisible({timeout: 20_000});
      await expect(shown(page, TOMORROW)).toBeHidden();
    }),
  );
});
