import {sql, type Expression} from 'kysely';
import type {Db} from '../../platform/db/database';

const MAX_MESSAGES = 1000;

/** Copies into each chosen report the latest that its two people wrote to each other. */
async function copyMessages(db: Db, isChosen: Expression<boolean>): Promise<void> {
  await sql`
    insert into report_messages
    select r.id, latest.* from reports r
    join users reported on reported.id = r.reported_id,
    lateral (
      select m.id, m.booking_id, m.sender_id, m.body, m.sent_at
      from bookings b join messages m on m.booking_id = b.id
      where b.rider_id = r.reporter_id and b.driver_id = any(reported.former_ids || reported.id)
        or b.driver_id = r.reporter_id and b.rider_id = any(reported.former_ids || reported.id)
      order by m.id desc limit ${MAX_MESSAGES}
    ) latest
    where ${isChosen}
    on conflict do nothing`.execute(db);
}

/** For a report that has just been made. */
export const keepMessagesFor = (db: Db, reportId: string) =>
  copyMessages(db, sql`r.id = ${reportId}`);

/** For each open report by or about someone whose messages are about to be erased. */
export const keepMessagesOf = (db: Db, userId: string) =>
  copyMessages(db, sql`r.closed_at is null and ${userId} in (r.reporter_id, r.reported_id)`);
