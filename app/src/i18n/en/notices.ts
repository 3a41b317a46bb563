export const notices = {
  title: 'Notices',
  bellUnread_one: 'Notices, {{count}} unread',
  bellUnread_other: 'Notices, {{count}} unread',
  new: 'New',
  emptyTitle: 'No notices yet',
  emptyMessage: 'News of your bookings, messages and payouts will show here.',
  reminder: {
    rideTitle: 'Pickup at {{time}}, {{day}}',
    rideBody:
      '{{driver}} picks you up in {{from}} for your ride to {{to}}. Tap for your pickup code.',
    driveTitle: 'You leave at {{time}}, {{day}}',
    driveBody: '{{route}}. Tap to see who is riding.',
  },
} as const;
