import {DAY, shift} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {AT_ONCE} from '../deadlines/schedule';
import type {Services} from '../services';
import {MailRejected, type Mail} from './mailer';
import {renderPage, type Page} from './page';

/** From the first try, as RFC 5321 advises. */
export const MAIL_LIFE = 5 * DAY;

interface WaitingMail extends Omit<Mail, 'html' | 'attachments'> {
  /** Becomes its HTML part. */
  page?: Page;
}

export interface OutgoingMail extends WaitingMail {
  /** The student whose deletion discards it. */
  ownerId?: string;
  /** When it is no longer worth sending, such as when its link ends. */
  expiresAt?: Date;
  /** Goes in a lane of its own, so that no amount of it delays mail about money and accounts. */
  bulk?: boolean;
}

/** Mail waits in the database until it is sent: sealed, since its links sign people in. */
export async function queueMails({secrets}: Services, db: Db, mails: OutgoingMail[]) {
  const rows = mails.map(({ownerId, expiresAt, bulk, ...mail}) => ({
    id: crypto.randomUUID(),
    sealed_mail: secrets.seal(JSON.stringify(mail)),
    owner_id: ownerId,
    expires_at: expiresAt,
    kind: bulk ? 'send_bulk_mail' : 'send_mail',
  }));
  if (rows.length === 0) return;
  await sql`
    with mail as (
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as (id uuid, sealed_mail text, owner_id text, expires_at timestamptz, kind text)
    ), stored as (
      insert into outbox (id, sealed_mail, owner_id, expires_at)
      select id, sealed_mail, owner_id, expires_at from mail
    )
    insert into deadlines (kind, subject_id, due_at)
    select kind, id, ${AT_ONCE}::timestamptz from mail`.execute(db);
}

export const queueMail = (services: Services, db: Db, mail: OutgoingMail): Promise<void> =>
  queueMails(services, db, [mail]);

export async function discardMailOf(db: Db, ownerId: string): Promise<void> {
  await db.deleteFrom('outbox').where('ownerId', '=', ownerId).execute();
}

export async function sendMail({db, clock, mailer, secrets, log}: Services, id: string) {
  const now = clock.now();
  const waiting = await db
    .updateTable('outbox')
    .set({expiresAt: sql`coalesce(expires_at, ${shift(now, MAIL_LIFE)})`})
    .where('id', '=', id)
    .returning(['sealedMail', sql<boolean>`expires_at <= ${now}`.as('isStale')])
    .executeTakeFirst();
  if (!waiting) return;
  if (waiting.isStale) {
    log.warn({mailId: id}, 'Dropped a mail that could not be sent in time');
  } else {
    const {page, ...mail} = JSON.parse(secrets.unseal(waiting.sealedMail)) as WaitingMail;
    await mailer.send({...mail, ...(page && (await renderPage(db, page)))}, id).catch(err => {
      if (!(err instanceof MailRejected)) throw err;
      log.warn({mailId: id, reason: err.message}, 'Dropped a mail that was refused for good');
    });
  }
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}
