import {LARGE_AIRPORT_SIZE} from '../../src/geo/places/directory';
import {listingOf, type PlaceRecord} from '../../src/geo/places/listing';
import {markNamesakes} from '../../src/geo/places/namesakes';
import {compareText} from '../../src/geo/places/packed-strings';
import {straightMiles} from '../../src/geo/roads/distance';
import {campusRecords} from './campuses';
import {airportRecords, mainTownRecords} from './main-places';
import {minorTowns} from './towns';

const CAMPUS_MILES = 1.5;

/** Every place in the gazetteer's order, and the main towns and airports as stops. */
export function gatherPlaces() {
  const main = mainTownRecords();
  const airports = airportRecords();
  // Taken before other sources add to the sizes: a township's people don't widen its town.
  const stops = [...main, ...airports].map(({place, size}) => listingOf(place, size));
  const large = airports.filter(({size}) => size >= LARGE_AIRPORT_SIZE).map(({place}) => place.id);
  const campuses = campusRecords(text => large.includes(`airport:${text.toUpperCase()}`));
  const minor = [...minorTowns(main).filter(town => !isCampus(town, campuses)), ...campuses];
  minor.sort((a, b) => compareText(a.place.id, b.place.id));
  const records = [...main, ...airports, ...minor];
  markNamesakes(records);
  return {records, stops, towns: stops.slice(0, main.length)};
}

/** The Census lists some campuses as towns, such as Fairfield University. */
function isCampus({place}: PlaceRecord, campuses: PlaceRecord[]): boolean {
  if (!/ (University|College)\b|^University of /.test(place.name)) return false;
  return campuses.some(campus => straightMiles(campus.place, place) <= CAMPUS_MILES);
}
