import {formatRating} from './ratings';

const ASSUMED_STARS = 4;
const ASSUMED_RATINGS = 3;

/**
 * What "Top rated" sorts by. Everyone starts with three imagined 4-star ratings, so one 5-star ride
 * doesn't outrank forty at 4.9. Drivers with no ratings come last.
 */
export const topRatedScore = (ratingAvg: number | null, ratingCount: number): number =>
  ratingAvg === null
    ? 0
    : (ratingAvg * ratingCount + ASSUMED_STARS * ASSUMED_RATINGS) / (ratingCount + ASSUMED_RATINGS);

/** What the rating filter compares, so that "4.5 and up" never hides a card that reads 4.5. */
export const shownRating = (ratingAvg: number | null): number =>
  Number(formatRating(ratingAvg ?? 0));
