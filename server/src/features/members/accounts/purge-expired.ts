import {HOUR, IDEMPOTENCY_KEY_LIFE, RESET_LINK_LIFE, shift} from '@carpool/core';
import {schedule} from '../../../platform/deadlines/schedule';
import type {Services} from '../../../platform/services';
import {SESSION_LIFE} from './sessions';
import {SIGN_UP_LIFE} from './sign-up';

/** Drops what has expired, every hour. */
export async function purgeExpired({db, clock}: Services, subjectId: 'all') {
  const now = clock.now();
  const ago = (life: number) => shift(now, -life);
  await db.deleteFrom('signUps').where('createdAt', '<=', ago(SIGN_UP_LIFE)).execute();
  await db.deleteFrom('passwordResets').where('createdAt', '<=', ago(RESET_LINK_LIFE)).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_LIFE)).execute();
  await db.deleteFrom('quotaCounts').where('resetsAt', '<=', now).execute();
  await db
    .deleteFrom('idempotentRequests')
    .where('startedAt', '<=', ago(IDEMPOTENCY_KEY_LIFE))
    .execute();
  await schedule(db, 'tidy_accounts', subjectId, shift(now, HOUR));
}
