export const trips = {
  title: 'Trips',
  kind: {bookings: 'Bookings', posted: 'Posted trips'},
  when: {upcoming: 'Upcoming', past: 'Past'},
  status: {
    full: 'Full',
    departed: 'Departed',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  riders_one: '{{count}} rider',
  riders_other: '{{count}} riders',
  noRiders: 'No riders',
  needsCard: 'Needs another card',
  cost: {
    none: 'No charge',
    fee: '{{amount}} fee',
    pending: '{{amount}} pending',
    declined: '{{amount}} unpaid',
  },
  empty: {
    checking: 'If it went through, it shows here as soon as we can reach Carpool.',
    bookings: {
      upcoming: 'Nothing booked yet',
      checking: 'Checking your booking',
      past: 'No past rides',
      message: 'Seats you book show here, with their pickup codes.',
      action: 'Find a ride',
    },
    posted: {
      upcoming: 'No trips posted',
      checking: 'Checking your trip',
      past: 'No past trips',
      message: 'Driving somewhere? Post your empty seats and share the cost.',
      action: 'Post a trip',
    },
  },
} as const;
