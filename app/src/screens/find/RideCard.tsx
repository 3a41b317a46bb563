import {formatPrice, type Match, type Place} from '@carpool/core';
import {memo} from 'react';
import {tripsApi} from '../../api/trips';
import {Card, Divider, Icon, Row, Stack, Tag, Text} from '../../components';
import {describePerson} from '../../components/person/PersonCard';
import {GapNotice} from '../../components/ride/GapNotice';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {rideOpened, useAppDispatch} from '../../store';
import {makeStyles, useLargeText} from '../../theme';
import {describeRide} from './describeRide';
import {DriverLine} from './DriverLine';
import {StopLine} from './StopLine';

interface Props {
  ride: Match;
  /** The places that were asked for. */
  origin: Place;
  dest?: Place;
}

const gapTo = (asked: Place, {place, milesAway}: Match['pickup']) => ({
  asked,
  stop: place,
  miles: milesAway,
});

/** Short enough that three fit on a phone, with each fact in the same spot on every card. */
export const RideCard = memo(function RideCard({ride, origin, dest}: Props) {
  useRedrawAtMidnight();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const largeText = useLargeText();
  const {id: tripId, pickup, dropoff} = ride;
  const gaps = {pickup: gapTo(origin, pickup), dropoff: dest && gapTo(dest, dropoff)};
  const words = describeRide(ride, gaps);
  const hers = Boolean(ride.myBookingId);

  function open() {
    if (!hers) dispatch(rideOpened({tripId, ...gaps}));
    const stops = {pickupId: pickup.place.id, dropoffId: dropoff.place.id};
    // The request leaves first, and travels while the screen is being built.
    dispatch(tripsApi.util.prefetch('getTrip', tripId, {force: true}));
    setTimeout(() => navigation.navigate('RideDetails', {tripId, ...stops}));
  }

  return (
    <Card
      testID="ride-card"
      padded={false}
      label={`${words.spoken}. ${describePerson(ride.driver, 'driver')}`}
      onPress={open}
      style={[styles.card, hers && styles.hers]}>
      <Stack gap="xxs">
        <Row wrap={largeText}>
          <Icon name="calendar-blank-outline" size={16} color="link" />
          <Text grow variant="metaStrong" color="link" style={largeText && styles.wholeLine}>
            {words.when}
          </Text>
          {/* She booked at her own fare, which today's price may not be. */}
          {hers ? (
            <Tag tone="success" icon="check-circle" label={t('find.card.yours')} />
          ) : (
            <Price ride={ride} />
          )}
        </Row>
        <StopLine end="pickup" {...words.pickup}>
          <Text variant="caption" color={ride.seatsFree === 1 ? 'warningText' : 'muted'}>
            {words.seatsLeft}
          </Text>
        </StopLine>
        <StopLine end="dropoff" {...words.dropoff}>
          <Text variant="caption" color="link">
            {words.arrival}
          </Text>
        </StopLine>
        <Text variant="caption" weight={500} style={!largeText && styles.facts}>
          {words.facts}
        </Text>
      </Stack>
      <GapNotice gaps={gaps} />
      <Divider />
      <DriverLine driver={ride.driver} />
    </Card>
  );
});

function Price({ride}: {ride: Match}) {
  return (
    <Row wrap gap="xs">
      {ride.goodPrice && (
        <Text variant="caption" color="money">
          {t('find.goodPrice')}
        </Text>
      )}
      <Text variant="total" color="money">
        {formatPrice(ride.priceCents)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  card: {gap: 6, paddingHorizontal: space.md, paddingVertical: space.sm},
  hers: {borderColor: colors.money},
  wholeLine: {minWidth: '80%'},
  facts: {marginLeft: 16 + space.sm},
}));
