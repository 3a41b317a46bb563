import fc from 'fast-check';
import {expect, it} from 'vitest';
import {straightMiles} from '../../../geo/roads/distance';
import {ANY_HEADING, headingsBetween, onwardHeadings} from './headings';

const degrees = (min, max) => fc.integer({min: 1000 * min, max: 1000 * max}).map(n => n / 1000);
const offset = most => fc.record({lat: degrees(-most, most), lng: degrees(-most, most)});
const plus = (a, b) => ({lat: a.lat + b.lat, lng: a.lng + b.lng});

it("a journey's headings include that of any leg with ends so near its own", () => {
  const origins = fc.record({lat: degrees(19, 68), lng: degrees(-160, -70)});
  let narrow = 0;
  fc.assert(
    fc.property(origins, offset(3), offset(0.5), offset(0.5), (origin, way, toPickup, toDrop) => {
      const dest = plus(origin, way);
      const [pickup, dropoff] = [plus(origin, toPickup), plus(dest, toDrop)];
      const miles = straightMiles(origin, pickup) + straightMiles(dest, dropoff);
      const headings = headingsBetween(origin, dest, miles);
      expect(onwardHeadings([pickup, dropoff])[0] & headings).not.toBe(0);
      narrow += Number(headings !== ANY_HEADING);
    }),
    {seed: 11, numRuns: 5000, unbiased: true},
  );
  expect(narrow).toBeGreaterThan(3000);
});

it('rules out the way back, but no route with a stop whose position is unknown', () => {
  const [ithaca, newYork] = [
    {lat: 42.44, lng: -76.5},
    {lat: 40.71, lng: -74.01},
  ];
  const headings = headingsBetween(ithaca, newYork, 40);
  expect(onwardHeadings([newYork, ithaca])[0] & headings).toBe(0);
  expect(onwardHeadings([newYork, undefined, ithaca])[0] & headings).not.toBe(0);
});
