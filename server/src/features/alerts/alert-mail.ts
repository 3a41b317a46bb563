import {HOUR, shift} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {appLink} from '../../platform/mail/links';
import type {Services} from '../../platform/services';
import {unavailableTo} from '../members';
import {mailUnlessMuted, type OptionalMail, type StoredNotice} from '../notices';
import type {TripRow} from '../rides';

/** After a mail, further rides wait this long and go together. */
const PAUSE = HOUR;
const RIDES_IN_A_MAIL = 20;

type Ride = Pick<StoredNotice, 'title' | 'body' | 'path'> & Pick<TripRow, 'departAt'>;

/** Takes at least one ride, soonest first. */
function alertMail(services: Services, userId: string, rides: Ride[]): OptionalMail {
  const paragraphs = rides
    .slice(0, RIDES_IN_A_MAIL)
    .flatMap(({title, body, path}) => [`${title}\n${body}`, appLink(services, path)]);
  if (rides.length > RIDES_IN_A_MAIL) {
    paragraphs.push('The rest are in your notices:', appLink(services, 'notices'));
  }
  const {title, departAt} = rides.at(-1)!;
  const subject = rides.length === 1 ? title : `${rides.length} more rides that you want`;
  return {userId, subject, paragraphs, expiresAt: departAt};
}

/** Mails each student at once, or holds the ride if she is in a pause. At most four queries. */
export async function mailOrHold(
  services: Services,
  trx: Db,
  {id: tripId, departAt}: Pick<TripRow, 'id' | 'departAt'>,
  notices: StoredNotice[],
): Promise<void> {
  if (notices.length === 0) return;
  // A pause lasts while its deadline exists. The new revision reruns one that is just ending.
  const {rows} = await sql<{userId: string; isPaused: boolean}>`
    insert into deadlines (kind, subject_id, due_at)
    select 'mail_held_alerts', user_id, ${shift(services.clock.now(), PAUSE)}
    from unnest(${notices.map(({userId}) => userId)}::text[]) user_id order by user_id
    on conflict (kind, subject_id) do update set revision = deadlines.revision + 1
    returning subject_id as user_id, revision > 0 as is_paused`.execute(trx);
  const paused = new Set(rows.filter(({isPaused}) => isPaused).map(({userId}) => userId));

  const heldIds = notices.filter(({userId}) => paused.has(userId)).map(({id}) => id);
  if (heldIds.length > 0) {
    await sql`
      update alerted_trips set held_notice_id = notices.id from notices
      where notices.id = any(${heldIds}::bigint[])
        and trip_id = ${tripId} and alerted_trips.user_id = notices.user_id`.execute(trx);
  }
  const mails = notices
    .filter(({userId}) => !paused.has(userId))
    .map(notice => alertMail(services, notice.userId, [{...notice, departAt}]));
  await mailUnlessMuted(services, trx, 'alerts', mails);
}

/** Ends a pause. It leaves out rides that she has seen in the app, or can no longer book. */
export const mailHeldAlerts = (services: Services, userId: string): Promise<void> =>
  services.db.transaction().execute(async trx => {
    const now = services.clock.now();
    const {rows: rides} = await sql<Ride>`
      with held as (
        update alerted_trips set held_notice_id = null from (
          select trip_id, held_notice_id as notice_id from alerted_trips
          where user_id = ${userId} and held_notice_id is not null for update) was
        where user_id = ${userId} and alerted_trips.trip_id = was.trip_id returning was.*
      )
      select distinct notices.id, title, body, path, depart_at from held
      join notices on notices.id = notice_id join trips on trips.id = trip_id
      where read_at is null and status = 'open' and depart_at > ${now}
        and not ${unavailableTo(sql.ref<string>('trips.driver_id'), userId)}
      order by depart_at, notices.id`.execute(trx);
    if (rides.length === 0) return;
    await mailUnlessMuted(services, trx, 'alerts', [alertMail(services, userId, rides)]);
    await schedule(trx, 'mail_held_alerts', userId, shift(now, PAUSE));
  });
