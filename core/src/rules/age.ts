import {dayIn} from './calendar';

export const MIN_AGE = 18;
const MAX_AGE = 120;

/** Whole years in a time zone. Someone born on 29 February ages on 1 March in common years. */
export function ageAt(dob: string, now: Date, timeZone: string): number {
  const today = dayIn(now, timeZone);
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

/** Why this date of birth can't hold an account, if it can't. */
export function ageProblem(dob: string, now: Date, timeZone: string): string | undefined {
  const age = ageAt(dob, now, timeZone);
  if (age < 0) return 'That date is in the future. Check the year.';
  if (age > MAX_AGE) return 'That date is too long ago. Check the year.';
  return age < MIN_AGE ? `You must be ${MIN_AGE} or older to use Carpool` : undefined;
}
