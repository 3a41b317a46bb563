/** The statuses of a booking whose ride is still ahead or under way. */
export const UPCOMING = ['pending_payment', 'held', 'boarded'] as const;

/** Those of a booking whose rider has yet to get in. */
export const AWAITING_BOARDING = ['pending_payment', 'held'] as const;

/** The statuses of a trip that is neither completed nor cancelled. */
export const UPCOMING_TRIP = ['open', 'full', 'departed'] as const;

export const isUpcomingBooking = ({status}: {status: string}) =>
  UPCOMING.some(upcoming => upcoming === status);

export const isUpcomingTrip = ({status}: {status: string}) =>
  UPCOMING_TRIP.some(upcoming => upcoming === status);
