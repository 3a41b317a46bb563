import {boardingSplit, formatMoney, type Booking} from '@carpool/core';
import {Card, Divider, RouteTimeline, Row, Tag, Text} from '../../../components';
import {FactList} from '../../../components/person/FactList';
import {ridingRecord} from '../../../components/person/facts';
import {CompactPersonCard} from '../../../components/person/PersonCard';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes/params';
import {BookingChat} from '../BookingChat';
import {MissedRide} from '../MissedRide';
import {RateButton, StarsGiven} from '../RatingPrompt';
import {STATUS_LOOKS, statusName} from '../status';
import {legStops} from '../../../components/ride/leg';
import {CodeEntry} from './CodeEntry';
import {RemoveRider} from './RemoveRider';

const isUnpaid = ({chargeState}: Booking) =>
  chargeState === 'pending' || chargeState === 'declined';

function describeMoney(booking: Booking) {
  const {status, boardedAt, fareCents, driverShareCents, platformShareCents} = booking;
  if (status === 'held') {
    const share = formatMoney(boardingSplit(fareCents).driverShareCents);
    return t('booking.driver.money.held', {fare: formatMoney(fareCents), share});
  }
  if (driverShareCents === 0) return t(`booking.driver.money.${boardedAt ? 'refunded' : 'none'}`);
  const share = formatMoney(driverShareCents);
  if (isUnpaid(booking)) {
    return t(
      `booking.driver.money.${booking.chargeState === 'declined' ? 'declined' : 'pending'}`,
      {share},
    );
  }
  return status === 'cancelled_rider'
    ? t('booking.driver.money.lateFee', {share})
    : t('booking.driver.money.credited', {share, fee: formatMoney(platformShareCents)});
}

export function RiderCard({booking, now}: {booking: Booking; now: Date}) {
  const navigation = useAppNavigation();
  const {status, rider, seatNo} = booking;
  const earned = status !== 'held' && booking.driverShareCents > 0 && !isUnpaid(booking);
  const shown = statusName(booking);
  const statusLabel = t(`booking.status.${shown === 'cancelled_driver' ? 'refunded' : shown}`);
  return (
    <Card testID="rider-booking">
      <Row wrap justify="space-between">
        <Text variant="label">{t('booking.seat', {seatNo})}</Text>
        <Tag label={statusLabel} {...STATUS_LOOKS[status]} />
      </Row>
      <CompactPersonCard
        role="rider"
        person={rider}
        onPress={() => navigation.navigate('Person', {userId: rider.id})}
      />
      <FactList facts={ridingRecord(rider)} />
      {(status === 'held' || status === 'boarded') && (
        <RouteTimeline compact stops={legStops(booking)} />
      )}
      <Divider />
      <Text weight={earned ? 700 : 500} color={earned ? 'money' : 'muted'}>
        {describeMoney(booking)}
      </Text>
      {status === 'held' && <CodeEntry booking={booking} now={now} />}
      <MissedRide booking={booking} now={now} />
      <StarsGiven booking={booking} />
      <RateButton booking={booking} />
      <BookingChat booking={booking} now={now} />
      {status === 'held' && <RemoveRider booking={booking} />}
    </Card>
  );
}
