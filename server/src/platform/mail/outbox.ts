import type {Db} from '../db/database';
import type {DeadlineHandlers} from '../deadlines/runner';
import {AT_ONCE, schedule} from '../deadlines/schedule';
import type {Services} from '../services';
import {NoSuchMailbox, type Mail} from './mailer';

/** Mail waits in the database until it is sent: sealed, since its links sign people in. */
export async function queueMail({secrets}: Services, db: Db, mail: Mail): Promise<void> {
  const {id} = await db
    .insertInto('outbox')
    .values({sealedMail: secrets.seal(JSON.stringify(mail))})
    .returning('id')
    .executeTakeFirstOrThrow();
  await schedule(db, 'send_mail', id, AT_ONCE);
}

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
