import Flatbush from 'flatbush';
import type {Place} from '@carpool/core';
import {straightMiles} from '../../src/geo/roads/distance';
import {censusAreas, countyShapes, type CountyShape} from './sources';

/** How far outside its county's simplified outline a town on the coast may be, in degrees. */
const MARGIN = 0.5;

/** Gives a function that names the county in which a place lies, such as "Bergen County". */
export function countyFinder(): (place: Place) => string {
  const listed = censusAreas.filter(({kind}) => kind === 'county');
  const names = new Map(listed.map(({geoid, name}) => [geoid, name.replace(/ city$/, ' City')]));
  const states = new Map(listed.map(({geoid, state}) => [geoid.slice(0, 2), state]));
  const shapes = countyShapes().filter(({outline}) => outline.length > 0);
  const boxes = new Flatbush(shapes.length);
  for (const {outline} of shapes) {
    const [lats, lngs] = [outline.map(({lat}) => lat), outline.map(({lng}) => lng)];
    boxes.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  boxes.finish();

  return place => {
    const {lat, lng} = place;
    const within = (margin: number) =>
      boxes
        .search(lng - margin, lat - margin, lng + margin, lat + margin)
        .map(at => shapes[at]!)
        .filter(({id}) => states.get(id.slice(0, 2)) === place.state);
    const milesTo = ({outline}: CountyShape) =>
      Math.min(...outline.map(point => straightMiles(point, place)));
    const county =
      within(0).find(({contains}) => contains(place)) ??
      within(MARGIN).sort((a, b) => milesTo(a) - milesTo(b))[0];
    // The Census has dropped Connecticut's counties, but the people who live there have not.
    return county ? (names.get(county.id) ?? `${county.name} County`) : '';
  };
}
