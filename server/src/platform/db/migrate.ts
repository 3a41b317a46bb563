import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './database';
import {migrations} from './migrations';

/** Safe from several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrate(db: Db): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {up: async trx => void (await sql.raw(statements).execute(trx))},
  ]);
  const provider = {getMigrations: async () => Object.fromEntries(steps)};
  const {error} = await new Migrator({db: db.withoutPlugins(), provider}).migrateToLatest();
  if (error) throw error;
}
