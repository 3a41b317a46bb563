import type {MailKind} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {queueMails} from '../../platform/mail/outbox';
import type {Services} from '../../platform/services';
import {unsubscribeLinks} from './unsubscribe';

export interface OptionalMail {
  userId: string;
  subject: string;
  paragraphs: string[];
  /** When it is no longer worth sending. */
  expiresAt: Date;
}

const TOPICS: Record<MailKind, string> = {
  alerts: 'about rides that you want',
  messages: 'about unread messages',
  reminders: 'that remind you of a ride',
};

/** Mails those who haven't turned this kind off, in the bulk lane. Any number take two queries. */
export async function mailUnlessMuted(
  services: Services,
  db: Db,
  kind: MailKind,
  mails: OptionalMail[],
): Promise<void> {
  if (mails.length === 0) return;
  const willing = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', sql<string>`any(${mails.map(({userId}) => userId)})`)
    .where(sql<boolean>`not is_closed and ${kind} <> all(muted_mail)`)
    .execute();
  const addresses = new Map(willing.map(({id, email}) => [id, email]));
  const outgoing = mails.flatMap(({userId, paragraphs, ...mail}) => {
    const to = addresses.get(userId);
    if (!to) return [];
    const {page, oneClick} = unsubscribeLinks(services, kind, userId);
    const text = [...paragraphs, `To stop e-mails ${TOPICS[kind]}:`, page].join('\n\n');
    const headers = {
      'List-Unsubscribe': `<${oneClick}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
    return [{...mail, to, text, headers, ownerId: userId, bulk: true}];
  });
  await queueMails(services, db, outgoing);
}
