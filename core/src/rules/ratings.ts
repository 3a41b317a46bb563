import {tripWindows} from './windows';

export const STARS = [1, 2, 3, 4, 5] as const;
export const MAX_COMMENT_LENGTH = 500;

export const isRatingOpen = (departAt: Date, now: Date): boolean =>
  now <= tripWindows(departAt).ratingClosesAt;

/** Nobody is prompted for a rating before this, though one may be given. */
export const isDroppedOff = ({dropoff}: {dropoff: {at: string}}, now: Date): boolean =>
  now >= new Date(dropoff.at);

/** One decimal, halves up. `toFixed` alone would read 4.35 as 4.3 and 4.45 as 4.5. */
export const formatRating = (average: number): string => (Math.round(average * 10) / 10).toFixed(1);
