import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../platform/db/database';

interface Finding {
  what: string;
  count: number;
  since: Date;
  isTrouble: boolean;
}

const findingsOf = (rows: RawBuilder<unknown>) => sql<Finding>`
  select what, count(*) as count, min(since) as since, bool_or(is_trouble) as is_trouble
  from (${rows}) found (what, since, is_trouble) group by what order by what`;

/** Each gives a row for each thing found: what it is, since when, and whether it needs the operator. */
const CHECKS = {
  'Late work': sql`
    select kind, greatest(due_at, scheduled_at), true from deadlines
    where greatest(due_at, scheduled_at) < now() - interval '5 minutes'`,
  'Failing work': sql`select kind, scheduled_at, true from deadlines where failures >= 3`,
  // A card or a bank account that is refused is its owner's to change, and the app asks them.
  'Stuck payments': sql`
    select problem, since, problem not in ('card declined', 'payout failed') from stuck_payments`,
  'Open reports': sql`select reason::text, created_at, true from open_reports`,
};

/** A new table needs a new file, which a full disk or a read-only replica refuses. */
const writeProblem = (db: Db) =>
  sql`create temporary table write_check on commit drop as select 1`.execute(db).then(
    () => undefined,
    (error: Error) => error.message,
  );

export async function readStatus(db: Db): Promise<{text: string; isTrouble: boolean}> {
  const problem = await writeProblem(db);
  const lines = [`Database: ${problem ? `refuses writes (${problem})` : 'accepts writes'}`];
  let isTrouble = problem !== undefined;
  for (const [title, check] of Object.entries(CHECKS)) {
    const {rows} = await findingsOf(check).execute(db);
    lines.push(
      `${title}: ${rows.reduce((sum, {count}) => sum + count, 0) || 'none'}`,
      ...rows.map(({what, count, since}) => `  ${what}: ${count}, since ${since.toISOString()}`),
    );
    isTrouble ||= rows.some(row => row.isTrouble);
  }
  return {text: lines.join('\n'), isTrouble};
}
