import {expect, it} from 'vitest';
import {placeName} from './place-name';

it.each([
  [{name: 'Ithaca', state: 'NY'}, 'Ithaca'],
  [{name: 'Portland', state: 'ME', hasNamesake: true}, 'Portland, ME'],
  [{name: 'University of California, Los Angeles', state: 'CA', shortName: 'UCLA'}, 'UCLA'],
])('names %j as %s', (place, name) => {
  expect(placeName(place)).toBe(name);
});
