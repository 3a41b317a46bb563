import {formatPrice, type DayCount} from '@carpool/core';
import {t} from '../../i18n';

/** "from $25". A day that only the filters have emptied never reads "No rides". */
export function priceLine({fromCents, hiddenByFilters}: DayCount) {
  if (fromCents !== null) return t('find.fromPrice', {price: formatPrice(fromCents)});
  return hiddenByFilters ? t('find.days.hidden', {count: hiddenByFilters}) : t('find.days.none');
}

/** "2 rides from $25" */
export const describeDay = (day: DayCount) =>
  day.count > 0 ? `${t('find.rides', {count: day.count})} ${priceLine(day)}` : priceLine(day);

export const colorOfDay = (day: DayCount | undefined) =>
  day?.count ? 'money' : day?.hiddenByFilters ? 'warningText' : 'muted';

/** "Filters hide 2 rides, and 4 on nearby days", or nothing when they hide none. */
export function describeHidden(days: DayCount[], date: string) {
  const here = days.find(day => day.date === date)?.hiddenByFilters ?? 0;
  const nearby = days.reduce((sum, day) => sum + day.hiddenByFilters, 0) - here;
  if (!here) return nearby ? t('find.filters.hiddenNearby', {count: nearby}) : undefined;
  const hidden = t('find.filters.hidden', {count: here});
  return nearby ? t('find.filters.hiddenBoth', {hidden, nearby}) : hidden;
}
