import {formatMoney, type Booking} from '@carpool/core';
import {Card, Receipt, Text} from '../../../components';
import {t} from '../../../i18n';

function outcomeOf({status, fareCents, refundCents, needsCardBy}: Booking) {
  if (status === 'pending_payment' || (status === 'held' && needsCardBy)) {
    return {total: 'totalPending', backCents: 0} as const;
  }
  if (status === 'held') return {total: 'totalHeld', backCents: 0} as const;
  if (status === 'no_show' || status === 'expired') {
    return {total: 'totalPaid', backCents: fareCents, back: 'notCharged'} as const;
  }
  const late = status === 'cancelled_rider' && refundCents < fareCents;
  return {total: late ? 'totalLate' : 'totalPaid', backCents: refundCents} as const;
}

export function BookingReceipt({booking}: {booking: Booking}) {
  const {total, backCents, back = 'returned'} = outcomeOf(booking);
  const rows = [
    {label: t('booking.checkout.fare'), value: formatMoney(booking.fareCents)},
    ...(backCents > 0
      ? [{label: t(`booking.detail.${back}`), value: formatMoney(-backCents)}]
      : []),
  ];
  return (
    <Card testID="receipt">
      <Text role="heading" variant="subheading">
        {t('booking.detail.receipt')}
      </Text>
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
