import {HOUR} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../use-world';
import {CALLS} from './calls';
import {setScene} from './scene';

const world = useWorld();

test("no route, notice or mail gives a withheld review's words, stars or author to its subject", async () => {
  const scene = await setScene(world);
  const {driver, fellow, stranger} = scene.people;
  await world.advance(6 * HOUR);
  const toldSoFar = async () =>
    [...(await driver.get('/notices')).body.notices, ...(await world.mailTo(driver.email))].map(
      each => JSON.stringify(each),
    );
  const before = await toldSoFar();
  const review = {bookingId: scene.past.bookingIds[1], stars: 1, comment: 'Drove like a maniac'};
  const {id} = await world.succeeded(fellow.post('/ratings', review));

  async function routesShowingIt(viewer) {
    const routes = new Set();
    for (const [route, callsOf] of Object.entries(CALLS)) {
      if (!route.startsWith('GET ')) continue;
      for (const call of await callsOf(scene, viewer)) {
        const {body} = await world.app.inject({
          url: route.slice(4).replace(/\{\w+\}/, call.id ?? ''),
          query: call.query,
          headers: {authorization: `Bearer ${viewer.token}`},
        });
        const signs = [id, review.comment, '"stars":1,"count":1', '"stars":1,"comment"'];
        if (signs.some(sign => body.includes(sign))) routes.add(route);
      }
    }
    return [...routes];
  }

  expect(await routesShowingIt(driver)).toEqual([]);
  expect(await routesShowingIt(stranger)).toEqual(
    expect.arrayContaining(['GET /users/{id}', 'GET /users/{id}/reviews', 'GET /trips/{id}']),
  );
  const news = (await toldSoFar()).filter(each => !before.includes(each));
  expect(news).toHaveLength(1);
  expect(news[0]).not.toMatch(new RegExp(`Fay|maniac|star|${review.bookingId}`));
});
