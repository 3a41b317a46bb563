export const YEARS = ['freshman', 'sophomore', 'junior', 'senior', 'grad'] as const;

const AUGUST = 7;

/** Years move up over the summer, so a year confirmed before the latest 1 August is stale. */
export function shouldConfirmYear(confirmedAt: Date, now: Date): boolean {
  const startYear = now.getUTCFullYear() - (now.getUTCMonth() < AUGUST ? 1 : 0);
  return confirmedAt.getTime() < Date.UTC(startYear, AUGUST, 1);
}
