import {groupBy, type Place, type Wanted} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../../platform/services';
import {blockedBetween} from '../members';
import type {Journey} from '../search';

/** The open alerts that a driver may count: not her own, nor those of anyone blocked either way. */
export const countableAlerts = ({db, clock}: Services, viewerId: string) =>
  db
    .selectFrom('alerts')
    .where('endsAt', '>', clock.now())
    .where('userId', '<>', viewerId)
    .where(sql<boolean>`not ${blockedBetween(viewerId, sql.ref<string>('alerts.user_id'))}`);

export const selectGroups = (alerts: ReturnType<typeof countableAlerts>) =>
  alerts
    .select([
      'originId',
      'destId',
      'date',
      'lastDate',
      sql<[string, number | null][]>`json_agg(
        json_build_array(user_id, filters -> 'maxPriceCents'))`.as('askers'),
    ])
    .groupBy(['originId', 'destId', 'date', 'lastDate']);

/** The alerts for one route and range of days, each with its owner and her highest price. */
export type AlertGroup = Journey &
  Awaited<ReturnType<ReturnType<typeof selectGroups>['execute']>>[number];

function commonestOrigin(groups: AlertGroup[]): Place {
  const size = (same: AlertGroup[]) => same.reduce((sum, {askers}) => sum + askers.length, 0);
  return groupBy(groups, ({originId}) => originId).sort((a, b) => size(b) - size(a))[0]![0]!.origin;
}

/** Counts alerts for one destination whose days all overlap. Each student counts once. */
export function countTogether(groups: AlertGroup[]): Wanted {
  const limits = new Map<string, number>();
  for (const [userId, limit] of groups.flatMap(({askers}) => askers)) {
    limits.set(userId, Math.max(limits.get(userId) ?? 0, limit ?? Infinity));
  }
  return {
    origin: commonestOrigin(groups),
    dest: groups[0]!.dest,
    date: groups
      .map(({date}) => date)
      .sort()
      .at(-1)!,
    lastDate: groups.map(({lastDate}) => lastDate).sort()[0]!,
    students: limits.size,
    priceLimitsCents: [...limits.values()].filter(Number.isFinite).sort((a, b) => a - b),
  };
}

/** Counts one destination's alerts on each run of days that suits more students than the days beside it. */
export function countByDays(groups: AlertGroup[]): Wanted[] {
  const waiting = groups.toSorted((a, b) => b.date.localeCompare(a.date));
  const counts: Wanted[] = [];
  let open: AlertGroup[] = [];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const {date} = next;
    const lasting = open.filter(({lastDate}) => lastDate >= date);
    if (lasting.length < open.length) counts.push(countTogether(open));
    open = [...lasting, next];
  }
  return [...counts, countTogether(open)];
}

export const mostWantedFirst = (a: Wanted, b: Wanted) =>
  b.students - a.students || a.date.localeCompare(b.date) || a.dest.id.localeCompare(b.dest.id);
