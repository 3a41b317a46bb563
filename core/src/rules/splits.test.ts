import {expect, test} from 'vitest';
import {MAX_PRICE_CENTS, MIN_PRICE_CENTS} from './price';
import {boardingSplit, lateCancellationSplit, riderCancellationSplit} from './splits';

const FARES = Array.from(
  {length: MAX_PRICE_CENTS - MIN_PRICE_CENTS + 1},
  (_, step) => MIN_PRICE_CENTS + step,
);
const parts = split => [split.refundCents, split.driverShareCents, split.platformShareCents];

test.each([
  ['boarding', boardingSplit, 0n, 10n],
  ['late cancellation', lateCancellationSplit, 70n, 5n],
])('the %s split of all 4,501 fares is exact and sums to the fare', (_, split, back, fee) => {
  expect(FARES).toHaveLength(4501);
  const exact = FARES.map(fare => {
    const refund = Number((BigInt(fare) * back + 99n) / 100n);
    const platform = Number((BigInt(fare) * fee) / 100n);
    return [refund, fare - refund - platform, platform];
  });
  const splits = FARES.map(fare => parts(split(fare)));
  expect(splits).toEqual(exact);
  expect(splits.map(([refund, driver, platform]) => refund + driver + platform)).toEqual(FARES);
});

test.each([
  [4000, [0, 3600, 400], [2800, 1000, 200]],
  [1999, [0, 1800, 199], [1400, 500, 99]],
  [1505, [0, 1355, 150], [1054, 376, 75]],
])('a fare of %i cents', (fare, boarding, late) => {
  expect(parts(boardingSplit(fare))).toEqual(boarding);
  expect(parts(lateCancellationSplit(fare))).toEqual(late);
});

test('exactly 48 hours before departure is late', () => {
  const refundAt = now =>
    riderCancellationSplit(4000, new Date('2027-02-04T15:00:00Z'), new Date(now)).refundCents;
  expect(refundAt('2027-02-02T14:59:59.999Z')).toBe(4000);
  expect(refundAt('2027-02-02T15:00:00Z')).toBe(2800);
});
