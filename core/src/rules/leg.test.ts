import fc from 'fast-check';
import {expect, test} from 'vitest';
import {chooseLeg} from './leg';
import {MAX_PICKUP_MINUTES} from './pickup-stops';

const stops = [0, 60, 300, 600, 601, 900].map((minutes, index) => ({
  place: {id: `stop${index}`},
  minutes,
}));

test('keeps the stops that were asked for, and by default the whole trip', () => {
  const leg = chooseLeg(stops, {pickupId: 'stop3', dropoffId: 'stop4'});
  expect(leg).toMatchObject({pickup: stops[3], dropoff: stops[4]});
  expect(chooseLeg(stops, {})).toMatchObject({pickup: stops[0], dropoff: stops[5]});
});

test('whatever a link names, the leg and every change on offer can be booked', () => {
  const anyId = fc.constantFrom(undefined, 'elsewhere', ...stops.map(({place}) => place.id));
  fc.assert(
    fc.property(anyId, anyId, (pickupId, dropoffId) => {
      const {pickup, dropoff, pickups, dropoffs} = chooseLeg(stops, {pickupId, dropoffId});
      expect(pickups).toContain(pickup);
      expect(dropoffs).toContain(dropoff);
      for (const {minutes} of pickups) {
        expect(minutes).toBeLessThanOrEqual(Math.min(MAX_PICKUP_MINUTES, dropoff.minutes - 1));
      }
      for (const {minutes} of dropoffs) expect(minutes).toBeGreaterThan(pickup.minutes);
    }),
    {seed: 1},
  );
});
