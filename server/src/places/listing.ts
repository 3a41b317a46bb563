import type {Place} from '@carpool/core';

/** A place, with what ranks it and finds it. */
export interface Listing {
  place: Place;
  /** A town's population. Campuses and airports count as a town of similar pull. */
  size: number;
  /** Other names: a town's nicknames, a campus's short names, an airport's city. */
  aliases: readonly string[];
}

export type PlaceRow = [
  id: string,
  name: string,
  state: string,
  lat: number,
  lng: number,
  timeZone: string,
  size: number,
  ...aliases: string[],
];

export function listingOf([id, name, state, lat, lng, timeZone, size, ...aliases]: PlaceRow) {
  const kind = id.slice(0, id.indexOf(':')) as Place['kind'];
  return {place: {id, name, state, kind, lat, lng, timeZone}, size, aliases} satisfies Listing;
}
