import type {Place} from '@carpool/core';

/** A place, with what ranks it and finds it. */
export interface Listing {
  place: Place;
  /** A town's population. Campuses and airports count as a town of similar pull. */
  size: number;
  /** Road miles from a town's centre to its edge. A campus or an airport is a point. */
  milesToEdge: number;
  /** Other names: a town's nicknames, a campus's short names, an airport's city. */
  aliases: readonly string[];
  /** The names that a campus owns as domains: `utexas` for utexas.edu. */
  labels: readonly string[];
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

const NO_LABELS: readonly string[] = [];

/** 0.6 miles for 1,000 people, 2.9 for 100,000 and 12.6 for New York City. */
const townExtent = (population: number) => Math.cbrt(population) / 16;

export function listingOf([id, name, state, lat, lng, timeZone, size, ...aliases]: PlaceRow) {
  const kind = id.slice(0, id.indexOf(':')) as Place['kind'];
  const place = {id, name, state, kind, lat, lng, timeZone};
  const milesToEdge = kind === 'town' ? townExtent(size) : 0;
  return {place, size, milesToEdge, aliases, labels: NO_LABELS} satisfies Listing;
}
