import {idSchema} from '@carpool/core';
import {notFound} from '../../platform/http/errors';
import type {Services} from '../../platform/services';

/** Takes a rating out of averages and reviews. Its author can't give another, and repeats are harmless. */
export async function hideRating(
  {db, clock}: Pick<Services, 'db' | 'clock'>,
  ratingId: string,
): Promise<void> {
  if (!idSchema.safeParse(ratingId).success) throw notFound('rating');
  await db
    .updateTable('ratings')
    .set(({fn, val}) => ({hiddenAt: fn.coalesce('hiddenAt', val(clock.now()))}))
    .where('id', '=', ratingId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('rating'));
}
