import {firstName, FORMER_STUDENT, idSchema, type Review, type Reviews} from '@carpool/core';
import {sql, type Expression} from 'kysely';
import type {Db} from '../../../platform/db/database';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';
import {isWithheldFrom, type Reader} from './withheld';

/** SQL: an instant as YYYY-MM. Profiles show only months, which don't tell when someone travelled. */
export const monthOf = (instant: string, timeZone: string) =>
  sql<string>`to_char(${sql.ref(instant)} at time zone ${sql.ref(timeZone)}, 'YYYY-MM')`;

/** The ratings of one person that a reader may see, newest first. */
export const selectReviews = (db: Db, rateeId: string | Expression<string>, reader: Reader) =>
  db
    .selectFrom('ratings')
    .innerJoin('users as raters', 'raters.id', 'ratings.raterId')
    .innerJoin('schools as theirs', 'theirs.id', 'raters.schoolId')
    .select([
      'ratings.id',
      'ratings.stars',
      'ratings.comment',
      'ratings.role',
      monthOf('ratings.createdAt', 'theirs.timeZone').as('month'),
      sql<string | null>`case when raters.deleted_at is null then raters.name end`.as('name'),
      'theirs.name as school',
    ])
    .where('ratings.rateeId', '=', rateeId)
    .where('ratings.hiddenAt', 'is', null)
    .where(row => row.not(isWithheldFrom(reader)))
    .orderBy('ratings.createdAt', 'desc')
    .orderBy('ratings.serial', 'desc');

type ReviewRow = Omit<Review, 'reviewer'> & {name: string | null; school: string};

export const toReview = ({name, school, ...review}: ReviewRow): Review => ({
  ...review,
  reviewer: {firstName: firstName(name ?? FORMER_STUDENT), school},
});

/** The cursor is a rating's id: its time would tell when someone travelled. */
export async function listReviews(
  db: Db,
  rateeId: string,
  reader: Reader,
  cursor?: string,
): Promise<Reviews> {
  let query = selectReviews(db, rateeId, reader).limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(sql<boolean>`(ratings.created_at, ratings.serial) <
      (select created_at, serial from ratings where id = ${decodeCursor(cursor, idSchema)})`);
  }
  const {page, nextCursor} = toPage(await query.execute(), ({id}) => id);
  return {reviews: page.map(toReview), nextCursor};
}
