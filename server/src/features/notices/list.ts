import type {Notice, Notices} from '@carpool/core';
import type {Selectable} from 'kysely';
import * as z from 'zod';
import type {Db} from '../../platform/db/database';
import {decodeCursor, PAGE_SIZE, toPage} from '../../platform/http/paging';
import type {Tables} from '../../platform/db/tables';

const MAX_COUNTED = 99;

type Row = Selectable<Tables['notices']>;

export const selectNotices = (db: Db) => db.selectFrom('notices').selectAll('notices');

export const toNotice = ({id, kind, title, body, path, createdAt, readAt}: Row): Notice => ({
  id: String(id),
  kind,
  title,
  body,
  path,
  createdAt: createdAt.toISOString(),
  read: readAt !== null,
});

export async function listNotices(db: Db, userId: string, cursor?: string): Promise<Notices> {
  let query = selectNotices(db)
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where('id', '<', decodeCursor(cursor, z.int()));
  const {page, nextCursor} = toPage(await query.execute(), ({id}) => id);
  return {notices: page.map(toNotice), nextCursor};
}

export async function countUnreadNotices(db: Db, userId: string) {
  const unread = await db
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .orderBy('id', 'desc')
    .limit(MAX_COUNTED)
    .execute();
  return {notices: unread.length, latestNoticeId: unread[0]?.id.toString() ?? null};
}

/** Add a `where` to say which of the student's unread notices are now read. */
export const markNoticesRead = (db: Db, userId: string, now: Date) =>
  db
    .updateTable('notices')
    .set({readAt: now})
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
