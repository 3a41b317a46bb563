import type {Page} from '@playwright/test';
import {expectAccessible} from './accessibility';
import {CHANGING_ACTIONS} from './changing-actions';
import {button, expect, shown, test} from './fixtures';
import {intercept} from './network';
import {heading} from './paying';

type Moment = 'before' | 'during' | 'after';

const strip = (page: Page) => page.getByTestId('change-strip');

/** Cuts the network at the next change: before the server has it, before its answer, or just after. */
async function cutNetwork(page: Page, moment: Moment) {
  let cut = false;
  await intercept(
    page,
    ({pathname}) => !pathname.startsWith('/app/'),
    async route => {
      if (cut) return route.abort();
      if (!route.request().headers()['idempotency-key']) return route.continue();
      cut = true;
      const response = moment !== 'before' && (await route.fetch());
      return moment === 'after' ? route.fulfill({response}) : route.abort();
    },
  );
  return () => page.unrouteAll();
}

for (const [name, setScene] of Object.entries(CHANGING_ACTIONS)) {
  test(`${name}: the screen agrees with the server after a cut and a restart`, async ({
    open,
    page,
    world,
  }) => {
    let action = await setScene(world);
    for (const moment of ['before', 'during', 'after'] as const) {
      // A cut before the request changes nothing, so its scene serves again.
      if (moment === 'after') action = await setScene(world);
      const {student, path, prepare, tap, timesDone, shows, showsAt = path} = action;
      const done = moment !== 'before';
      await open(student, path);
      await prepare?.(page);
      const restore = await cutNetwork(page, moment);
      const answered =
        moment === 'after' &&
        page.waitForResponse(reply => 'idempotency-key' in reply.request().headers());
      await tap(page);

      if (answered) {
        await answered;
        await expect
          .poll(() => page.evaluate(() => localStorage['persist:carpool']))
          .toContain('\\"pending\\":[]');
        await page.goto(`${world.url}/app/${showsAt}`);
        if (shows) await expect(shows(page, true)).toBeVisible();
        await expect(strip(page)).toBeHidden();
        await restore();
      } else {
        await expect(strip(page)).toContainText('Checking whether');
        await expect(page.getByText("You're offline")).toBeHidden();
        await page.goto(`${world.url}/app/${showsAt}`);
        await expect(strip(page)).toContainText('Checking whether');
        await expect(shown(page, /Nothing booked yet|No trips posted/)).toBeHidden();
        await restore();
        await expect(strip(page)).toContainText(done ? 'Done:' : 'Nothing changed');
        if (shows) await expect(shows(page, done)).toBeVisible();
        await expect(page.getByText('Sign in again')).toBeHidden();
      }
      expect(await timesDone(), moment).toBe(Number(done));
    }
  });
}

test('she can leave a payment that is being checked, and cannot pay for another seat', async ({
  open,
  page,
  world,
}) => {
  const {student, path, prepare, tap, timesDone} = await CHANGING_ACTIONS.paying(world);
  await open(student, path);
  await prepare(page);
  const restore = await cutNetwork(page, 'during');
  await tap(page);
  await expect(page.getByRole('dialog').getByText('Checking your payment')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Continue to payment').click();
  await expect(page.getByRole('dialog').getByText('Checking your payment')).toBeVisible();
  await expect(button(page, /^Pay/)).toBeHidden();
  await restore();
  await expect(heading(page, "You're booked")).toBeVisible();
  await expect(shown(page, 'Seat 2')).toBeVisible();
  expect(await timesDone()).toBe(1);
});

test("a draft can't be changed while its trip is being checked", async ({open, page, world}) => {
  const {student, path, prepare, tap, timesDone} = await CHANGING_ACTIONS.publishing(world);
  await open(student, path);
  await prepare(page);
  const restore = await cutNetwork(page, 'during');
  await tap(page);
  await expect(shown(page, 'Checking your trip')).toBeVisible();
  await expect(page.getByLabel('Pickup note')).toBeHidden();
  await restore();
  await expect(shown(page, 'Your trip is live')).toBeVisible();
  expect(await timesDone()).toBe(1);
});

test('a deletion whose answer was lost ends at Welcome, and says that it worked', async ({
  open,
  page,
  world,
}) => {
  const {student, path, prepare, tap} = await CHANGING_ACTIONS['deleting an account'](world);
  await open(student, path);
  await prepare(page);
  const restore = await cutNetwork(page, 'during');
  await tap(page);
  await expect(button(page, 'Checking…')).toBeVisible();
  await restore();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(shown(page, /account (was|is|has been) deleted/)).toBeVisible();
});
