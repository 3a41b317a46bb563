import type {Page, Route} from '@playwright/test';
import {expect} from './fixtures';

/** Holds back matching requests until the returned function lets them through and they have landed. */
export async function holdBack(page: Page, matches: (url: URL) => boolean) {
  const held: Route[] = [];
  let released = false;
  await page.route(matches, route => (released ? route.continue() : void held.push(route)));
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
