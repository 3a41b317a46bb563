import {MAIL_KINDS, type MailChanges, type MailKind, type MailSettings} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';

const toSettings = ({mutedMail}: {mutedMail: MailKind[]}): MailSettings => ({
  alerts: !mutedMail.includes('alerts'),
  messages: !mutedMail.includes('messages'),
  reminders: !mutedMail.includes('reminders'),
});

export const loadMailSettings = (db: Db, userId: string): Promise<MailSettings> =>
  db
    .selectFrom('users')
    .select('mutedMail')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
    .then(toSettings);

/** In one statement, so that two switches flipped at once both hold. */
export function changeMailSettings(db: Db, userId: string, changes: MailChanges) {
  const turned = (isOn: boolean) => MAIL_KINDS.filter(kind => changes[kind] === isOn);
  const mutedMail = sql<MailKind[]>`array(
    select unnest(muted_mail || ${turned(false)}::text[]) except select unnest(${turned(true)}::text[]))`;
  return db
    .updateTable('users')
    .set({mutedMail})
    .where('id', '=', userId)
    .returning('mutedMail')
    .executeTakeFirstOrThrow()
    .then(toSettings);
}
