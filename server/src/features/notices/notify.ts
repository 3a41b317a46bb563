import type {NoticeKind} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {appLink} from '../../platform/mail/links';
import {queueMail} from '../../platform/mail/outbox';
import type {Services} from '../../platform/services';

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
  const {userId, kind, title, body, path} = notice;
  const now = services.clock.now();
  const {rows} = await sql<{id: number; email: string; pushToken: string | null}>`
    with recipient as (select id, email, push_token from users where id = ${userId} and deleted_at is null),
    added as (
      insert into notices (user_id, kind, title, body, path, created_at)
      select id, ${kind}, ${title}, ${body}, ${path}, ${now} from recipient returning id)
    select added.id, email, push_token from added, recipient`.execute(db);
  const [told] = rows;
  if (!told) return;

  if (told.pushToken) await schedule(db, 'push_notice', String(told.id), now);
  if (kind === 'booking' || kind === 'money') {
    await queueMail(services, db, {
      to: told.email,
      ownerId: userId,
      subject: title,
      text: `${body}\n\n${appLink(services, path)}`,
    });
  }
}
