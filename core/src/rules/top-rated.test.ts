import {expect, it} from 'vitest';
import {shownRating, topRatedScore} from './top-rated';

it('ranks forty rides at 4.9 above one at 5, and a new driver last', () => {
  expect(topRatedScore(4.9, 40)).toBeGreaterThan(topRatedScore(5, 1));
  expect(topRatedScore(5, 1)).toBeGreaterThan(topRatedScore(4, 40));
  expect(topRatedScore(1, 100)).toBeGreaterThan(topRatedScore(null, 0));
});

it('filters on the rating that the card shows', () => {
  expect([4.46, 4.44, null].map(shownRating)).toEqual([4.5, 4.4, 0]);
});
