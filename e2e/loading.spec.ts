import {HOUR} from '@carpool/core';
import {copyTrip} from '../server/test/searching';
import {bytesSent, FIRST_LOAD_LIMIT, laterCodeOf} from '../server/test/traffic';
import {button, expect, test} from './fixtures';
import {dayChip, rideCards, TRIP_DAY} from './finding';
import {intercept} from './network';
import {choosePlace} from './posting';

test('a first load stays within its limit, and its files are not asked for again', async ({
  open,
  page,
  world,
}) => {
  // As many as Find suggests.
  const {id} = await world.postTrip(await world.driver());
  await copyTrip(world.services.db, id, Array(9).fill({}));
  const rider = await world.student();
  const asked: string[] = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  // However slow the machine, the first answer is still fresh when Find opens.
  await page.clock.setFixedTime(world.clock.now());
  const loadFind = async () => {
    await Promise.all([laterCodeOf(page), open(rider)]);
    await expect(rideCards(page)).toHaveCount(10);
    await button(page, /^To:/).click();
    await expect(page.getByLabel('Search places')).toBeVisible();
    await page.waitForLoadState('networkidle');
  };

  const first = await bytesSent(world.app.server, 'gzip', loadFind);
  expect(asked.filter(path => path === '/trips/suggested')).toHaveLength(1);
  expect(first).toBeGreaterThan(100_000);
  expect(first).toBeLessThan(FIRST_LOAD_LIMIT);
  expect(await bytesSent(world.app.server, 'gzip', loadFind)).toBeLessThan(first / 20);
});

test('the start has no schemas and no later screens', async ({world}) => {
  const get = async (url: string) => (await world.app.inject({url})).body;
  const scripts = (await get('/app/')).match(/\/app\/assets\/[\w-]+\.js/g)!;
  const code = (await Promise.all(scripts.map(get))).join();
  expect(['ride-card', 'ride-list', 'ZodObject'].filter(word => code.includes(word))).toEqual([
    'ride-card',
  ]);
});

test('saved suggestions show until the server answers, without rides that have left', async ({
  open,
  page,
  world,
}) => {
  await world.postTrip(await world.driver(), {hoursAhead: 2});
  await world.postTrip(await world.driver());
  await open(await world.student());
  await expect(rideCards(page)).toHaveCount(2);
  await page.waitForFunction(() => localStorage['persist:carpool']?.includes('fromCents'));

  await world.advance(3 * HOUR);
  await page.route('**/trips/suggested', () => undefined);
  await page.clock.setFixedTime(world.clock.now());
  await page.reload();
  await expect(rideCards(page)).toHaveCount(1);
  await expect(rideCards(page)).toContainText('Thu, Feb 4');
});

test('the next day with rides is fetched before it is tapped', async ({open, page, world}) => {
  await world.postTrip(await world.driver());
  await open(await world.student());
  const fetchedAhead = page.waitForResponse(/\/trips\?.*date=2027-02-04/);
  await choosePlace(page, 'To', 'New York City');
  await (await fetchedAhead).finished();
  await intercept(page, /\/trips\?/, () => undefined);
  await dayChip(page, TRIP_DAY).click();
  await expect(rideCards(page)).toHaveCount(1);
});

test('the rides to the best match for a typed place are fetched before it is tapped', async ({
  open,
  page,
  world,
}) => {
  await world.postTrip(await world.driver(), {hoursAhead: 2});
  await open(await world.student());
  const fetchedAhead = page.waitForResponse(/\/trips\?.*dest=/);
  await button(page, /^To:/).click();
  await page.getByLabel('Search places').fill('New York City');
  await (await fetchedAhead).finished();
  await intercept(page, /\/trips\?/, () => undefined);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('ride-list').getByTestId('ride-card')).toHaveCount(1);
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

test('a later screen opens although its file failed to load at first', async ({
  open,
  page,
  world,
}) => {
  await world.postTrip(await world.driver());
  const reloaded = page.waitForEvent('requestfailed').then(() => page.waitForEvent('load'));
  await page.route('**/assets/screens-*.js', route => route.abort(), {times: 1});
  await open(await world.student());
  await reloaded;
  await rideCards(page).click();
  await expect(page.getByRole('heading', {name: 'Driver'})).toBeVisible();
});
