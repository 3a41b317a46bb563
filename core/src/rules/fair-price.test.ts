import {expect, test} from 'vitest';
import {earningsAt, estimateFuelCents, isGoodPrice, priceBand, priceByDistance} from './fair-price';
import {stepPrice} from './price';

test.each([
  [225, 3400, null],
  [100, 1500, null],
  [40, 1500, 'min'],
  [400, 6000, null],
  [900, 6000, 'max'],
])('%d miles at 15 cents suggests %i', (miles, priceCents, limit) => {
  expect(priceByDistance(miles, 15)).toEqual({priceCents, limit});
});

test('the band is 15% either side, and stays within the range', () => {
  expect(priceBand(4000)).toEqual({lowCents: 3400, highCents: 4600});
  expect(priceBand(1500)).toEqual({lowCents: 1500, highCents: 1725});
  expect(priceBand(6000)).toEqual({lowCents: 5100, highCents: 6000});
});

test('a good price is below the band', () => {
  expect(isGoodPrice(3399, 4000)).toBe(true);
  expect(isGoodPrice(3400, 4000)).toBe(false);
  expect(isGoodPrice(1500, 1500)).toBe(false);
});

test('earnings are 90% of each seat, with the rounding going to the driver', () => {
  expect(earningsAt(4000, 3)).toEqual({feeCents: 400, perSeatCents: 3600, totalCents: 10800});
  expect(earningsAt(1505, 2)).toEqual({feeCents: 150, perSeatCents: 1355, totalCents: 2710});
});

test('fuel is estimated in whole dollars, and is never free', () => {
  expect([225, 1].map(estimateFuelCents)).toEqual([2700, 100]);
});

test('steps land on whole dollars and stop at the ends', () => {
  expect([2500, 2550, 5999, 6000].map(cents => stepPrice(cents, 1))).toEqual([
    2600, 2600, 6000, 6000,
  ]);
  expect([2500, 2550, 1501, 1500].map(cents => stepPrice(cents, -1))).toEqual([
    2400, 2500, 1500, 1500,
  ]);
});
