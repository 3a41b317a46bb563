import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';

test('a student connects a bank in Payout settings', async ({open, world}) => {
  const student = await world.student();
  const page = await open(student, 'payouts/settings');
  await expect(shown(page, 'No bank connected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Connect a bank').click();
  await button(page, 'Connect bank').click();
  await expect(button(page, 'Change bank')).toBeVisible();
  expect((await student.get('/me')).body).toMatchObject({hasPayoutAccount: true});

  await button(page, 'See your payouts').click();
  await expect(shown(page, 'No payouts yet')).toBeVisible();
  await expect(shown(page, 'no real money moves')).toBeVisible();
});

test('a failed payout is sent again once the bank is changed', async ({open, world}) => {
  const driver = await world.driver({bankToken: 'btok_failing'});
  const trip = await world.postTrip(driver);
  await world.board(driver, await world.book(await world.student(), trip));
  await world.succeeded(driver.post(`/trips/${trip.id}/complete`));

  const page = await open(driver, 'payouts');
  await expect(page.getByTestId('payout')).toContainText('$36.00Failed');
  await expect(shown(page, 'Your bank refused a payout')).toBeVisible();
  await expectAccessible(page);
  await expect(shown(page, '$36.00 more is waiting for a working bank')).toBeVisible();
  await button(page, 'Change bank').click();
  await page.getByRole('radio', {name: 'Closed test account'}).click();
  await button(page, 'Connect bank').click();
  await expect(shown(page, 'That bank refused your payout too')).toBeVisible();
  await page.getByRole('radio', {name: 'Test Bank'}).click();
  await expectAccessible(page);
  await button(page, 'Connect bank').click(UNHURRIED);
  await expect(page.getByRole('dialog')).toBeHidden();
  await world.advance(1000);
  await expect(page.getByTestId('payout')).toContainText('$36.00Paid');
  await expect(shown(page, 'Nothing waiting to be paid')).toBeVisible();
});
