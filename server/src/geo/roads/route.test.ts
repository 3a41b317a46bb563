import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {gazetteer} from '../places/place-list';
import {sampleGeography} from '../../../test/sample-geography';
import {straightMiles} from './distance';
import {decodePolyline} from './polyline';
import {REFERENCE_TRIPS} from '../../../test/reference-trips';
import {streetMinutes} from './streets';

const {geography, find} = sampleGeography();
const route = (from, to) => geography.route(find(from), find(to));
const stopNames = (from, to) => route(from, to).stops.map(({place}) => place.name);
const roadGap = (from, to, limit = 20) =>
  geography.placesWithin(find(from), limit).find(({place}) => place === find(to))?.miles;

describe('a route', () => {
  // The reference follows US-50 to Ocean City; the router takes the shorter way through Delaware.
  it.each(REFERENCE_TRIPS.filter(([, to]) => to !== 'Ocean City MD'))(
    'from %s to %s is about %i miles and %i minutes',
    (from, to, miles, minutes) => {
      expect(Math.abs(route(from, to).miles / miles - 1)).toBeLessThan(0.1);
      expect(Math.abs(route(from, to).minutes / minutes - 1)).toBeLessThan(0.15);
    },
  );

  it.each([
    ['Honolulu', 'Hilo'],
    ['Boston', 'Nantucket'],
    ['Boston', 'Edgartown'],
    ['Providence', 'New Shoreham'],
    ['Los Angeles', 'Avalon CA'],
    ['Seattle', 'Anchorage'],
    ['Ithaca', 'Ithaca'],
  ])('does not exist from %s to %s', (from, to) => {
    expect(route(from, to)).toBeUndefined();
    expect(route(to, from)).toBeUndefined();
  });

  it('names its main road', () => {
    expect(route('Ithaca', 'nyc').via).toBe('I-81');
    expect(route('Austin', 'Dallas').via).toBe('I-35');
  });

  it('keeps to the streets across a town', () => {
    expect(route('Cornell', 'Ithaca').miles).toBeLessThan(2);
  });

  it.each(['Ithaca', 'Cornell'])(
    'from %s to New York reaches Binghamton in about an hour',
    from => {
      const {minutes} = route(from, 'nyc').stops.find(({place}) => place.name === 'Binghamton');
      expect(Math.abs(minutes - 60)).toBeLessThan(10);
    },
  );

  it.each([
    ['Ithaca', 'nyc', ['Binghamton', 'Scranton']],
    ['Cornell', 'nyc', ['Binghamton', 'Scranton']],
    ['nyc', 'Ithaca', ['Scranton', 'Binghamton']],
    ['Boston', 'nyc', ['Hartford', 'New Haven']],
    ['Austin', 'Dallas', ['Round Rock', 'Temple', 'Waco']],
    ['dc', 'Boston', ['Baltimore', 'New York City', 'The Bronx', 'New Haven']],
    ['Ann Arbor', 'Chicago', ['Kalamazoo', 'Gary', 'Hammond']],
    ['Clemson', 'Raleigh', ['Charlotte', 'Greensboro', 'Durham']],
    ['Davis CA', 'Los Angeles', ['Stockton', 'Patterson']],
  ])('from %s to %s stops at %j', (from, to, towns) => {
    expect(stopNames(from, to).filter(name => towns.includes(name))).toEqual(towns);
  });

  it.each([
    ['Philadelphia', 'Albany NY', 'New York City', 'a city that it bypasses'],
    ['Trenton', 'Paramus', 'New York City', 'a city across the river and the state line'],
    ['nyu', 'Boston', 'New York City', 'the city that it starts in'],
    ['Ithaca', 'nyc', 'Chinchilla', 'a village beside a stop'],
    ['Boston', 'nyc', 'North Stamford', 'a district in place of a town'],
  ])('from %s to %s does not stop at %s, %s', (from, to, town) => {
    expect(stopNames(from, to)).not.toContain(town);
  });

  it('stops about every 12 miles where there are towns', () => {
    const gaps = REFERENCE_TRIPS.flatMap(([from, to]) => {
      const {stops} = route(from, to);
      return stops.slice(1).map(({miles}, before) => miles - stops[before].miles);
    }).sort((a, b) => a - b);
    expect(gaps[gaps.length >> 1]).toBeGreaterThan(10);
    expect(gaps[gaps.length >> 1]).toBeLessThan(13);
  });

  it('runs from its origin to its destination, through stops that add little to the drive', () => {
    const cities = geography
      .towns()
      .slice(0, 1000)
      .map(({place}) => place)
      .filter(({state}) => state !== 'AK' && state !== 'HI');
    const trips = fc
      .constantFrom(...cities)
      .chain(origin =>
        fc.tuple(
          fc.constant(origin),
          fc.constantFrom(...cities.filter(it => it !== origin && straightMiles(origin, it) < 450)),
        ),
      );
    fc.assert(
      fc.property(trips, fc.nat(), ([origin, dest], pick) => {
        const {miles, minutes, polyline, stops} = geography.route(origin, dest);
        expect(miles).toBeGreaterThan(straightMiles(origin, dest) - 0.2);
        expect(stops[0]).toEqual({place: origin, miles: 0, minutes: 0});
        expect(stops.at(-1)).toEqual({place: dest, miles, minutes});
        expect(new Set(stops.map(({place}) => place.id)).size).toBe(stops.length);
        stops.slice(1).forEach((stop, before) => {
          expect(stop.miles).toBeGreaterThan(stops[before].miles);
          expect(stop.minutes).toBeGreaterThan(stops[before].minutes);
        });

        const line = decodePolyline(polyline);
        expect(line.length).toBeLessThan(500);
        expect(straightMiles(line[0], origin) + straightMiles(line.at(-1), dest)).toBeLessThan(
          0.01,
        );

        const stop = stops[pick % stops.length].place;
        const leg = (from, to) => (from === to ? 0 : geography.route(from, to).minutes);
        // Each leg is routed afresh and rounded, and may trade a few minutes for fewer miles.
        // The legs run to a town's centre, where the detour need only reach its edge.
        const inTown =
          2 *
          streetMinutes(gazetteer().listings[gazetteer().positionOf(stop.id)]?.milesToEdge ?? 0);
        expect(leg(origin, stop) + leg(stop, dest) - minutes).toBeLessThanOrEqual(15 + inTown);
      }),
      {seed: 7, numRuns: 150},
    );
  });
});

