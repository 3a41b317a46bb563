import {randomUUID} from 'node:crypto';
import type {Db} from '../db/database';
import {writeTogether, type Write} from '../db/write-together';
import type {DeadlineHandlers} from '../deadlines/runner';
import {AT_ONCE, scheduleWrite} from '../deadlines/schedule';
import type {Services} from '../services';
import {NoSuchMailbox, type Mail} from './mailer';

/** Mail waits in the database until it is sent: sealed, since its links sign people in. */
export function mailWrites({secrets}: Services, db: Db, mail: Mail): Write[] {
  const id = randomUUID();
  return [
    db.insertInto('outbox').values({id, sealedMail: secrets.seal(JSON.stringify(mail))}),
    scheduleWrite(db, 'send_mail', id, AT_ONCE),
  ];
}

export const queueMail = (services: Services, db: Db, mail: Mail): Promise<void> =>
  writeTogether(db, mailWrites(services, db, mail));

export const mailDeadlines: DeadlineHandlers = {
  async send_mail({db, mailer, secrets, log}, id) {
    const waiting = await db
      .selectFrom('outbox')
      .select('sealedMail')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!waiting) return;
    await mailer.send(JSON.parse(secrets.unseal(waiting.sealedMail)) as Mail).catch(error => {
      if (!(error instanceof NoSuchMailbox)) throw error;
      log.warn({mailId: id}, 'Dropped a mail to an address that does not exist');
    });
    await db.deleteFrom('outbox').where('id', '=', id).execute();
  },
};
