import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {sampleGeography} from '../../../test/sample-geography';
import {isCutOff} from '../roads/islands';
import {gazetteer} from './place-list';

const {geography, find} = sampleGeography();
const {table, listings, access} = gazetteer();
const isOnMainland = place =>
  place.lat > 24 && place.lat < 49.5 && place.lng > -125.5 && place.lng < -66.5 && !isCutOff(place);

it("keeps the meaning of 1.0.0's 16,845 ids", () => {
  const places = listings
    .map(({place: {id}}) => geography.place(id))
    .map(({id, name, state, lat, lng, timeZone}) => [id, name, state, lat, lng, timeZone]);
  // The digest of the same six columns of 1.0.0's places.json.gz.
  expect(createHash('sha256').update(JSON.stringify(places)).digest('hex')).toBe(
    '0426888aecd0bc86cb03742ed309096603214a525235d4efe96cff28bdabb7df',
  );
});

it('knows every place by its id, and joins each on the mainland to the roads', () => {
  const faulty = [];
  for (let at = 0; at < table.count; at++) {
    const place = table.placeAt(at);
    const hasRoad = access().of(at).length > 0;
    if (gazetteer().positionOf(place.id) !== at || (isOnMainland(place) && !hasRoad)) {
      faulty.push(place.id);
    }
  }
  expect(faulty).toEqual([]);
});

it('drives to a minor place, and stops at no other on the way', () => {
  const minorPlace = fc
    .integer({min: listings.length, max: table.count - 1})
    .map(at => table.placeAt(at))
    .filter(isOnMainland);
  fc.assert(
    fc.property(minorPlace, dest => {
      const {stops} = geography.route(find('St. Louis, MO'), dest);
      expect(stops.map(({place}) => place).filter(geography.isMinor)).toEqual([dest]);
    }),
    {seed: 5, numRuns: 60},
  );
});

it('counts a minor place as near only when asked to', () => {
  const [pittsburgh, wexford] = [find('Pittsburgh, PA'), find('Wexford, PA')];
  const milesTo = nearby => nearby.find(({place}) => place.id === wexford.id)?.miles;
  const miles = milesTo(geography.placesWithin(pittsburgh, 20, [wexford]));
  expect(miles).toBeGreaterThan(12);
  expect(milesTo(geography.allPlacesWithin(pittsburgh, 20))).toBe(miles);
  expect(milesTo(geography.placesWithin(pittsburgh, 20))).toBeUndefined();
  expect(milesTo(geography.placesWithin(pittsburgh, 12, [wexford]))).toBeUndefined();
});
