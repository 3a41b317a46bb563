import type {PGlite} from '@electric-sql/pglite';

/** Changes when a column, constraint, trigger or function does, or statistics are gathered. */
const SCHEMA_MARK = `
  select concat_ws(' ', count(*), sum(xmin::text::bigint)) from (
    select xmin from pg_attribute union all
    select xmin from pg_constraint union all
    select xmin from pg_trigger union all
    select xmin from pg_proc union all
    select xmin from pg_statistic
  ) as entries`;

const TABLES = "select quote_ident(tablename) from pg_tables where schemaname = 'public'";

/** Deleting is far quicker than truncating, but leaves dead rows that would slow later tests. */
const GROWN_TABLES = `
  select relname from pg_class
  where relnamespace = 'public'::regnamespace and pg_relation_size(oid) > 300000`;

const SET_SEQUENCES = `
  select format('select setval(%L, %s, %L)', sequencename, coalesce(last_value, 1), last_value > 0 is true)
  from pg_sequences`;

const insertRowsOf = (table: string) => `
  select format(
    'insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, %L)',
    json_agg(kept)
  ) from ${table} as kept having count(*) > 0`;

/** Gives a function that puts back the rows of this moment, or says false if it can't. */
export async function rememberRows(pglite: PGlite): Promise<() => Promise<boolean>> {
  const texts = async (...queries: string[]) =>
    (await pglite.exec(queries.join(';'))).flatMap(({rows}) => rows.flatMap(Object.values<string>));
  const [mark] = await texts(SCHEMA_MARK);
  const tables = await texts(TABLES);
  const steps = [
    // This keeps triggers from firing, such as the one that guards the ledger.
    'set local session_replication_role = replica',
    ...tables.map(table => `delete from ${table}`),
    ...(await texts(...tables.map(insertRowsOf), SET_SEQUENCES)),
  ];
  return async () => {
    await pglite.exec('reset all');
    const [markNow, ...grown] = await texts(SCHEMA_MARK, GROWN_TABLES);
    if (markNow !== mark || grown.length > 0) return false;
    await pglite.exec(steps.join(';'));
    return true;
  };
}
