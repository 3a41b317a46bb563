import {firstName, formatMoney, type Booking} from '@carpool/core';
import {Card, IconDisc, Row, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {useLargeText} from '../../../theme';
import {StarsGiven} from '../RatingPrompt';
import {STATUS_LOOKS} from '../status';
import {PickupCode} from './PickupCode';

function meaningOf({status, needsCardBy, refundCents, fareCents}: Booking) {
  if (status === 'held' && needsCardBy) return 'needsCard';
  if (status === 'no_show' || status === 'expired') return status;
  return status === 'cancelled_driver' || refundCents === fareCents ? 'refunded' : status;
}

/** Where the booking and its money stand, and the code for as long as it is good. */
export function StatusCard({booking}: {booking: Booking}) {
  const {status, pickupCode} = booking;
  const {icon, tone} = STATUS_LOOKS[status];
  const name = firstName(booking.driver.name);
  return (
    <Card gap="lg">
      <Row gap="md">
        {!useLargeText() && <IconDisc name={icon} tone={tone} size={48} />}
        <Stack grow gap="xxs">
          <Text role="heading" aria-live="polite" variant="title">
            {t(`booking.detail.headline.${status}`)}
          </Text>
          <Text aria-live="polite" color="muted">
            {t(`booking.detail.meaning.${meaningOf(booking)}`, {
              name,
              fare: formatMoney(booking.fareCents),
              refund: formatMoney(booking.refundCents),
              paid: formatMoney(booking.fareCents - booking.refundCents),
            })}
          </Text>
        </Stack>
      </Row>
      <StarsGiven booking={booking} />
      {pickupCode !== undefined && <PickupCode code={pickupCode} driverName={name} />}
    </Card>
  );
}
