import {chromium, expect} from '@playwright/test';
import {chromiumPath} from '../../../scripts/programs.mjs';
import {BROWSER_KEYCHAIN, type PhoneCache} from './releases';
import type {Facts} from './scene';

/** Signs the sample rider in on the browser build, which stores what a phone does, and reads it back. */
export async function capturePhone(serverUrl: string, facts: Facts): Promise<PhoneCache> {
  const browser = await chromium.launch({executablePath: chromiumPath});
  try {
    const page = await browser.newPage({serviceWorkers: 'block'});
    const stored = async () => (await page.context().storageState()).origins[0]?.localStorage ?? [];
    await page.clock.setFixedTime(facts.now);
    await page.goto(`${serverUrl}/app/signin`);
    await page.getByLabel('School e-mail').fill(facts.rider.email);
    await page.getByLabel('Password', {exact: true}).fill(facts.password);
    await page.getByLabel('Password', {exact: true}).press('Enter');
    await page.getByRole('tab', {name: 'Trips'}).click();
    const {id, tripId} = facts.upcoming;
    for (const wanted of ['pickup-codes', 'polyline', id, tripId]) {
      await expect
        .poll(async () => JSON.stringify(await stored()), {timeout: 60_000})
        .toContain(wanted);
    }

    const phone: PhoneCache = {storage: {}, keychain: {}};
    for (const {name, value} of await stored()) {
      const store = name.startsWith(BROWSER_KEYCHAIN) ? phone.keychain : phone.storage;
      store[name.replace(BROWSER_KEYCHAIN, '')] = value;
    }
    return phone;
  } finally {
    await browser.close();
  }
}
