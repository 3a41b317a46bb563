import fc from 'fast-check';
import {expect, it} from 'vitest';
import {Candidates} from './candidates';
import {headingsBetween, onwardHeadings} from './headings';
import {RoutesByStop} from './routes-by-stop';
import {bitOf, blockOf} from './route-numbers';

const PLACES = 30;
const pointOf = no => ({lat: 40 + (no % 6), lng: -100 + ((no * 7) % 11)});
const place = fc.nat(PLACES - 1);
const routes = fc.array(
  fc.record({stops: fc.uniqueArray(place, {minLength: 2}), isDropped: fc.boolean()}),
  {maxLength: 100, size: 'max'},
);

it('finds each chosen route that joins two places once, and no dropped or unrelated one', () => {
  fc.assert(
    fc.property(routes, fc.array(fc.tuple(place, place)), fc.integer(), (all, journeys, chosen) => {
      const byStop = new RoutesByStop();
      all.forEach(({stops}, no) => byStop.add(no, stops, onwardHeadings(stops.map(pointOf))));
      all.forEach(({stops, isDropped}, no) => isDropped && byStop.drop(no, stops));
      for (const [from, to] of journeys) {
        const stopAtBoth = [...all.keys()].filter(
          no =>
            chosen & bitOf(no) &&
            !all[no].isDropped &&
            all[no].stops.includes(from) &&
            all[no].stops.includes(to),
        );
        const inOrder = stopAtBoth.filter(
          no => all[no].stops.indexOf(from) < all[no].stops.indexOf(to),
        );
        const candidates = new Candidates(blockOf(all.length) + 1, []);
        const headings = headingsBetween(pointOf(from), pointOf(to), 1);
        candidates.addBetween(byStop.at([from]), byStop.at([to]), headings, () => chosen);
        const found = candidates.routeNos;
        expect(found).toEqual(expect.arrayContaining(inOrder));
        expect(stopAtBoth).toEqual(expect.arrayContaining(found));
        expect(new Set(found).size).toBe(found.length);
      }
    }),
    {seed: 7, numRuns: 200, unbiased: true},
  );
});
