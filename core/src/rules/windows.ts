export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MIN_POSTING_LEAD = HOUR;
export const MAX_POSTING_LEAD = 365 * DAY;
export const PAYMENT_WINDOW = 10 * MINUTE;
export const HOLD_LIFE = 7 * DAY;
export const FREE_CANCELLATION_HOURS = 48;
export const PICKUP_CODE_LENGTH = 6;
export const MAX_WRONG_CODES = 5;
export const RATING_WINDOW = 14 * DAY;
export const CODE_ENTRY_LEAD = 2 * HOUR;
/** How long after the pickup time one side can say that the other didn't come. */
export const ABSENCE_WAIT = 30 * MINUTE;
export const DISPUTE_WINDOW = 48 * HOUR;
export const CODE_LOCK = 15 * MINUTE;
/** How long the server remembers a request that carried an Idempotency-Key. */
export const IDEMPOTENCY_KEY_LIFE = 7 * DAY;

export const shift = (instant: Date, milliseconds: number) =>
  new Date(instant.getTime() + milliseconds);

/** A trip's windows, in elapsed time so that daylight saving never moves them. */
export const tripWindows = (departAt: Date) => ({
  holdRenewsAt: shift(departAt, -72 * HOUR),
  freeCancellationEndsAt: shift(departAt, -FREE_CANCELLATION_HOURS * HOUR),
  codeOpensAt: shift(departAt, -CODE_ENTRY_LEAD),
  codeClosesAt: shift(departAt, 12 * HOUR),
  absenceClosesAt: shift(departAt, 48 * HOUR),
  chatClosesAt: shift(departAt, 7 * DAY),
  ratingClosesAt: shift(departAt, RATING_WINDOW),
});

/** When a card held now would be held again, if this hold would lapse before code entry closes. */
export function holdRenewalOf(departAt: Date, now: Date): Date | undefined {
  const {holdRenewsAt, codeClosesAt} = tripWindows(departAt);
  return shift(now, HOLD_LIFE) < codeClosesAt ? holdRenewsAt : undefined;
}

/** Exactly 48 hours before departure is already late. */
export const isFreeCancellation = (departAt: Date, now: Date) =>
  now < tripWindows(departAt).freeCancellationEndsAt;
