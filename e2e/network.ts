import type {Page, Route} from '@playwright/test';
import {expect} from './fixtures';

const PROBE = '/app/probe';

/**
 * `page.route` for a page that is already open. Chromium says yes before the page's requests come
 * that way, so the next one could slip past. This waits until one has been caught.
 */
export async function intercept(page: Page, ...rule: Parameters<Page['route']>) {
  await page.route(...rule);
  await page.route(`**${PROBE}`, route => route.fulfill({status: 204}), {times: 1});
  await expect.poll(() => page.evaluate(url => fetch(url).then(r => r.status), PROBE)).toBe(204);
}

/** Switches the network, and waits until the app has heard. */
export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  const strip = page.getByTestId('offline-strip').getByText("You're offline");
  await expect(strip).toBeVisible({visible: offline});
}

/** Holds back matching requests until the returned function lets them through and they have landed. */
export async function holdBack(page: Page, matches: (url: URL) => boolean) {
  const held: Route[] = [];
  let released = false;
  await intercept(page, matches, route => (released ? route.continue() : void held.push(route)));
  return {
    asked: () => expect.poll(() => held.length).toBeGreaterThan(0),
    async release() {
      const answer = page.waitForResponse(response => matches(new URL(response.url())));
      released = true;
      await Promise.all(held.map(route => route.continue()));
      await (await answer).finished();
      await page.evaluate(() => new Promise(drawn => requestIdleCallback(drawn)));
    },
  };
}
