export const payouts = {
  title: 'Payouts',
  paid: 'Paid to your bank',
  owed: '{{amount}} more on its way',
  earned: '{{amount}} more earned, paid once each trip is complete',
  upcoming: 'Earned',
  stuck: '{{amount}} more is waiting for a working bank',
  nothingOwed: 'Nothing waiting to be paid',
  history: 'History',
  route: '{{from}} to {{to}}',
  reason: {ride: 'Ride', late_cancellation: 'Late cancellation'},
  status: {upcoming: 'After the trip', scheduled: 'Scheduled', paid: 'Paid', failed: 'Failed'},
  empty: {
    title: 'No payouts yet',
    message: "Enter a rider's pickup code and complete the trip, and your share appears here.",
  },
  testMode: 'Test mode: no real money moves.',
  bank: {
    missing: {
      title: 'No bank connected',
      detail: 'Connect one before you post a trip.',
      action: 'Connect a bank',
    },
    connected: {
      title: 'Bank connected',
      detail: 'Payouts go to {{bankName}} after each trip.',
      action: 'Change bank',
    },
    failing: {
      title: 'Your bank refused a payout',
      detail:
        '{{bankName}} sent it back. Your money is safe. Connect another bank and we send it again.',
      action: 'Change bank',
    },
  },
  settings: {
    title: 'Payout settings',
    how: 'How you get paid',
    held: "A rider's fare is held when they book.",
    code: 'Entering their pickup code earns you {{percent}}% of it.',
    sent: 'It goes to your bank when you mark the trip complete, or 12 hours after departure.',
    seePayouts: 'See your payouts',
  },
  sheet: {
    title: 'Payout account',
    intro: 'Choose where your earnings go. Riders never see this.',
    banks: 'Bank',
    connect: 'Connect bank',
    connected: 'Bank connected',
    refused: 'That bank refused your payout too. Your money is safe. Choose another.',
    btok_ok: {name: 'Test Bank', detail: 'Checking ···· 6789. Payouts arrive.'},
    btok_failing: {name: 'Closed test account', detail: 'Checking ···· 1113. Payouts fail.'},
  },
} as const;
