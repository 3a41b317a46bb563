import {chargeOf, formatMoney, type Booking} from '@carpool/core';
import {Card, Heading, Receipt} from '../../../components';
import {t} from '../../../i18n';
import {moneyState, type MoneyState} from '../money';

const TOTALS = {
  pending_payment: 'totalPending',
  held: 'totalHeld',
  heldForNow: 'totalHeld',
  lapsed: 'totalPending',
  renewing: 'totalPending',
  needsCard: 'totalPending',
  pending: 'totalCharging',
  declined: 'totalOwed',
  boarded: 'totalPaid',
  completed: 'totalPaid',
  cancelled_rider: 'totalLate',
  returning: 'totalPaid',
  refunded: 'totalPaid',
  no_show: 'totalPaid',
  expired: 'totalPaid',
} as const satisfies Record<MoneyState, string>;

export function BookingReceipt({booking, now}: {booking: Booking; now: Date}) {
  const state = moneyState(booking, now);
  const total = TOTALS[state];
  const isUndecided = total === 'totalHeld' || total === 'totalPending';
  const backCents = isUndecided ? 0 : booking.fareCents - chargeOf(booking);
  const back = state === 'no_show' || state === 'expired' ? 'notCharged' : 'returned';
  const rows = [
    {label: t('booking.checkout.fare'), value: formatMoney(booking.fareCents)},
    ...(backCents > 0
      ? [{label: t(`booking.detail.${back}`), value: formatMoney(-backCents)}]
      : []),
  ];
  return (
    <Card testID="receipt">
      <Heading>{t('booking.detail.receipt')}</Heading>
      <Receipt
        rows={rows}
        total={{
          label: t(`booking.detail.${total}`),
          value: formatMoney(booking.fareCents - backCents),
        }}
      />
    </Card>
  );
}
