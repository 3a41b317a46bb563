import type {Db} from '../db/database';
import {appLink} from '../mail/links';
import {queueMail} from '../mail/outbox';
import type {Services} from '../services';

export interface NewNotice {
  userId: string;
  /** Notices about bookings and money are also e-mailed. */
  kind: 'booking' | 'money' | 'alert' | 'message' | 'rating';
  title: string;
  body: string;
  /** The screen that a tap opens, such as `bookings/<id>`, `drive/<tripId>` or `payouts`. */
  path: string;
}

/** Call it in the transaction that makes the news true. */
export async function notify(services: Services, db: Db, notice: NewNotice): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', notice.userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) return;
  await db
    .insertInto('notices')
    .values({...notice, createdAt: services.clock.now()})
    .execute();
  if (notice.kind === 'booking' || notice.kind === 'money') {
    await queueMail(services, db, {
      to: user.email,
      subject: notice.title,
      text: `${notice.body}\n\n${appLink(services, notice.path)}`,
    });
  }
}
