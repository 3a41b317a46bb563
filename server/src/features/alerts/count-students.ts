import {groupBy, type Place, type Wanted} from '@carpool/core';
import {dateOf} from '../search';
import type {AlertTable, OpenAlert} from './alert-table';

/** The alerts, and which of them one driver may count. */
export interface Countable {
  open: AlertTable;
  counts: (alert: OpenAlert) => boolean;
}

export const commonestOrigin = (alerts: OpenAlert[]): Place =>
  groupBy(alerts, ({origin}) => origin.id).sort(
    (a, b) => b.length - a.length || (a[0]!.origin.id < b[0]!.origin.id ? -1 : 1),
  )[0]![0]!.origin;

/** Counts alerts for one destination whose days all overlap. Each student counts once. */
export function countTogether(alerts: OpenAlert[], notBefore = 0): Wanted {
  const limits = new Map<number, number>();
  let [first, last] = [notBefore, Infinity];
  for (const {student, firstDay, lastDay, needs} of alerts) {
    limits.set(
      student,
      Math.max(limits.get(student) ?? 0, needs.filters.maxPriceCents ?? Infinity),
    );
    first = Math.max(first, firstDay);
    last = Math.min(last, lastDay);
  }
  return {
    origin: commonestOrigin(alerts),
    dest: alerts[0]!.dest,
    date: dateOf(first),
    lastDate: dateOf(last),
    students: limits.size,
    priceLimitsCents: [...limits.values()].filter(Number.isFinite).sort((a, b) => a - b),
  };
}

export const mostWantedFirst = (a: Wanted, b: Wanted) =>
  b.students - a.students || a.date.localeCompare(b.date) || a.dest.id.localeCompare(b.dest.id);
