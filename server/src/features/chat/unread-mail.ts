import {MINUTE} from '@carpool/core';
import {sql} from 'kysely';
import {appLink} from '../../platform/mail/links';
import type {Services} from '../../platform/services';
import {isUnavailableTo} from '../members';
import {mailUnlessMuted} from '../notices';
import {chatPath, isThreadNotice, lockThread} from './thread';

export const MAIL_UNREAD_AFTER = 10 * MINUTE;

/** Mails a thread's latest message, once: reading the thread drops the row that remembers it. */
export const mailUnread = (services: Services, reader: string): Promise<void> =>
  services.db.transaction().execute(async trx => {
    const [bookingId = '', userId = ''] = reader.split(' ');
    await lockThread(trx, bookingId);
    const unread = await trx
      .updateTable('unreadThreads')
      .set({isMailed: true})
      .where('bookingId', '=', bookingId)
      .where('userId', '=', userId)
      .where('isMailed', '=', false)
      .where('mailAt', '<=', services.clock.now())
      .returning('closesAt')
      .returning(
        sql<string>`(select sender_id from messages where id = last_message_id)`.as('senderId'),
      )
      .executeTakeFirst();
    if (!unread || (await isUnavailableTo(trx, unread.senderId, userId))) return;
    const notices = await trx
      .selectFrom('notices')
      .select(['title', 'body'])
      .where(isThreadNotice(bookingId, userId))
      .execute();
    const answer = "Answer in Carpool. A reply to this e-mail won't reach them.";
    const mails = notices.map(({title, body}) => ({
      userId,
      subject: title,
      paragraphs: [`"${body}"`, answer, appLink(services, chatPath(bookingId))],
      expiresAt: unread.closesAt,
    }));
    await mailUnlessMuted(services, trx, 'messages', mails);
  });
