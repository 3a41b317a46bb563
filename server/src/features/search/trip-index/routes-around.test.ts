import fc from 'fast-check';
import {expect, it} from 'vitest';
import {Candidates} from './candidates';
import {ANY_HEADING} from './headings';
import {nearestFirst, neighbour} from './neighbours';
import {blockOf} from './route-numbers';
import {RoutesAround} from './routes-around';
import {RoutesByStop} from './routes-by-stop';

// The places lie along a line, a gap of one apart.
const [PLACES, ROUTES] = [20, 100];
const RING = {min: 2, max: 4};
const place = fc.nat(PLACES - 1);
const neighboursOf = centre =>
  nearestFirst(Array.from({length: PLACES}, (_, no) => neighbour(no, Math.abs(no - centre))));
const isInRing = (no, centre) =>
  Math.abs(no - centre) >= RING.min && Math.abs(no - centre) <= RING.max;

const step = fc.record({
  routeNo: fc.nat(ROUTES - 1),
  stops: fc.uniqueArray(place, {minLength: 1, maxLength: 3}),
  centre: place,
});

it('has every route that stops in the ring and none that never did, while routes come and go', () => {
  fc.assert(
    fc.property(fc.array(step, {minLength: 100, maxLength: 200}), steps => {
      const byStop = new RoutesByStop();
      const around = new RoutesAround(byStop, RING);
      const [now, ever] = [new Map(), []];
      for (const {routeNo, stops, centre} of steps) {
        if (now.has(routeNo)) {
          byStop.drop(routeNo, now.get(routeNo));
          now.delete(routeNo);
        } else {
          byStop.add(routeNo, stops, Array(stops.length).fill(ANY_HEADING));
          now.set(routeNo, stops);
          ever.push([routeNo, stops]);
        }
        const inRing = routes =>
          routes.filter(([, nos]) => nos.some(no => isInRing(no, centre))).map(([no]) => no);
        const area = around.of(centre, neighboursOf(centre));
        const found = new Candidates(blockOf(ROUTES) + 1, []);
        found.addBetween(area, area, ANY_HEADING, () => -1);
        expect(found.routeNos).toEqual(expect.arrayContaining(inRing([...now])));
        expect(inRing(ever)).toEqual(expect.arrayContaining(found.routeNos));
      }
    }),
    {seed: 18, numRuns: 20},
  );
});
