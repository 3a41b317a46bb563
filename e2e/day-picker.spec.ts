import {button, expect, test} from './fixtures';

test('a typed day that is out of range is refused with the range, and stays typed', async ({
  open,
  world,
}) => {
  const page = await open(await world.driver(), 'drive');
  await button(page, /^Day:/).click();
  const field = page.getByLabel('Or pick any day');
  for (const day of ['2027-01-31', '2029-02-04', '']) {
    await field.fill(day);
    await button(page, 'Done').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
      'Choose a day from Mon, Feb 1 to Tue, Feb 1, 2028',
    );
    await expect(field).toHaveValue(day);
  }
  await field.fill('2027-02-11');
  await button(page, 'Done').click();
  await expect(button(page, 'Day: Thu, Feb 11')).toBeVisible();
});
