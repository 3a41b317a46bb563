import {NEAR_MILES} from '@carpool/core';
import {expect, it} from 'vitest';
import {closeLeg, matchingLeg} from './matching';
import {FAR, toGap} from './ride';

/** Each stop is given as its miles from the rider's origin and destination; `_` is far. */
const _ = undefined;
function pairOf(rule, stops, {maxTotal = 100, pickupCount = stops.length - 1}) {
  const gap = miles => (miles === _ ? FAR : toGap(miles));
  const route = {
    stopCount: stops.length,
    pickupCount,
    minutesTo: stop => stop,
    milesTo: stop => stop,
    nextInReach: stop => stop,
    gapFromOrigin: stop => gap(stops[stop][0]),
    gapToDest: stop => gap(stops[stop][1]),
  };
  const leg = rule(route, toGap(maxTotal));
  return leg && [leg.pickup, leg.dropoff];
}

// prettier-ignore
it.each([
  ['takes the smallest gaps', [[18, _], [2, _], [9, _], [_, 1], [_, 12]], {}, [1, 3]],
  ['reaches the limit at both ends', [[NEAR_MILES, _], [_, NEAR_MILES]], {}, [0, 1]],
  ['needs the pickup before the drop-off', [[_, 0], [0, _]], {}, undefined],
  ['never pairs a stop with itself', [[_, _], [3, 3], [_, _]], {}, undefined],
  ["prefers the trip's ends within 5 miles", [[7, _], [2, _], [_, 1], [_, 6]], {}, [0, 3]],
  ['keeps the stops past 5 miles', [[7.1, _], [2, _], [_, 1], [_, 6.1]], {}, [1, 2]],
  ['allows exactly half the distance', [[5, _], [_, 5]], {maxTotal: 10}, [0, 1]],
  ['refuses more than half', [[5, _], [_, 5.1]], {maxTotal: 10}, undefined],
  ['keeps a stop when the end would exceed half', [[6, _], [2, _], [_, 5]], {maxTotal: 10}, [1, 2]],
  ['falls back to a pickup within 10 hours', [[_, _], [15, _], [0, _], [_, 0]], {pickupCount: 2}, [1, 3]],
])('a match %s', (_name, stops, limits, expected) => {
  expect(pairOf(matchingLeg, stops, limits)).toEqual(expected);
});

// prettier-ignore
it.each([
  ['drops off up to 60 miles short', [[20, _], [_, 60]], {}, [0, 1]],
  ['picks up from just over 20 miles away', [[20.1, _], [_, 20]], {}, [0, 1]],
  ['goes no farther than 60', [[0, _], [_, 60.1]], {}, undefined],
  ['is far at one end only', [[21, _], [_, 21]], {}, undefined],
  ['is never a match too', [[30, _], [5, _], [_, 5], [_, 30]], {}, undefined],
  ['still has to cover half the way', [[5, _], [_, 30]], {maxTotal: 34}, undefined],
  ['takes the smaller gaps', [[25, _], [_, 1], [10, _], [_, 40]], {}, [0, 1]],
])('a close ride %s', (_name, stops, limits, expected) => {
  expect(pairOf(closeLeg, stops, limits)).toEqual(expected);
});
