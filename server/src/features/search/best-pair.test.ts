import {expect, it} from 'vitest';
import {bestPair, NEAR_MILES, nearDest, nearOrigin, toGap} from './best-pair';

/** Each stop is given as its miles from the rider's origin and destination; `_` is far. */
const _ = undefined;
function pairOf(stops, {allowance = 100, pickupCount = stops.length - 1} = {}) {
  const nearness = stops.map(
    ([from, to]) =>
      (from === _ ? 0 : nearOrigin(toGap(from))) + (to === _ ? 0 : nearDest(toGap(to))),
  );
  const pair = bestPair(
    {places: [...stops.keys()], start: 0, stopCount: stops.length, pickupCount},
    {nearness, allowance: toGap(allowance)},
  );
  return pair && [pair.pickup, pair.dropoff];
}

// prettier-ignore
it.each([
  ['takes the smallest gaps', [[18, _], [2, _], [9, _], [_, 1], [_, 12]], {}, [1, 3]],
  ['reaches the limit at both ends', [[NEAR_MILES, _], [_, NEAR_MILES]], {}, [0, 1]],
  ['needs the pickup before the drop-off', [[_, 0], [0, _]], {}, undefined],
  ['never pairs a stop with itself', [[_, _], [3, 3], [_, _]], {}, undefined],
  ["prefers the trip's ends within 5 miles", [[7, _], [2, _], [_, 1], [_, 6]], {}, [0, 3]],
  ['keeps the stops past 5 miles', [[7.1, _], [2, _], [_, 1], [_, 6.1]], {}, [1, 2]],
  ['allows exactly half the distance', [[5, _], [_, 5]], {allowance: 10}, [0, 1]],
  ['refuses more than half', [[5, _], [_, 5.1]], {allowance: 10}, undefined],
  ['keeps a stop when the end would exceed half', [[6, _], [2, _], [_, 5]], {allowance: 10}, [1, 2]],
  ['falls back to a pickup within 10 hours', [[_, _], [15, _], [0, _], [_, 0]], {pickupCount: 2}, [1, 3]],
])('%s', (_name, stops, limits, expected) => {
  expect(pairOf(stops, limits)).toEqual(expected);
});
