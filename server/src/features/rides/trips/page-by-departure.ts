import {idSchema, instantSchema, type PeriodQuery} from '@carpool/core';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';

const storedTime = z.coerce.date<string | number>().min(new Date(0)).max(new Date('9999-01-01'));
const positionSchema = z.tuple([z.union([instantSchema, z.int()]).pipe(storedTime), idSchema]);

/** A page of a query on trips or bookings: upcoming soonest first, past latest first. */
export async function pageByDeparture<
  DB,
  From extends keyof DB,
  Row extends {id: string; departAt: Date},
>(
  query: SelectQueryBuilder<DB, From, Row>,
  id: 'trips.id' | 'bookings.id',
  {when, cursor}: PeriodQuery,
) {
  const [order, beyond] = when === 'upcoming' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  if (cursor) {
    const position = sql.join(decodeCursor(cursor, positionSchema));
    query = query.where(sql`(depart_at, ${sql.ref(id)})`, beyond, sql`(${position})`);
  }
  const ordered = query.orderBy(sql`depart_at`, order).orderBy(sql.ref(id), order);
  return toPage(await ordered.limit(PAGE_SIZE + 1).execute(), row => [row.departAt, row.id]);
}
