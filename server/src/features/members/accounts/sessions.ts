import {DAY, MINUTE, shift} from '@carpool/core';
import {batched} from '../../../platform/db/batched';
import type {Db} from '../../../platform/db/database';
import type {FindViewer, Viewer} from '../../../platform/http/authentication';
import {hashToken, randomToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';

export const SESSION_LIFE = 90 * DAY;

export type {Viewer};

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashToken(token), userId, lastUsedAt: now})
    .execute();
  return token;
}

const FIND_SESSIONS = {
  name: 'find-sessions',
  text: `select s.token_hash as "tokenHash", u.id, u.school_id as "schoolId", s.last_used_at < $3 as stale
         from sessions s join users u on u.id = s.user_id
         where s.token_hash = any((select $1::text[])::text[]) and s.last_used_at > $2 and not u.is_closed`,
};

type Session = Viewer & {tokenHash: string; stale: boolean};

/** Gives a function that finds a token's student, and counts that as a use of the session. */
export function viewerFinder({db, clock}: Services): FindViewer {
  const resumeAll = batched(async (tokenHashes: string[]) => {
    const now = clock.now();
    const sessions = await db.prepared<Session>(FIND_SESSIONS, [
      tokenHashes,
      shift(now, -SESSION_LIFE),
      shift(now, -MINUTE),
    ]);
    // At most one write a minute keeps reads cheap.
    const stale = sessions.filter(({stale}) => stale).map(({tokenHash}) => tokenHash);
    if (stale.length > 0) {
      // Waiting for a row would hold up the whole batch, and whoever has it is renewing or ending it.
      const unlocked = db
        .selectFrom('sessions')
        .select('tokenHash')
        .where('tokenHash', 'in', stale)
        .forUpdate()
        .skipLocked();
      await db
        .updateTable('sessions')
        .set({lastUsedAt: now})
        .where('tokenHash', 'in', unlocked)
        .execute();
    }
    return new Map<string, Viewer>(sessions.map(session => [session.tokenHash, session]));
  });
  return async token => {
    const tokenHash = hashToken(token);
    return (await resumeAll(tokenHash)).get(tokenHash);
  };
}

/** So that the phone's next user gets none of this student's notifications. */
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
