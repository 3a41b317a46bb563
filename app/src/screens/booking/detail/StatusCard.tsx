import {chargeOf, firstName, formatMoney, tripWindows, type Booking} from '@carpool/core';
import {Card, Heading, IconDisc, Row, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {useLargeText} from '../../../theme';
import {formatDeadline} from '../deadline';
import {moneyState} from '../money';
import {StarsGiven} from '../RatingPrompt';
import {STATUS_LOOKS, statusName} from '../status';
import {CarCheck} from './CarCheck';
import {PickupCode} from './PickupCode';

/** Where the booking and its money stand, and the code for as long as it is good. */
export function StatusCard({booking, now}: {booking: Booking; now: Date}) {
  const {status, pickupCode, trip} = booking;
  const {icon, tone} = STATUS_LOOKS[status];
  const name = firstName(booking.driver.name);
  return (
    <Card gap="lg">
      <Row gap="md">
        {!useLargeText() && <IconDisc name={icon} tone={tone} size={48} />}
        <Stack grow gap="xxs">
          <Heading aria-live="polite" variant="title">
            {t(`booking.detail.headline.${statusName(booking)}`)}
          </Heading>
          <Text aria-live="polite" color="muted">
            {t(`booking.detail.meaning.${moneyState(booking, now)}`, {
              name,
              fare: formatMoney(booking.fareCents),
              refund: formatMoney(booking.refundCents),
              paid: formatMoney(chargeOf(booking)),
              renewal: formatDeadline(tripWindows(new Date(trip.departAt)).holdRenewsAt, trip),
            })}
          </Text>
        </Stack>
      </Row>
      <StarsGiven booking={booking} />
      {status === 'held' && <CarCheck booking={booking} />}
      {pickupCode !== undefined && <PickupCode code={pickupCode} driverName={name} />}
    </Card>
  );
}
