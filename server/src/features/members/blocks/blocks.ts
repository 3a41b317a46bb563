import type {Db} from '../../../platform/db/database';
import type {Services} from '../../../platform/services';
import {defineEvent} from '../../../platform/events';
import {conflict} from '../../../platform/http/errors';
import {selectPeople} from '../profiles/person';
import {currentAccountId} from '../accounts/former-addresses';
import {findOtherUser} from '../accounts/other-user';

/** Every search reads a student's blocks, and the list comes in one page. */
const MAX_BLOCKS = 200;

export const listBlocked = (db: Db, blockerId: string) =>
  selectPeople(db)
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id')
    .execute();

export async function block(db: Db, blockerId: string, userId: string, now: Date) {
  const blockedId = await findOtherUser(db, blockerId, userId);
  const others = await db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '<>', blockedId)
    .execute();
  if (others.length >= MAX_BLOCKS) {
    throw conflict('too_many_blocks', `You can block ${MAX_BLOCKS} people. Unblock someone first.`);
  }
  await db
    .insertInto('blocks')
    .values({blockerId, blockedId, createdAt: now})
    .onConflict(existing => existing.doNothing())
    .execute();
}

export const blockLifted = defineEvent<{blockerId: string; blockedId: string}>();

export const unblock = (services: Services, blockerId: string, userId: string) =>
  services.db.transaction().execute(async trx => {
    const blockedId = await currentAccountId(trx, userId);
    const lifted = await trx
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .returning(['blockerId', 'blockedId'])
      .executeTakeFirst();
    if (lifted) await blockLifted.emit(services, trx, lifted);
  });
