import {formatPrice, type Alert} from '@carpool/core';
import {formatDays} from '../../../format/days';
import {formatClockTime, routeLabel} from '../../../format/time';
import {t} from '../../../i18n';

/** "1 seat · Morning · Up to $40" */
export function describeNeeds({seats, filters}: Pick<Alert, 'seats' | 'filters'>): string {
  const {timeOfDay, arriveBy, maxPriceCents, minRating, luggage} = filters;
  return [
    t('common.seats', {count: seats}),
    timeOfDay && t(`find.filters.times.${timeOfDay}.label`),
    arriveBy && `${t('find.filters.arriveBy')} ${formatClockTime(arriveBy)}`,
    maxPriceCents && t('find.filters.upTo', {price: formatPrice(maxPriceCents)}),
    minRating && t('find.filters.ratedAtLeast', {stars: minRating}),
    luggage && t(`find.luggage.${luggage}`),
    filters.mySchool && t('find.filters.mySchool'),
    filters.startsAtOrigin && t('find.filters.startsAtOrigin'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const describeAlert = (alert: Alert) =>
  `${routeLabel(alert.origin, alert.dest)} · ${formatDays(alert)}`;
