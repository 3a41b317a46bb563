import type * as z from 'zod';
import {invalid} from './errors';

export const PAGE_SIZE = 20;

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({cursor: 'That cursor is not from this list'});
  }
}

/** Takes up to PAGE_SIZE + 1 rows: the extra one only shows that another page exists. */
export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown) {
  const page = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {page, nextCursor: last === undefined ? null : encodeCursor(positionOf(last))};
}
