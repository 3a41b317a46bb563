import {CLOSE_MILES} from '@carpool/core';
import {expect, it, vi} from 'vitest';
import {loadGeography} from '../../../geo/geography';
import {toGap} from '../ride';
import {StopPlaces} from './stop-places';

it('measures ahead what a search from a stop would, and passes over a campus that has gone', async () => {
  const geography = loadGeography();
  const towns = ['Ithaca, NY', 'Cortland, NY'].map(name => geography.searchPlaces(name)[0]);
  const gone = {...towns[0], id: 'campus:gone', kind: 'campus'};
  const [ahead, onDemand] = [new StopPlaces(geography), new StopPlaces(geography)];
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
