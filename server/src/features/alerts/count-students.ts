import {groupBy, type Alert, type Place, type Wanted} from '@carpool/core';
import type {Journey} from '../search';

/** An open alert that a driver may count. */
export interface Want extends Journey, Pick<Alert, 'date' | 'lastDate' | 'filters'> {
  userId: string;
}

const commonestOrigin = (wants: Want[]): Place =>
  groupBy(wants, ({origin}) => origin).sort((a, b) => b.length - a.length)[0]![0]!.origin;

/** Counts alerts for one destination whose days all overlap. Each student counts once. */
export function countTogether(wants: Want[]): Wanted {
  const limits = new Map<string, number>();
  let {date, lastDate} = wants[0]!;
  for (const want of wants) {
    const limit = want.filters.maxPriceCents ?? Infinity;
    limits.set(want.userId, Math.max(limits.get(want.userId) ?? 0, limit));
    if (want.date > date) date = want.date;
    if (want.lastDate < lastDate) lastDate = want.lastDate;
  }
  return {
    origin: commonestOrigin(wants),
    dest: wants[0]!.dest,
    date,
    lastDate,
    students: limits.size,
    priceLimitsCents: [...limits.values()].filter(Number.isFinite).sort((a, b) => a - b),
  };
}

export const mostWantedFirst = (a: Wanted, b: Wanted) =>
  b.students - a.students || a.date.localeCompare(b.date) || a.dest.id.localeCompare(b.dest.id);
