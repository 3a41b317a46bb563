import {CamelCasePlugin, type Compilable, type UnknownRow} from 'kysely';
import type {Database} from './database';

const camelCase = new CamelCasePlugin({maintainNestedObjectKeys: true});

/**
 * Runs a built query under a name, so that each connection plans it once: planning a join takes
 * longer than running it. The SQL must be the same on every call, and must list its columns,
 * since a migration that adds one would break a prepared `*`. Not for use inside a transaction.
 */
export async function runPrepared<Row>(
  db: Database,
  name: string,
  query: Compilable<Row>,
): Promise<Row[]> {
  const {sql: text, parameters, queryId} = query.compile();
  const rows = await db.prepared<UnknownRow>({name, text}, [...parameters]);
  return (await camelCase.transformResult({queryId, result: {rows}})).rows as Row[];
}
