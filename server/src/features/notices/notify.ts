import type {NoticeKind} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {appLink} from '../../platform/mail/links';
import {queueMails} from '../../platform/mail/outbox';
import {pageText, type Portrait} from '../../platform/mail/page';
import type {Services} from '../../platform/services';

export interface NewNotice {
  userId: string;
  /** Notices about bookings and money are also e-mailed. */
  kind: NoticeKind;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `bookings/<id>`, `drive/<tripId>` or `payouts`. */
  path: string;
  /** Leads the mail, and is not stored. */
  portrait?: Portrait;
}

export type StoredNotice = Pick<NewNotice, 'userId' | 'title' | 'body' | 'path'> & {id: number};

/** Call it in the transaction of what it tells of. Any number of notices take two queries. */
export async function notify(
  services: Services,
  db: Db,
  ...notices: NewNotice[]
): Promise<StoredNotice[]> {
  if (notices.length === 0) return [];
  const {rows} = await sql<StoredNotice & {email: string}>`
    with added as (
      insert into notices (user_id, kind, title, body, path, created_at)
      select given.*, ${services.clock.now()} from json_to_recordset(${JSON.stringify(notices)}::text::json)
        given ("userId" text, kind text, title text, body text, path text)
      where (select deleted_at is null from users where id = "userId") returning *
    ), told as (
      select added.*, email, push_token from added join users on users.id = user_id
    ), pushed as (
      insert into deadlines (kind, subject_id, due_at)
      select 'push_notice', id, created_at from told where push_token is not null
    )
    select id, user_id, title, body, path, email from told`.execute(db);
  const footer = services.gateway.isTest ? ['Test mode: no real money moves.'] : [];
  const addresses = new Map(rows.map(({userId, email}) => [userId, email]));
  const mails = notices.flatMap(({userId, kind, title, body, portrait, path}) => {
    const to = addresses.get(userId);
    if (!to || (kind !== 'booking' && kind !== 'money')) return [];
    const [paragraphs, url] = [[body, ...footer], appLink(services, path)];
    const page = portrait && {portrait, paragraphs, link: {label: 'Open in Carpool', url}};
    const text = page ? pageText(page) : [...paragraphs, url].join('\n\n');
    return [{to, ownerId: userId, subject: title, text, page}];
  });
  await queueMails(services, db, mails);
  return rows;
}
