/** The statuses of a booking whose ride is still ahead or under way. */
export const UPCOMING = ['pending_payment', 'held', 'boarded'] as const;

export const isUpcomingBooking = ({status}: {status: string}) =>
  UPCOMING.some(upcoming => upcoming === status);

export const isUpcomingTrip = ({status}: {status: string}) =>
  status !== 'completed' && status !== 'cancelled';
