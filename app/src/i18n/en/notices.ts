export const notices = {
  title: 'Notices',
  bellUnread_one: 'Notices, {{count}} unread',
  bellUnread_other: 'Notices, {{count}} unread',
  new: 'New',
  emptyTitle: 'No notices yet',
  emptyMessage: 'News of your bookings, messages and payouts will show here.',
} as const;
