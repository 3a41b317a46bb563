import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';

test('a student finds her township, is asked about a guess, and is told where rides go', async ({
  world,
  open,
}) => {
  const page = await open(await world.student());
  const field = page.getByLabel('Search places');
  await button(page, /^To:/).click();
  await field.fill('Toronto, Ontario');
  await expect(shown(page, 'Rides don’t go there')).toBeVisible();

  await field.fill('philadelpia');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', {name: 'Did you mean'})).toBeVisible();
  await expect(button(page, /^Philadelphia, PA/)).toBeVisible();
  await expectAccessible(page);

  await field.fill('Washington Twp., N.J.');
  await button(page, /^Washington Township \(Morris County\), NJ/).click();
  await expect(shown(page, /Washington Township \(Morris County\)/)).toBeVisible();
});
