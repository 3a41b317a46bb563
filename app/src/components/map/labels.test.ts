import fc from 'fast-check';
import {legOf, overlaps} from './geometry';
import {placeLabels} from './labels';

const VIEW = {width: 288, height: 232};

const spot = fc.record({
  name: fc.string({minLength: 3, maxLength: 40}),
  x: fc.integer({min: 42, max: VIEW.width - 42}),
  y: fc.integer({min: 42, max: VIEW.height - 42}),
});

test('both ends are named, and names stay on the map and off each other', () => {
  fc.assert(
    fc.property(spot, spot, fc.array(spot, {maxLength: 60}), (from, to, towns) => {
      const {endLabels, townLabels} = placeLabels(VIEW, [from, to], [from, to], towns);
      expect(endLabels).toHaveLength(2);
      const boxes = [...endLabels, ...townLabels].map(({box}) => box);
      for (const box of boxes) {
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(box.x + box.width).toBeLessThanOrEqual(VIEW.width);
        expect(box.y + box.height).toBeLessThanOrEqual(VIEW.height);
        expect(boxes.filter(other => overlaps(box, other))).toEqual([box]);
      }
    }),
    {seed: 1, numRuns: 300},
  );
});

test('a leg joins the route beside its stops, even in the middle of a straight stretch', () => {
  const at = (lat: number, lng: number) => ({lat, lng});
  const line = [at(40, -80), at(40, -78), at(40, -76), at(40, -74)];
  const leg = legOf(line, at(40.1, -79), at(39.9, -77));
  expect(leg.map(({lat, lng}) => [lat, Math.round(lng)])).toEqual([
    [40.1, -79],
    [40, -79],
    [40, -78],
    [40, -77],
    [39.9, -77],
  ]);
});
