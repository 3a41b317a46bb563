import {STARS, type Average, type RatingSummary} from '@carpool/core';
import type {Db} from '../../../platform/db/database';

function averageOf(tallies: {stars: number; count: number}[]): Average {
  const ratingCount = tallies.reduce((total, {count}) => total + count, 0);
  const ratingSum = tallies.reduce((total, {stars, count}) => total + stars * count, 0);
  return {ratingAvg: ratingCount === 0 ? null : ratingSum / ratingCount, ratingCount};
}

export async function summarizeRatings(db: Db, userId: string): Promise<RatingSummary> {
  const tallies = await db
    .selectFrom('starCounts')
    .select(['role', 'stars', 'count'])
    .where('userId', '=', userId)
    .execute();
  return {
    asDriver: averageOf(tallies.filter(({role}) => role === 'driver')),
    asRider: averageOf(tallies.filter(({role}) => role === 'rider')),
    breakdown: [...STARS].reverse().map(stars => ({
      stars,
      count: averageOf(tallies.filter(tally => tally.stars === stars)).ratingCount,
    })),
  };
}
