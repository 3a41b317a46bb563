import fc from 'fast-check';
import {expect, test} from 'vitest';
import {HOUR, isFreeCancellation, shift, tripWindows} from './windows';

const departures = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

test('every window is a fixed elapsed time from departure', () => {
  fc.assert(
    fc.property(departures, departAt => {
      const hours = Object.entries(tripWindows(departAt)).map(([name, at]) => [
        name,
        (at - departAt) / HOUR,
      ]);
      expect(Object.fromEntries(hours)).toEqual({
        holdRenewsAt: -72,
        freeCancellationEndsAt: -48,
        codeOpensAt: -2,
        codeClosesAt: 12,
        absenceClosesAt: 48,
        chatClosesAt: 7 * 24,
        ratingClosesAt: 14 * 24,
      });
    }),
    {seed: 1},
  );
});

test('daylight saving does not lengthen or shorten the free period', () => {
  const departAt = new Date('2027-03-15T13:00:00-04:00');
  const endsAt = new Date('2027-03-13T12:00:00-05:00');
  expect(isFreeCancellation(departAt, shift(endsAt, -1))).toBe(true);
  expect(isFreeCancellation(departAt, endsAt)).toBe(false);
});
