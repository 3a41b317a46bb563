import {STARS, type Average, type RatingSummary} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../../platform/db/database';
import {isWithheldFrom, type Reader} from './withheld';

function averageOf(tallies: {stars: number; count: number}[]): Average {
  const ratingCount = tallies.reduce((total, {count}) => total + count, 0);
  const ratingSum = tallies.reduce((total, {stars, count}) => total + stars * count, 0);
  return {ratingAvg: ratingCount === 0 ? null : ratingSum / ratingCount, ratingCount};
}

/** The averages count every rating at once. The breakdown would give away a withheld one's stars. */
export async function summarizeRatings(
  db: Db,
  userId: string,
  reader: Reader,
): Promise<RatingSummary> {
  const withheldStars = db
    .selectFrom('ratings')
    .select('stars')
    .where('rateeId', '=', userId)
    .where('hiddenAt', 'is', null)
    .where(isWithheldFrom(reader));
  // One statement, so that a rating can't arrive between the counts and those to leave out.
  const tallies = await db
    .selectFrom('starCounts')
    .select(['role', 'stars', 'count'])
    .select(sql<number[]>`array${withheldStars}`.as('withheld'))
    .where('userId', '=', userId)
    .execute();
  const withheld = tallies[0]?.withheld ?? [];
  return {
    asDriver: averageOf(tallies.filter(({role}) => role === 'driver')),
    asRider: averageOf(tallies.filter(({role}) => role === 'rider')),
    breakdown: [...STARS].reverse().map(stars => ({
      stars,
      count:
        averageOf(tallies.filter(tally => tally.stars === stars)).ratingCount -
        withheld.filter(given => given === stars).length,
    })),
    withheldReviews: withheld.length,
  };
}
