import {formatMoney} from '@carpool/core';
import {Banner, Button} from '../../../components';
import {t} from '../../../i18n';
import type {Checkout} from './useCheckout';

/** Takes the place of the way forward until the rider has agreed to the new price. */
export function PriceChange({checkout}: {checkout: Checkout}) {
  const now = formatMoney(checkout.trip.priceCents);
  return (
    <>
      <Banner
        tone="warning"
        title={t('booking.checkout.priceChanged')}
        message={t('booking.checkout.priceChangedDetail', {
          was: formatMoney(checkout.fareCents),
          now,
        })}
      />
      <Button
        variant="outline"
        label={t('booking.checkout.acceptPrice', {amount: now})}
        onPress={checkout.acceptPrice}
      />
    </>
  );
}
