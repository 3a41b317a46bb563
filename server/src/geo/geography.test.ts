import {describe, expect, it, vi} from 'vitest';
import {loadGeography} from './geography';
import {streets} from './roads/road-map';
import {starterSchools} from '../features/members/schools/starter-schools';

const ITHACA = 'town:5122432';
const NEW_YORK = 'town:5128581';
const campus = {
  id: 'campus:sample',
  name: 'Sample Valley College',
  state: 'NY',
  lat: 42.33,
  lng: -75.97,
  timeZone: 'America/New_York',
  aliases: ['SVC'],
};

describe('geography', () => {
  it('knows places by lasting ids', () => {
    const geography = loadGeography();
    expect(geography.place(NEW_YORK)).toMatchObject({name: 'New York City', kind: 'town'});
    expect(geography.place('airport:JFK')).toMatchObject({state: 'NY', kind: 'airport'});
    expect(geography.place('town:0')).toBeUndefined();
    expect(geography.towns()[0].place.id).toBe(NEW_YORK);
  });

  it('follows changes to its own campuses, and to no others', () => {
    const geography = loadGeography();
    const stopIds = () =>
      geography
        .route(geography.place(ITHACA), geography.place(NEW_YORK))
        .stops.map(({place}) => place.id);
    expect(stopIds()).not.toContain(campus.id);

    geography.setCampuses([campus]);
    const listed = geography.place(campus.id);
    expect(geography.version).toBe(1);
    expect(geography.searchPlaces('svc')[0]).toBe(listed);
    expect(stopIds()).toContain(campus.id);
    expect(loadGeography().place(campus.id)).toBeUndefined();

    geography.setCampuses([]);
    expect(geography.place(campus.id)).toBeUndefined();
    expect(stopIds()).not.toContain(campus.id);
    expect(geography.route(listed, geography.place(NEW_YORK)).miles).toBeGreaterThan(180);
  });

  it('once warmed, joins new campuses to the roads before anyone asks', () => {
    const geography = loadGeography();
    const joining = vi.spyOn(streets(), 'accessFrom');
    geography.warmUp();
    geography.setCampuses([{...campus, lat: 42.34}]);
    expect(joining).toHaveBeenCalledOnce();
    joining.mockRestore();
  });

  it('names the places at a position, and none abroad', () => {
    const geography = loadGeography();
    expect(geography.placesAt({lat: 42.44, lng: -76.5})[0].id).toBe(ITHACA);
    expect(geography.placesAt({lat: 48.86, lng: 2.35})).toEqual([]);
    expect(geography.placesAt({lat: 90, lng: 180})).toEqual([]);
  });

  it.each([
    ['Indianapolis', 'America/Indiana/Indianapolis'],
    ['Gary IN', 'America/Chicago'],
    ['El Paso', 'America/Denver'],
    ['Phoenix', 'America/Phoenix'],
  ])('puts %s in %s', (typed, timeZone) => {
    expect(loadGeography().searchPlaces(typed)[0].timeZone).toBe(timeZone);
  });

  it('places every starter school in its state, on the road network, with its own domains', () => {
    const geography = loadGeography();
    for (const school of starterSchools) {
      const town = geography.nearestTown(school);
      const place = {...town, id: school.name, lat: school.lat, lng: school.lng};
      expect(town.state, school.name).toBe(school.state);
      expect(geography.route(place, geography.place(ITHACA)), school.name).toBeDefined();
    }
    const domains = starterSchools.flatMap(school => school.domains);
    expect(new Set(domains).size).toBe(domains.length);
  });
});
