import {formatMoney} from '@carpool/core';
import {Banner, Button} from '../../../components';
import {formatDateTime} from '../../../format/time';
import {t} from '../../../i18n';
import type {Checkout} from './useCheckout';

/** Takes the place of the way forward until the rider has agreed to a new time or a higher price. */
export function TermsChange({
  checkout: {changed, agreed, offered, pickup, accept},
}: {
  checkout: Checkout;
}) {
  const {timeZone} = pickup.place;
  const describe = ({pickupAt, fareCents}: Checkout['agreed']) =>
    changed === 'time' ? formatDateTime(pickupAt, timeZone) : formatMoney(fareCents);
  const [was, now] = [describe(agreed), describe(offered)];
  if (!changed) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={t(`booking.checkout.${changed}Changed`)}
        message={t(`booking.checkout.${changed}ChangedDetail`, {was, now})}
      />
      <Button
        variant="outline"
        label={
          changed === 'time'
            ? t('booking.checkout.acceptTime')
            : t('booking.checkout.acceptPrice', {amount: now})
        }
        onPress={accept}
      />
    </>
  );
}
