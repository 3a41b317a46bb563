import {formatMoney} from '@carpool/core';
import {Card, Receipt} from '../../../components';
import {legFare} from '../../../components/ride/fare';
import {t} from '../../../i18n';
import type {Checkout} from './useCheckout';

/** The way from the seat price to what she pays. */
function fareRows({trip, pickup, dropoff, fareCents}: Checkout) {
  const {cents, share} = legFare(trip, {pickup, dropoff});
  // A new price that she hasn't accepted yet would not add up to the total.
  if (cents !== fareCents || cents === trip.priceCents) {
    return [{label: t('booking.checkout.fare'), value: formatMoney(fareCents)}];
  }
  return [
    {label: t('trip.fare.seat'), value: formatMoney(trip.priceCents)},
    {label: t('trip.fare.saving', {share}), value: formatMoney(cents - trip.priceCents)},
  ];
}

export function FareReceipt({checkout}: {checkout: Checkout}) {
  return (
    <Card testID="fare-receipt">
      <Receipt
        rows={[
          ...fareRows(checkout),
          {label: t('booking.checkout.fees'), value: t('booking.checkout.noFees')},
        ]}
        total={{label: t('booking.checkout.total'), value: formatMoney(checkout.fareCents)}}
      />
    </Card>
  );
}
