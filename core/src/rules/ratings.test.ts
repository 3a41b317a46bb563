import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatRating, isRatingOpen} from './ratings';
import {DAY, shift} from './windows';

test.each([
  [14 / 3, '4.7'],
  [5, '5.0'],
  [87 / 20, '4.4'],
  [89 / 20, '4.5'],
])('an average of %d reads %s', (average, text) => expect(formatRating(average)).toBe(text));

test('averages round as whole-number arithmetic would', () => {
  const stars = fc.array(fc.integer({min: 1, max: 5}), {minLength: 1, maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(stars, given => {
      const sum = given.reduce((total, next) => total + next);
      const tenths = Math.floor((20 * sum + given.length) / (2 * given.length));
      expect(formatRating(sum / given.length)).toBe(`${Math.floor(tenths / 10)}.${tenths % 10}`);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('rating stays open for exactly 14 days', () => {
  const departAt = new Date('2027-03-05T15:00:00Z');
  expect(isRatingOpen(departAt, shift(departAt, 14 * DAY))).toBe(true);
  expect(isRatingOpen(departAt, shift(departAt, 14 * DAY + 1))).toBe(false);
});
