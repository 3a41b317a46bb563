/** Each step, with the fields of a new trip whose problems it shows, from the top down. */
export const STEPS = [
  {name: 'route', fields: ['originId', 'destId', 'departAt', 'viaIds']},
  {name: 'seats', fields: ['carId', 'blockedSeats']},
  {name: 'price', fields: ['priceCents']},
  {name: 'review', fields: ['pickupNote']},
] as const;

export const LAST_STEP = STEPS.length - 1;

export type TripField = (typeof STEPS)[number]['fields'][number];
export type Problems = Partial<Record<TripField, string>>;

export function firstProblem(problems: Problems) {
  return STEPS.flatMap(({fields}, step) => fields.map(field => ({step, field}))).find(
    ({field}) => problems[field],
  );
}
