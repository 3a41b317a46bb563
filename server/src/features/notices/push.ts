import type {Notice} from '@carpool/core';
import type {Logger} from 'pino';
import type {Services} from '../../platform/services';
import {selectNotices, toNotice} from './list';

/** Hands a notice to a phone's push service. One that throws is tried again. */
export interface Push {
  send(pushToken: string, notice: Notice): Promise<void>;
}

/** Reaches no phone. Notices quote people's messages, so only the id and kind are logged. */
export const createLocalPush = (log: Logger): Push => ({
  send: async (_pushToken, {id, kind}) => log.debug({noticeId: id, kind}, 'Push'),
});

/** Runs after the notice is committed, and skips one that has been read or replaced since. */
export async function pushNotice({db, push}: Services, noticeId: string): Promise<void> {
  const row = await selectNotices(db)
    .innerJoin('users', 'users.id', 'notices.userId')
    .select('pushToken')
    .where('notices.id', '=', Number(noticeId))
    .where('readAt', 'is', null)
    .executeTakeFirst();
  if (row?.pushToken) await push.send(row.pushToken, toNotice(row));
}

/** A phone's token belongs to whoever signed in on it last. */
export async function setPushToken({db}: Services, userId: string, pushToken: string) {
  await db
    .updateTable('users')
    .set({pushToken: null})
    .where('pushToken', '=', pushToken)
    .where('id', '<>', userId)
    .execute();
  await db.updateTable('users').set({pushToken}).where('id', '=', userId).execute();
}
