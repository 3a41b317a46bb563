import type {Place} from '@carpool/core';

/** A place that can be a stop on the way. */
export interface Listing {
  place: Place;
  /** A town's population. Campuses and airports count as a town of similar pull. */
  size: number;
  /** Road miles from a town's centre to its edge. A campus or an airport is a point. */
  milesToEdge: number;
}

/** 0.6 miles for 1,000 people, 2.9 for 100,000 and 12.6 for New York City. */
const townExtent = (population: number) => Math.cbrt(population) / 16;

export const listingOf = (place: Place, size: number): Listing => ({
  place,
  size,
  milesToEdge: place.kind === 'town' ? townExtent(size) : 0,
});

/** All that is known of a place before it is packed into a list. */
export interface PlaceRecord {
  place: Place;
  /** Ranks it in search, as a population would. */
  size: number;
  county?: string;
  /** Other names: a town's nicknames, a campus's short names, an airport's city. */
  aliases?: string[];
  /** Names that count for less, such as those that colleges report for themselves. */
  weakAliases?: string[];
  /** The names that a campus owns as domains: `utexas` for utexas.edu. */
  labels?: string[];
  /** It is one of the towns offered for its county's name. */
  leadsCounty?: boolean;
}
