import {DAY, MINUTE, shift} from '@carpool/core';
import type {Db} from '../db/database';
import {hashToken, randomToken} from '../secrets';
import type {Services} from '../services';

export const SESSION_LIFE = 90 * DAY;

export interface Viewer {
  id: string;
  schoolId: string;
}

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashToken(token), userId, lastUsedAt: now})
    .execute();
  return token;
}

const FIND_SESSION = {
  name: 'find-session',
  text: `select u.id, u.school_id as "schoolId", s.last_used_at < $3 as stale
         from sessions s join users u on u.id = s.user_id
         where s.token_hash = $1 and s.last_used_at > $2
           and u.suspended_at is null and u.deleted_at is null`,
};

export async function resumeSession(
  {database, db, clock}: Services,
  token: string,
): Promise<Viewer | undefined> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [session] = await database.prepared<Viewer & {stale: boolean}>(FIND_SESSION, [
    tokenHash,
    shift(now, -SESSION_LIFE),
    shift(now, -MINUTE),
  ]);
  // At most one write a minute keeps reads cheap.
  if (session?.stale) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session;
}

/** So that the phone's next user gets none of this student's news. */
const dropPushToken = (db: Db, userId: string) =>
  db.updateTable('users').set({pushToken: null}).where('id', '=', userId).execute();

export async function endSession(db: Db, userId: string, token: string): Promise<void> {
  await dropPushToken(db, userId);
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function endAllSessions(db: Db, userId: string): Promise<void> {
  await dropPushToken(db, userId);
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
