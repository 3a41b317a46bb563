import {sql, type Expression} from 'kysely';
import type {Db} from '../../../platform/db/database';

type UserId = string | Expression<string>;

/** SQL: one of the two has blocked the other. */
export const blockedBetween = (one: UserId, other: UserId) => sql<boolean>`exists (
  select from blocked_pairs pair where pair.one_id = ${one} and pair.other_id = ${other})`;

/** SQL: the person is suspended, deleted, or blocked either way. */
export const unavailableTo = (person: UserId, viewer: UserId) => sql<boolean>`(
  (select is_closed from users person where person.id = ${person})
  or ${blockedBetween(person, viewer)})`;

export async function isUnavailableTo(db: Db, personId: string, viewerId: string) {
  const query = db.selectNoFrom(unavailableTo(personId, viewerId).as('unavailable'));
  return (await query.executeTakeFirstOrThrow()).unavailable;
}
