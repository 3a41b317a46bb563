/** The most that each rider may bring, smallest first. */
export const LUGGAGE = ['backpack', 'carry_on', 'suitcase'] as const;
export type Luggage = (typeof LUGGAGE)[number];

/** A trip that says nothing about luggage promises room for none. */
export const hasRoomFor = (allowed: Luggage | null, wanted: Luggage): boolean =>
  allowed !== null && LUGGAGE.indexOf(allowed) >= LUGGAGE.indexOf(wanted);

/** Whether a change could catch out a booked rider: less room than promised, or a first limit. */
export const limitsLuggage = (before: Luggage | null, after: Luggage | null): boolean =>
  after !== before && !hasRoomFor(after, before ?? 'suitcase');