describe('places within road miles', () => {
  it.each([
    ['Brooklyn', 'nyc', 4, 10],
    ['Hoboken', 'nyc', 2, 6],
    ['Newark', 'nyc', 9, 14],
    ['Cambridge MA', 'Boston', 2, 5],
    ['Irving', 'Dallas', 9, 14],
    ['Mason OH', 'Monroe OH', 6, 11],
    ['Northport NY', 'Norwalk CT', 55, 75],
    ['Gresham OR', 'Washougal WA', 20, 27],
    ['Amesbury MA', 'Kensington NH', 4, 8],
    ['Bristol RI', 'Warwick RI', 20, 30],
  ])('%s is from %s between %i and %i miles, either way', (from, to, least, most) => {
    expect(roadGap(from, to, 80)).toBeGreaterThanOrEqual(least);
    expect(roadGap(from, to, 80)).toBeLessThanOrEqual(most);
    expect(roadGap(to, from, 80)).toBeCloseTo(roadGap(from, to, 80), 0);
  });

  it.each([
    ['Northport NY', 'Boston', 'nyc'],
    ['Syracuse', 'Ithaca', 'nyc'],
    ['Philadelphia', 'Ithaca', 'nyc'],
    ['College Station', 'Austin', 'Dallas'],
  ])('%s is near no stop from %s to %s', (town, from, to) => {
    const near = new Set(geography.placesWithin(find(town), 20).map(({place}) => place));
    expect(route(from, to).stops.filter(({place}) => near.has(place))).toEqual([]);
  });

  it('start with the place itself and run outwards to the limit', () => {
    const near = geography.placesWithin(find('Ithaca'), 20);
    const miles = near.map(it => it.miles);
    expect(near[0]).toEqual({place: find('Ithaca'), miles: 0});
    expect(near.map(({place}) => place)).toContain(find('Cornell'));
    expect(miles).toEqual(miles.toSorted((a, b) => a - b));
    expect(miles.at(-1)).toBeLessThanOrEqual(20);
  });
});
