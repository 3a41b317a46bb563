import {CLOSE_MILES} from '@carpool/core';
import {expect, it, vi} from 'vitest';
import {loadGeography} from '../../../geo/geography';
import {gazetteer} from '../../../geo/places/place-list';
import {toGap} from '../ride';
import {PLACE_BITS} from './neighbours';
import {RoutesByStop} from './routes-by-stop';
import {StopPlaces} from './stop-places';

it('measures ahead what a search from a stop would, and passes over a campus that has gone', async () => {
  const geography = loadGeography();
  const towns = ['Ithaca, NY', 'Cortland, NY'].map(name => geography.searchPlaces(name)[0]);
  const gone = {...towns[0], id: 'campus:gone', kind: 'campus'};
  const [ahead, onDemand] = [1, 2].map(() => new StopPlaces(geography, new RoutesByStop()));
  for (const places of [ahead, onDemand]) {
    for (const place of [gone, ...towns]) places.numberOf(place.id, place);
  }
  const stopsAround = places => towns.map(town => places.around(town, toGap(CLOSE_MILES)).stops);
  const expected = stopsAround(onDemand);
  expect(expected.map(({length}) => length)).toEqual([2, 2]);

  await ahead.measureAhead();
  const measureAround = vi.spyOn(geography, 'measureAround');
  expect(stopsAround(ahead)).toEqual(expected);
  expect(measureAround).not.toHaveBeenCalled();
});

it('has a number for every listed place, and as many again for schools', () => {
  expect(2 * gazetteer().table.count).toBeLessThan(2 ** PLACE_BITS);
});
