import type {Place, SearchFilters, Sort, WantedRide} from '@carpool/core';
import {formatDay, routeLabel} from '../../format/time';
import {t} from '../../i18n';
import type {RecentSearch} from '../../store';

export type Search = Omit<RecentSearch, 'filters'>;

/** A search that may still lack a place. */
export type Draft = Omit<Search, 'origin' | 'dest'> & {origin?: Place; dest?: Place};

/** A draft is a search as soon as it has two different places. */
export const toSearch = ({origin, dest, date, seats}: Draft): Search | undefined =>
  origin && dest && origin.id !== dest.id ? {origin, dest, date, seats} : undefined;

export const FIRST_SORT: Sort = 'best';

export type Filters = SearchFilters;

export const countFilters = (filters: Filters) => Object.values(filters).filter(Boolean).length;

export const toWantedRide = ({origin, dest, date, seats}: Search): WantedRide => ({
  origin: origin.id,
  dest: dest.id,
  date,
  seats,
});

/** "Thu, Feb 4 · 2 seats" */
export const dayAndSeats = ({origin, date, seats}: Search) =>
  `${formatDay(date, origin.timeZone)} · ${t('common.seats', {count: seats})}`;

export const describeSearch = (search: Search) =>
  `${routeLabel(search.origin, search.dest)} · ${dayAndSeats(search)}`;
