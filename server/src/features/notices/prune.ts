import {DAY, HOUR, shift} from '@carpool/core';
import {sql} from 'kysely';
import {schedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';

export const NOTICE_LIFE = 90 * DAY;
export const PRUNED_AT_ONCE = 2000;

/** Drops old notices every hour, a batch to a run. The lowest ids are the oldest, so no date is indexed. */
export async function pruneNotices({db, clock}: Services, subjectId: 'all'): Promise<void> {
  const now = clock.now();
  const oldest = db.selectFrom('notices').select('id').orderBy('id').limit(PRUNED_AT_ONCE);
  const {numDeletedRows} = await db
    .deleteFrom('notices')
    // As an array, the ids are looked up. A join would read the whole table.
    .where(sql<boolean>`id = any(array${oldest})`)
    .where('createdAt', '<=', shift(now, -NOTICE_LIFE))
    .executeTakeFirstOrThrow();
  await schedule(db, 'prune_notices', subjectId, numDeletedRows > 0n ? now : shift(now, HOUR));
}
