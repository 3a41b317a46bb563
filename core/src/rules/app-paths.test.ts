import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isRidePath, toAppPath} from './app-paths';

test.each([
  ['trips/a-1?pickupId=t%3A1&dropoffId=t2', 'trips/a-1?pickupId=t%3A1&dropoffId=t2'],
  ['trips/a-1/?utm_source=chat.example&pickupId=t1#top', 'trips/a-1?pickupId=t1'],
  ['bookings/b/chat?', 'bookings/b/chat'],
  ['https://elsewhere.example/app/trips', undefined],
  ['//elsewhere.example', undefined],
  ['trips/../../health', undefined],
  ['trips/a\n\nCall this number', undefined],
  ['', undefined],
])('%j is kept as %j', (link, path) => expect(toAppPath(link)).toBe(path));

test('whatever is kept stays inside the app', () => {
  const piece = fc.constantFrom(...'trips a / // \\ . .. %2e ? & = # : @ \n'.split(' '));
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 6}), pieces => {
      const path = toAppPath(pieces.join('')) ?? '';
      expect(new URL(path, 'https://carpool.test/app/').href).toBe(
        `https://carpool.test/app/${path}`,
      );
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('only rides and wanted rides can be previewed', () => {
  const rides = ['trips/a', 'trips/a?pickupId=b', 'trips/a/checkout/2', 'drive?dest=a&origin=b'];
  const others = ['trips', 'drive', 'drive/a', 'bookings/a', 'people/a', 'drive?fromTripId=a'];
  expect([...rides, ...others].filter(isRidePath)).toEqual(rides);
});
