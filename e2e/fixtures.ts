import {test as base, expect, type Locator, type Page} from '@playwright/test';
import {fileURLToPath} from 'node:url';
import {createWorld, type Student, type World} from '../server/test/world';

export const webRoot =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../app/dist/web', import.meta.url));

interface Fixtures {
  /** A fresh server for each test, its clock held at TEST_START. Set the scene through it. */
  world: World & {url: string};
  /** Opens the app at a path such as `trips/<id>`, signed in as the student if one is given. */
  open(student?: Pick<Student, 'token'>, path?: string, on?: Page): Promise<Page>;
  /** Another phone, for a second student: `open(driver, 'drive', await otherPhone())`. */
  otherPhone(): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern
  world: async ({}, use) => {
    const world = await createWorld({webRoot});
    await use({...world, url: await world.listen()});
    await world.close();
  },

  open: async ({page, world}, use) => {
    const crashes: Error[] = [];
    await use(async (student, path = '', on = page) => {
      on.on('pageerror', error => crashes.push(error));
      if (student) {
        await on.goto(`${world.url}/health`);
        await on.evaluate(token => {
          localStorage.clear();
          localStorage.setItem('carpool.secure.session-token', token);
        }, student.token);
      }
      await on.goto(`${world.url}/app/${path}`);
      return on;
    });
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  otherPhone: async ({browser}, use) => {
    const phones: Page[] = [];
    await use(async () => {
      const phone = await browser.newPage();
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
  },
});

export {expect};

/** Screens lower in the stack stay in the page, so look only at what the student can see. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first();

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).filter({visible: true});

/** For a second click on one button, which would otherwise be taken for half of a double tap. */
export const UNHURRIED = {delay: 300};

export const scrollToTop = (item: Locator) => item.evaluate(element => element.scrollIntoView());
