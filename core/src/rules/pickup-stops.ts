/** Codes can be entered until 12 hours after departure, and this leaves two for delays. */
export const MAX_PICKUP_MINUTES = 10 * 60;

/** The stops where a rider can join: those reached within 10 hours, except the destination. */
export const pickupStops = <Stop extends {minutes: number}>(stops: readonly Stop[]): Stop[] =>
  stops.slice(0, -1).filter(({minutes}) => minutes <= MAX_PICKUP_MINUTES);
