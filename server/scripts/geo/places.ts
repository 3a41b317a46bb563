import {listingOf, type Listing, type PlaceRow} from '../../src/geo/places/listing';
import {plainWords, wordsOf} from '../../src/geo/places/spelling';
import {STATE_CODES} from '../../src/geo/places/states';
import type {ZipsFile} from '../../src/geo/places/zips';
import {straightMiles, type Point} from '../../src/geo/roads/distance';
import {PointIndex} from '../../src/geo/roads/point-index';
import {NICKNAMES, RENAMED} from './nicknames';
import {airports, cities, timeZoneAt, zipCodes} from './sources';

/** County seats are listed even when their population is unknown. */
const MIN_SIZE = 100;
/** An airport ranks like a town of this many people. */
const AIRPORT_SIZE = {main: 110_000, large: 100_000, other: 8_000};
/** The first choice in cities that have several large airports. */
const MAIN_AIRPORTS = ['DFW', 'IAH', 'JFK', 'LAX', 'MCO', 'ORD', 'PHX'];
/** A namesake farther than this from a ZIP code is some other town. */
const ZIP_TOWN_MILES = 40;

const rounded = (degrees: number) => Number(degrees.toFixed(4));
const nameKey = (name: string, state: string) => `${plainWords(wordsOf(name)).join('')} ${state}`;

function rowOf(id: string, name: string, state: string, at: Point, size: number): PlaceRow {
  const nicknames = NICKNAMES[`${name}, ${state}`] ?? NICKNAMES[id] ?? [];
  return [id, name, state, rounded(at.lat), rounded(at.lng), timeZoneAt(at), size, ...nicknames];
}

/**
 * Largest first. Nobody could tell two namesakes in one state apart, so one is kept: the one that
 * the post office knows by that name, or else the larger.
 */
export function townRows(): PlaceRow[] {
  const postOffices = new Map(zipCodes.map(zip => [nameKey(zip.town, zip.state), zip]));
  const towns = cities
    .filter(({country, adminCode}) => country === 'US' && STATE_CODES.includes(adminCode))
    .map(({cityId, name: sourceName, adminCode: state, population, loc}) => {
      const name = RENAMED[sourceName] ?? sourceName;
      const at = {lat: loc.coordinates[1], lng: loc.coordinates[0]};
      const key = nameKey(name, state);
      const postOffice = postOffices.get(key);
      const postal = postOffice !== undefined && straightMiles(postOffice, at) <= ZIP_TOWN_MILES;
      return {cityId, name, state, at, key, postal, size: Math.max(population, MIN_SIZE)};
    })
    .sort((a, b) => b.size - a.size || a.cityId - b.cityId);

  const chosen = new Map<string, (typeof towns)[number]>();
  for (const town of towns) {
    const rival = chosen.get(town.key);
    if (!rival || (town.postal && !rival.postal)) chosen.set(town.key, town);
  }
  return towns
    .filter(town => chosen.get(town.key) === town)
    .map(({cityId, name, state, at, size}) => rowOf(`town:${cityId}`, name, state, at, size));
}

/** An airport's city may be listed under a nickname, as New York is. */
const nicknamesOf = (town: string, state: string) =>
  Object.entries(NICKNAMES).find(
    ([key, names]) => key === `${town}, ${state}` || (key.endsWith(state) && names.includes(town)),
  )?.[1] ?? [];

export function airportRows(): PlaceRow[] {
  return airports
    .filter(it => it.iso_country === 'US' && it.scheduled_service === 'yes' && it.iata_code)
    .sort((a, b) => (a.iata_code < b.iata_code ? -1 : 1))
    .map(airport => {
      const at = {lat: Number(airport.latitude_deg), lng: Number(airport.longitude_deg)};
      const state = airport.iso_region.slice('US-'.length);
      const large = MAIN_AIRPORTS.includes(airport.iata_code) ? 'main' : 'large';
      const size = AIRPORT_SIZE[airport.type === 'large_airport' ? large : 'other'];
      const row = rowOf(`airport:${airport.iata_code}`, airport.name, state, at, size);
      for (const town of airport.municipality.split('/').map(name => name.trim())) {
        for (const name of [town, ...nicknamesOf(town, state)]) row.push(`${name} Airport`);
      }
      return row;
    });
}

/** Each ZIP code goes to the town it is named for or, when that is not listed, the nearest. */
export function zipTable(rows: PlaceRow[]): ZipsFile {
  const towns: Listing[] = rows.map(listingOf);
  const index = new PointIndex(towns.length, at => towns[at]!.place);
  const byName = new Map(
    towns.flatMap(({place, aliases}, at) =>
      [place.name, ...aliases].map(name => [nameKey(name, place.state), at] as const),
    ),
  );
  return zipCodes
    .filter(({state}) => STATE_CODES.includes(state))
    .sort((a, b) => a.zip - b.zip)
    .map(zip => {
      const named = byName.get(nameKey(zip.town, zip.state));
      if (named !== undefined && straightMiles(zip, towns[named]!.place) <= ZIP_TOWN_MILES) {
        return [zip.zip, named];
      }
      const inState = index
        .within(zip, ZIP_TOWN_MILES)
        .find(({at}) => towns[at]!.place.state === zip.state);
      return [zip.zip, (inState ?? index.nearest(zip)).at];
    });
}
