import {BROWSER_KEYCHAIN, readReleases} from '../server/test/release/releases';
import {button, expect, shown, test} from './fixtures';
import {shownCode} from './paying';

for (const {version, facts, phone} of readReleases()) {
  test(`what release ${version} saved on a phone opens with no network`, async ({
    page,
    open,
    world,
  }) => {
    await page.clock.setFixedTime(facts.now);
    await page.goto(`${world.url}/health`);
    await page.evaluate(
      ({storage, keychain, prefix}) => {
        for (const [key, value] of Object.entries(storage)) localStorage.setItem(key, value);
        for (const [key, value] of Object.entries(keychain))
          localStorage.setItem(prefix + key, value);
      },
      {...phone, prefix: BROWSER_KEYCHAIN},
    );
    await page.route(
      ({pathname}) => !pathname.startsWith('/app/'),
      route => route.abort('internetdisconnected'),
    );
    await open();

    await page.getByRole('tab', {name: 'Trips'}).click();
    await button(page, /Booked, Seat 2/)
      .first()
      .click();
    expect(await shownCode(page)).toBe(facts.upcoming.pickupCode);
    await button(page, 'View trip').click();
    await expect(page.getByRole('group', {name: /seat/i}).filter({visible: true})).toBeVisible();
    await expect(shown(page, facts.driver.name)).toBeVisible();
  });
}
