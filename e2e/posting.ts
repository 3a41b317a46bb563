import type {Page} from '@playwright/test';
import {button, expect, shown} from './fixtures';

export async function choosePlace(page: Page, field: 'From' | 'To', query: string, name = query) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByLabel('Search places').fill(query);
  await page.getByRole('dialog').getByRole('button', {name}).first().click();
}

export async function chooseDeparture(page: Page, day: string, time: string) {
  await button(page, /^Day:/).click();
  await page.getByRole('dialog').locator('input[type=date]').fill(day);
  await button(page, 'Done').click();
  await page.getByLabel('Departure time').fill(time);
}

const HEADINGS = [
  'Where are you driving?',
  'Which seats can riders book?',
  'Set your seat price',
  'Ready to publish?',
];

/** Taps Next until the step with this heading shows. */
export async function nextUntil(page: Page, heading: string) {
  const current = await shown(
    page,
    new RegExp(HEADINGS.join('|').replaceAll('?', '\\?')),
  ).innerText();
  for (const next of HEADINGS.slice(HEADINGS.indexOf(current) + 1, HEADINGS.indexOf(heading) + 1)) {
    await button(page, 'Next').click();
    await expect(shown(page, next)).toBeVisible();
  }
}

export const priceField = (page: Page) => page.getByRole('textbox', {name: 'Seat price'});

/** For a driver who has a car: from campus to New York on a Thursday, as far as the price. */
export async function reachPrice(page: Page) {
  await choosePlace(page, 'To', 'New York City');
  await chooseDeparture(page, '2027-02-04', '15:00');
  await expect(shown(page, 'via I-81')).toBeVisible();
  await nextUntil(page, 'Set your seat price');
}
