import type {NoticeKind} from '@carpool/core';
import type {Db} from '../db/database';
import {schedule} from '../deadlines/schedule';
import {appLink} from '../mail/links';
import {queueMail} from '../mail/outbox';
import type {Services} from '../services';

export interface NewNotice {
  userId: string;
  /** Notices about bookings and money are also e-mailed. */
  kind: NoticeKind;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `bookings/<id>`, `drive/<tripId>` or `payouts`. */
  path: string;
}

/** Call it in the transaction that makes the news true. */
export async function notify(services: Services, db: Db, notice: NewNotice): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['email', 'pushToken'])
    .where('id', '=', notice.userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) return;
  const now = services.clock.now();
  const {id} = await db
    .insertInto('notices')
    .values({...notice, createdAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  if (user.pushToken) await schedule(db, 'push_notice', String(id), now);
  if (notice.kind === 'booking' || notice.kind === 'money') {
    await queueMail(services, db, {
      to: user.email,
      subject: notice.title,
      text: `${notice.body}\n\n${appLink(services, notice.path)}`,
    });
  }
}
