import type {Page} from '@playwright/test';
import {PASSWORD} from '../server/test/accounts';
import type {World} from '../server/test/world';
import {rideCards, searchFor} from './finding';
import {button, expect, shown, test} from './fixtures';
import {codeField, fillTestCard, heading, shownCode, tapSeat} from './paying';
import {chooseDeparture, choosePlace, nextUntil, priceField} from './posting';

const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();

async function join(page: Page, world: World, name: string, email: string) {
  await button(page, 'Create account').click();
  await field(page, 'School e-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Legal name').fill(name);
  await page.getByRole('radio', {name: 'Senior'}).click();
  await field(page, 'Date of birth').fill('4/12/2005');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Check your inbox')).toBeVisible();

  const [mail] = await world.mailTo(email);
  await page.goto(/http\S+/.exec(mail?.text ?? '')?.[0] ?? '');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Verify and continue').click();
  await expect(page.getByRole('tab', {name: 'Find'})).toBeVisible();
}

async function rate(page: Page, name: string, stars: number) {
  await button(page, `Rate ${name}`).click();
  await page.getByRole('radio', {name: `${stars} stars`}).click();
  await button(page, 'Submit rating').click();
  await expect(page).toHaveURL(/\/app\/trips$/);
  await expect(button(page, `Rate ${name}`)).toBeHidden();
}

test('two students sign up, then post, find, book, board and rate a ride', async ({
  open,
  otherPhone,
  world,
}) => {
  test.slow();
  const driver = await open();
  const rider = await open(undefined, '', await otherPhone());

  await test.step('both join with a school address', async () => {
    await join(driver, world, 'Maya Chen', 'maya@cornell.edu');
    await join(rider, world, 'Omar Haddad', 'omar@cornell.edu');
  });

  await test.step('the driver adds a car and a bank, and posts a trip', async () => {
    await openTab(driver, 'Drive');
    await choosePlace(driver, 'To', 'New York City');
    await chooseDeparture(driver, '2027-02-04', '15:00');
    await expect(shown(driver, 'via I-81')).toBeVisible();
    await nextUntil(driver, 'Which seats can riders book?');
    await button(driver, 'Add your car').click();
    await field(driver, 'Make and model').fill('Honda Fit');
    await field(driver, 'Color').fill('Red');
    await button(driver, 'Save car').click();
    await button(driver, 'Seat 3, free').click();
    await nextUntil(driver, 'Set your seat price');
    await priceField(driver).fill('40');
    await nextUntil(driver, 'Ready to publish?');
    await button(driver, 'Connect a payout account').click();
    await button(driver, 'Connect bank').click();
    await button(driver, 'Publish').click();
    await expect(shown(driver, 'No riders yet')).toBeVisible();
  });

  await test.step('the rider finds it, sees who drives, and pays for a seat', async () => {
    await searchFor(rider, 'Binghamton', 'New York City');
    await expect(rideCards(rider)).toContainText(/Maya Chen.*New driver.*Senior.*Cornell/);
    await rideCards(rider).click();
    await expect(button(rider, 'Seat 3, blocked')).toBeDisabled();
    await tapSeat(rider, 2);
    await fillTestCard(rider);
    // Her share of the $40 seat, from Binghamton on.
    await button(rider, 'Pay $32.00').click();
    await expect(heading(rider, "You're booked")).toBeVisible();
  });

  await test.step('the code pays the driver', async () => {
    await world.setClock('2027-02-04T21:00:00Z');
    await Promise.all([driver.reload(), rider.reload()]);
    await expect(driver.getByTestId('rider-booking')).toContainText(/Omar Haddad.*Binghamton/);
    await button(driver, 'Enter code').click();
    await codeField(driver).fill(await shownCode(rider));
    await expect(heading(rider, "You're on board")).toBeVisible();
    await button(driver, 'Mark complete').click();
    await button(driver, /^Complete$/).click();
    await expect(driver.getByTestId('rider-booking')).toContainText('Completed');
  });

  await test.step('each rates the other, and Payouts lists the fare', async () => {
    await rate(rider, 'Maya', 4);
    await rate(driver, 'Omar', 5);
    await openTab(rider, 'Profile');
    await expect(shown(rider, '5.0')).toBeVisible();
    await openTab(driver, 'Profile');
    await expect(shown(driver, '4.0')).toBeVisible();
    await button(driver, /^Payouts/).click();
    await expect(driver.getByTestId('payout')).toContainText('$28.80Paid');
  });
});
