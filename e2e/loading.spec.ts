import {bytesSent, FIRST_LOAD_LIMIT} from '../server/test/traffic';
import {button, expect, test} from './fixtures';
import {rideCards} from './finding';

test('a first load stays within its limit, and its files are not asked for again', async ({
  open,
  page,
  world,
}) => {
  await world.postTrip(await world.driver());
  const rider = await world.student();
  const loadFind = async () => {
    await open(rider);
    await expect(rideCards(page)).toHaveCount(1);
    await button(page, /^To:/).click();
    await expect(page.getByLabel('Search places')).toBeVisible();
    await page.waitForLoadState('networkidle');
  };

  const first = await bytesSent(world.app.server, 'gzip', loadFind);
  expect(first).toBeGreaterThan(100_000);
  expect(first).toBeLessThan(FIRST_LOAD_LIMIT);
  expect(await bytesSent(world.app.server, 'gzip', loadFind)).toBeLessThan(first / 20);
});

test('named files are compressed and kept, while the page and its worker are checked each time', async ({
  world,
}) => {
  const get = (url: string, encoding = 'br, gzip') =>
    world.app.inject({url, headers: {'accept-encoding': encoding}});
  const script = (await get('/app/', 'identity')).body.match(/\/app\/assets\/[\w-]+\.js/)![0];

  expect((await get(script)).headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'public, max-age=31536000, immutable',
    vary: 'accept-encoding',
  });
  for (const path of ['/app/', '/app/trips', '/app/sw.js']) {
    expect((await get(path)).headers).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'no-cache',
    });
  }
  expect((await get('/app/assets/gone.js')).headers['cache-control']).toBe('no-store');
});

test('the logo shows in place of a blank page until the script has run', async ({open, page}) => {
  await page.route('**/assets/*.js', route => route.abort());
  await open();
  await expect(page.locator('#root')).toHaveCSS('background-image', /image\/svg/);
  await page.unrouteAll();
  await open();
  await expect(page.locator('#root')).toHaveCSS('background-image', 'none');
});
