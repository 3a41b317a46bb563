export const mail = {
  title: 'E-mail settings',
  sentTo: 'Sent to {{email}}',
  kinds: {
    alerts: {
      label: 'Rides you want',
      detail: 'At once, then at most hourly',
      question: 'Stop e-mails about rides you want?',
    },
    messages: {
      label: 'Unread messages',
      detail: 'When a message waits for 10 minutes',
      question: 'Stop e-mails about unread messages?',
    },
    reminders: {
      label: 'Ride reminders',
      detail: 'The day before you ride or drive',
      question: 'Stop e-mails that remind you of a ride?',
    },
  },
  always: 'We always e-mail you about your bookings, money and account.',
  unsubscribe: {
    action: 'Unsubscribe',
    done: "You're unsubscribed",
    undo: 'You can turn these e-mails back on in Profile, under E-mail settings.',
    home: 'Open Carpool',
    brokenTitle: "This link doesn't work",
    brokenMessage: 'Use the whole link from the e-mail, or open E-mail settings in Profile.',
  },
} as const;
