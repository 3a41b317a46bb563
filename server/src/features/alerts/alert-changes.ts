import {HOUR, type Alert} from '@carpool/core';
import {sql} from 'kysely';
import type {Database, Db} from '../../platform/db/database';
import {POSITION, unseenIn, type Position} from '../../platform/db/history';

/** A copy that is older than this is read afresh. The log is kept for twice as long. */
export const COPY_LIFE = 12 * HOUR;

export interface AlertRow extends Pick<Alert, 'id' | 'seats' | 'filters'> {
  userId: string;
  /** Set where she wants only drivers from her own. */
  onlySchoolId: string | null;
  originId: string;
  destId: string;
  /** Days and milliseconds since 1970. */
  firstDay: number;
  lastDay: number;
  endsAt: number;
}

export interface AlertChanges extends Position {
  ids: string[] | null;
  /** Those that still exist. */
  alerts: AlertRow[] | null;
}

const ALERTS = `
  select id, user_id as "userId", origin_id as "originId", dest_id as "destId", seats, filters,
    (select school_id from users where users.id = user_id and filters ? 'mySchool') as "onlySchoolId",
    date - date 'epoch' as "firstDay", last_date - date 'epoch' as "lastDay",
    date_part('epoch', ends_at) * 1000 as "endsAt"
  from alerts`;

const READ_CHANGES = {
  name: 'alert-changes',
  text: `
    with changed as (select array_agg(alert_id) as ids from ${unseenIn('alert_changes')})
    select ${POSITION}, to_json(ids) as ids,
      (select json_agg(alert) from (${ALERTS} where id = any(ids)) alert) as alerts
    from changed`,
};

const READ_PAGE = {name: 'alerts-page', text: `${ALERTS} where id > $1 order by id limit 1000`};

/** A page at a time, so that the process neither stalls nor holds all the rows at once. */
export async function* readAlerts(db: Database): AsyncGenerator<AlertRow[]> {
  let page = await db.prepared<AlertRow>(READ_PAGE, ['00000000-0000-0000-0000-000000000000']);
  while (page.length > 0) {
    yield page;
    page = await db.prepared<AlertRow>(READ_PAGE, [page.at(-1)!.id]);
  }
}

export const readAlertChanges = async (db: Database, {snapshot}: Position) =>
  (await db.prepared<AlertChanges>(READ_CHANGES, [snapshot]))[0]!;

export async function pruneAlertChanges(db: Db): Promise<void> {
  await sql`
    delete from alert_changes
    where logged_at < now() - ${2 * COPY_LIFE} * interval '1 millisecond'`.execute(db);
}
