import {shift} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../services';
import {tooFast} from './errors';

export interface Quota {
  name: string;
  limit: number;
  /** Milliseconds. */
  window: number;
  message: string;
}

const keyOf = ({secrets}: Services, {name}: Quota, subject: string) =>
  secrets.keyedHash(name, subject);

/** Counts one use, across all server processes. Call it outside a transaction. */
export async function spendQuota(services: Services, quota: Quota, subject: string) {
  const now = services.clock.now();
  const lapsed = sql`quota_counts.resets_at <= ${now}`;
  const {used, resetsAt} = await services.db
    .insertInto('quotaCounts')
    .values({
      key: keyOf(services, quota, subject),
      used: 1,
      resetsAt: shift(now, quota.window),
    })
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else quota_counts.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else quota_counts.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used > quota.limit) throw tooFast(quota.message, resetsAt.getTime() - now.getTime());
}

export async function resetQuota(services: Services, quota: Quota, ...subjects: string[]) {
  const keys = subjects.map(subject => keyOf(services, quota, subject));
  await services.db.deleteFrom('quotaCounts').where('key', 'in', keys).execute();
}
