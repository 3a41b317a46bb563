import {formatPrice, type Calendar, type DayCount} from '@carpool/core';
import {t} from '../../i18n';

/** A day's matches, and how many other rides get her close. */
export type Day = DayCount & {close: number};

export const monthOf = (date: string) => date.slice(0, 7);

export const withCloseRides = (days: DayCount[], closeDays: Calendar['closeDays']): Day[] =>
  days.map(day => ({...day, close: closeDays.find(({date}) => date === day.date)?.count ?? 0}));

/** "from $25". A day with close rides, or that only the filters have emptied, never reads "No rides". */
export function priceLine({fromCents, hiddenByFilters, close}: Day) {
  if (fromCents !== null) return t('find.fromPrice', {price: formatPrice(fromCents)});
  if (hiddenByFilters) return t('find.days.hidden', {count: hiddenByFilters});
  return close ? t('find.days.close', {count: close}) : t('find.days.none');
}

/** "2 rides from $25" */
export const describeDay = (day: Day) =>
  day.count > 0 ? `${t('find.rides', {count: day.count})} ${priceLine(day)}` : priceLine(day);

export const colorOfDay = (day: Day | undefined) =>
  day?.count ? 'money' : day?.hiddenByFilters || day?.close ? 'warningText' : 'muted';

/** "Filters hide 2 rides, and 4 on nearby days", or nothing when they hide none. */
export function describeHidden(days: DayCount[], date: string) {
  const here = days.find(day => day.date === date)?.hiddenByFilters ?? 0;
  const nearby = days.reduce((sum, day) => sum + day.hiddenByFilters, 0) - here;
  if (!here) return nearby ? t('find.filters.hiddenNearby', {count: nearby}) : undefined;
  const hidden = t('find.filters.hidden', {count: here});
  return nearby ? t('find.filters.hiddenBoth', {hidden, nearby}) : hidden;
}
