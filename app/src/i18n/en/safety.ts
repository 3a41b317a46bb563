export const safety = {
  block: {
    button: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "You won't find or book each other's rides, and your chats close. We won't tell them. A seat that is already booked stays booked until you cancel it.",
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  unblock: {
    button: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    message: "You'll be able to find each other's rides and chat again.",
    confirm: 'Unblock',
    done: '{{name}} is unblocked',
  },
  blocked: {
    title: 'Blocked people',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: "To stop seeing someone's rides and messages, block them from their profile.",
  },
  report: {
    title: 'Report',
    emergency: 'If anyone is in danger right now, call 911.',
    reason: 'What happened?',
    reasons: {
      unsafe_driving: 'Unsafe driving',
      harassment: 'Harassment or threats',
      no_show: "Didn't show up",
      payment: 'A problem with money',
      false_identity: 'Not who they say they are',
      other: 'Something else',
    },
    details: 'Details',
    detailsHint: "They won't be told who reported them.",
    send: 'Send report',
    sentTitle: 'Report sent',
    sentMessage: 'Thank you. It goes to the people who run Carpool, who can suspend accounts.',
  },
  delete: {
    title: 'Delete account',
    heading: "This can't be undone",
    rides: {
      title: 'Upcoming rides are cancelled',
      text: 'Your riders get full refunds. A seat you booked is refunded in full, or {{refund}}% within {{hours}} hours of departure.',
    },
    money: {
      title: 'Your earnings are paid out',
      text: 'What you are owed goes to your bank account.',
    },
    erased: {
      title: 'Your details are erased',
      text: 'Your name, e-mail, date of birth, photo and messages go for good.',
    },
    kept: {
      title: 'A few records stay',
      text: "We keep rides, payments and safety reports without your name, and a fingerprint of your address that can't be read back.",
    },
    password: 'Password',
    passwordHint: "Enter your password to confirm it's you.",
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Your profile and ratings will be gone for good.',
    confirm: 'Delete',
    openPayouts: 'Open Payouts',
    done: 'Your account was deleted',
  },
} as const;
