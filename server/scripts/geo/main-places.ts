import type {Place} from '@carpool/core';
import type {PlaceRecord} from '../../src/geo/places/listing';
import {plainWords, wordsOf} from '../../src/geo/places/spelling';
import {STATE_CODES} from '../../src/geo/places/states';
import {straightMiles, type Point} from '../../src/geo/roads/distance';
import {ALSO_SERVES, NICKNAMES, RENAMED} from './nicknames';
import {airports, cities, timeZoneAt, zipCodes} from './sources';

/** A town whose population is unknown or tiny ranks as if it had this many people. */
export const MIN_SIZE = 100;
/** An airport ranks like a town of this many people. */
const AIRPORT_SIZE = {main: 110_000, large: 100_000, other: 8_000};
/** The first choice in cities that have several large airports. */
const MAIN_AIRPORTS = ['DFW', 'IAH', 'JFK', 'LAX', 'MCO', 'ORD', 'PHX'];
/** A namesake farther than this from a ZIP code is some other town. */
export const ZIP_TOWN_MILES = 40;

const rounded = (degrees: number) => Number(degrees.toFixed(4));

export const nameKey = (name: string, state: string) =>
  `${plainWords(wordsOf(name)).join('')} ${state}`;

export function placeOf(id: string, name: string, state: string, at: Point): Place {
  const kind = id.slice(0, id.indexOf(':')) as Place['kind'];
  const [lat, lng] = [rounded(at.lat), rounded(at.lng)];
  return {id, name, state, kind, lat, lng, timeZone: timeZoneAt(at)};
}

const recordOf = (place: Place, size: number): PlaceRecord => ({
  place,
  size,
  aliases: [...(NICKNAMES[`${place.name}, ${place.state}`] ?? NICKNAMES[place.id] ?? [])],
});

/**
 * GeoNames' towns, largest first. Its namesakes in one state often copy each other's population,
 * so one is kept: that which the post office knows by the name, or else the largest.
 */
export function mainTownRecords(): PlaceRecord[] {
  const postOffices = new Map(zipCodes.map(zip => [nameKey(zip.town, zip.state), zip]));
  const towns = cities
    .filter(({country, adminCode}) => country === 'US' && STATE_CODES.includes(adminCode))
    .map(({cityId, name: sourceName, adminCode: state, population, loc}) => {
      const name = RENAMED[sourceName] ?? sourceName;
      const at = {lat: loc.coordinates[1], lng: loc.coordinates[0]};
      const key = nameKey(name, state);
      const postOffice = postOffices.get(key);
      const postal = postOffice !== undefined && straightMiles(postOffice, at) <= ZIP_TOWN_MILES;
      const place = placeOf(`town:${cityId}`, name, state, at);
      return {cityId, key, postal, record: recordOf(place, Math.max(population, MIN_SIZE))};
    })
    .sort((a, b) => b.record.size - a.record.size || a.cityId - b.cityId);

  const chosen = new Map<string, (typeof towns)[number]>();
  for (const town of towns) {
    const rival = chosen.get(town.key);
    if (!rival || (town.postal && !rival.postal)) chosen.set(town.key, town);
  }
  return towns.filter(town => chosen.get(town.key) === town).map(({record}) => record);
}

/** A city's name and nicknames. An airport's city may be given by a nickname, as New York is. */
function namesOf(town: string, state: string): string[] {
  const [label = town, nicknames = []] =
    Object.entries(NICKNAMES).find(
      ([key, names]) =>
        key === `${town}, ${state}` || (key.endsWith(state) && names.includes(town)),
    ) ?? [];
  return [town, label.split(',')[0]!, ...nicknames];
}

export function airportRecords(): PlaceRecord[] {
  return airports
    .filter(it => it.iso_country === 'US' && it.scheduled_service === 'yes' && it.iata_code)
    .sort((a, b) => (a.iata_code < b.iata_code ? -1 : 1))
    .map(({iata_code: code, ...airport}) => {
      const at = {lat: Number(airport.latitude_deg), lng: Number(airport.longitude_deg)};
      const state = airport.iso_region.slice('US-'.length);
      const large = MAIN_AIRPORTS.includes(code) ? 'main' : 'large';
      const size = AIRPORT_SIZE[airport.type === 'large_airport' ? large : 'other'];
      const record = recordOf(placeOf(`airport:${code}`, airport.name, state, at), size);
      const own = airport.municipality.split('/').flatMap(town => namesOf(town.trim(), state));
      const others = (ALSO_SERVES[code] ?? []).flatMap(label =>
        namesOf(label.slice(0, -', NY'.length), label.slice(-'NY'.length)),
      );
      record.aliases?.push(...own.map(name => `${name} Airport`));
      return {...record, weakAliases: others.map(name => `${name} Airport`)};
    });
}
