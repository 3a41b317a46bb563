import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {sampleGeography} from '../../../test/sample-geography';
import {straightMiles} from './distance';
import {decodePolyline} from './polyline';

const {geography, find} = sampleGeography();
const towns = geography.towns().slice(0, 2000);
const anyTown = fc.constantFrom(...towns.map(({place}) => place));
const townsNear = (centre, miles) =>
  fc.constantFrom(...towns.map(({place}) => place).filter(p => straightMiles(p, centre) < miles));

describe('a route through via places', () => {
  it('stops in each, at the cost of its detour', () => {
    const [kerrville, austin, lorena] = ['Kerrville TX', 'Austin TX', 'Lorena TX'].map(find);
    const [usual, chosen] = [[], [austin]].map(vias => geography.route(kerrville, lorena, vias));
    expect(usual.stops.map(({place}) => place)).not.toContain(austin);
    expect(chosen.stops.map(({place}) => place)).toContain(austin);
    expect(chosen.minutes - usual.minutes).toBeLessThan(10);
  });

  it('does not exist when no road reaches one', () => {
    expect(geography.route(find('Boston'), find('nyc'), [find('Nantucket')])).toBeUndefined();
  });

  it('runs forwards through its waypoints in order, and lists no place twice', () => {
    const waypoints = anyTown.chain(centre =>
      fc.uniqueArray(townsNear(centre, 200), {minLength: 1, maxLength: 5}),
    );
    fc.assert(
      fc.property(waypoints, places => {
        const [origin, dest, vias] = [places[0], places.at(-1), places.slice(1, -1)];
        const route = geography.route(origin, dest, vias);
        fc.pre(route !== undefined);
        const stopped = route.stops.map(({place}) => place);
        expect(stopped.filter(place => places.includes(place))).toEqual(places);
        expect(new Set(stopped).size).toBe(stopped.length);
        route.stops.slice(1).forEach((stop, before) => {
          expect(stop.minutes).toBeGreaterThan(route.stops[before].minutes);
          expect(stop.miles).toBeGreaterThan(route.stops[before].miles);
        });
        expect(route.stops.at(-1)).toMatchObject({miles: route.miles, minutes: route.minutes});
        expect([
          route.stops[0],
          ...route.stops.filter(({isVia}) => isVia),
          route.stops.at(-1),
        ]).toMatchObject(geography.sketch(origin, dest, vias).waypoints);
        const line = decodePolyline(route.polyline);
        for (const place of places) {
          expect(line.some(point => straightMiles(point, place) < 0.01)).toBe(true);
        }
      }),
      {seed: 38, numRuns: 60},
    );
  });
});

describe('the alternatives to a route', () => {
  it.each([
    ['Ithaca', 'nyc', 'NY-17'],
    ['Boston', 'nyc', 'I-95'],
    ['Austin TX', 'Houston', 'US-290'],
    ['Los Angeles', 'San Francisco', 'US-101'],
  ])('from %s to %s include %s', (from, to, road) => {
    expect(geography.alternatives(find(from), find(to)).map(each => each.road)).toContain(road);
  });

  it('go through a town that has a post office, not a district of more people', () => {
    const towns = geography.alternatives(find('Stony Brook NY'), find('New Haven CT'));
    expect(towns.map(({through}) => through.name)).toEqual(['New Canaan']);
  });

  it('are found across the country too', () => {
    expect(geography.alternatives(find('Boston'), find('San Diego'))).toHaveLength(2);
  });

  it('are at most two, within 15% of the time, and are what their town gives as a via', () => {
    const ends = anyTown.chain(origin => fc.tuple(fc.constant(origin), townsNear(origin, 400)));
    fc.assert(
      fc.property(ends, ([origin, dest]) => {
        const alternatives = geography.alternatives(origin, dest);
        expect(alternatives.length).toBeLessThanOrEqual(2);
        for (const {through, miles, minutes} of alternatives) {
          expect(minutes).toBeLessThanOrEqual(geography.route(origin, dest).minutes * 1.15);
          expect(geography.route(origin, dest, [through])).toMatchObject({miles, minutes});
        }
      }),
      {seed: 13, numRuns: 60},
    );
  });
});
