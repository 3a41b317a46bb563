import {CompiledQuery} from 'kysely';
import {createDatabase, type Database} from './database';
import {poolOfOne} from './pool-of-one';

const AS_SAVEPOINTS: Record<string, string> = {
  begin: 'savepoint nested',
  commit: 'release nested',
  rollback: 'rollback to nested; release nested',
};

/** Runs code that has transactions of its own inside one, so that all of it is stored or none. */
export const atomically = (db: Database, work: (db: Database) => Promise<void>): Promise<void> =>
  db.transaction().execute(trx => {
    const connection = trx.withoutPlugins();
    async function query<Row>(text: string, values: unknown[]) {
      const statement = CompiledQuery.raw(AS_SAVEPOINTS[text] ?? text, values);
      const {rows, numAffectedRows = 0n} = await connection.executeQuery<Row>(statement);
      // Kysely reads the count only of commands that write.
      return {rows, command: 'UPDATE', rowCount: Number(numAffectedRows)};
    }
    return work(
      createDatabase(poolOfOne(query), {
        prepared: async <Row>({text}: {text: string}, values: unknown[]) =>
          (await query<Row>(text, values)).rows,
        queued: (_key, queued) => queued(),
        listen: db.listen,
        close: db.close,
      }),
    );
  });
