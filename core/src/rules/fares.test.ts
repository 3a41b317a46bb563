import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fareFor, isGoodFare, milesBetween, usualPrice} from './fares';

test.each([
  [4000, 200, 4000],
  [4000, 151, 3100],
  [4000, 100, 2000],
  [4000, 30, 1500],
  [1999, 199, 1999],
])('at %i for 200 miles, %i miles cost %i', (priceCents, legMiles, fareCents) => {
  const miles = {legMiles, tripMiles: 200};
  expect(fareFor({priceCents, partWayFares: true}, miles)).toBe(fareCents);
  expect(fareFor({priceCents, partWayFares: false}, miles)).toBe(priceCents);
});

test('exactly half the way costs exactly half, wherever the stops lie', () => {
  const stops = [0, 28.3, 128.3, 200].map(miles => ({miles}));
  const miles = milesBetween(stops, stops[1], stops[2]);
  expect(miles.legMiles).toBeGreaterThan(100);
  expect(fareFor({priceCents: 4000, partWayFares: true}, miles)).toBe(2000);
});

test('a fare is in range, never above the seat price and never lower for a longer leg', () => {
  const tenths = fc.array(fc.integer({min: 1, max: 30_000}), {minLength: 3, maxLength: 3});
  fc.assert(
    fc.property(fc.integer({min: 1500, max: 6000}), tenths, (priceCents, lengths) => {
      const miles = lengths.sort((a, b) => a - b).map(length => length / 10);
      const [shorter, longer, whole] = miles.map(legMiles =>
        fareFor({priceCents, partWayFares: true}, {legMiles, tripMiles: miles[2]}),
      );
      expect(shorter).toBeGreaterThanOrEqual(1500);
      expect(longer).toBeGreaterThanOrEqual(shorter);
      expect(whole).toBeGreaterThanOrEqual(longer);
      expect(whole).toBe(priceCents);
    }),
    {seed: 44, numRuns: 500},
  );
});

test.each([
  [2700, 3400, 225, 225, true],
  [2700, 3400, 50, 225, false],
  [1500, 3400, 50, 225, false],
  [2100, 3400, 175, 225, true],
  [3000, 6000, 400, 800, true],
  [5500, 6000, 800, 800, false],
])(
  '%i against a suggestion of %i, for %i of %i miles, is a good price: %s',
  (fareCents, suggested, legMiles, tripMiles, isGood) => {
    const usual = usualPrice(suggested, tripMiles, 15);
    expect(isGoodFare(fareCents, usual, {legMiles, tripMiles})).toBe(isGood);
  },
);
