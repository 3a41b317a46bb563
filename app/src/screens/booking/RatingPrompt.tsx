import {firstName, isDroppedOff, type Booking} from '@carpool/core';
import {Button, Card, Icon, IconDisc, Row, Text, Titled} from '../../components';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';

type Props = {booking: Booking};

/** The first name of the other person in a booking. */
export const otherName = ({role, driver, rider}: Booking) =>
  firstName((role === 'rider' ? driver : rider).name);

/** Hidden between boarding and the drop-off time. */
export function RateButton({booking}: Props) {
  const navigation = useAppNavigation();
  const due = isDroppedOff(booking, useServerNow());
  if (!booking.canRate || (booking.status === 'boarded' && !due)) return null;
  return (
    <Button
      compact
      variant={due ? 'primary' : 'quiet'}
      icon="star-outline"
      label={t('booking.rating.action', {name: otherName(booking)})}
      onPress={() => navigation.navigate('Rate', {bookingId: booking.id})}
    />
  );
}

export function StarsGiven({booking}: Props) {
  if (booking.myStars === null) return null;
  return (
    <Row>
      <Icon name="star" color="star" size={18} />
      <Text grow>
        {t('booking.rating.given', {name: otherName(booking), count: booking.myStars})}
      </Text>
    </Row>
  );
}

export function RatingPrompt({booking, detail}: Props & {detail?: string}) {
  const due = isDroppedOff(booking, useServerNow());
  if (!booking.canRate || !due) return <RateButton booking={booking} />;
  return (
    <Card>
      <Row gap="md">
        <IconDisc name="star" tone="warning" />
        <Titled
          variant="name"
          title={t('booking.rating.ask', {name: otherName(booking)})}
          detail={detail}
        />
      </Row>
      <RateButton booking={booking} />
    </Card>
  );
}
