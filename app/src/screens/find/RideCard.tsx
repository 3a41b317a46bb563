import {formatPrice, MINUTE, type Match, type Place} from '@carpool/core';
import {memo} from 'react';
import {Card, Divider, GoodPriceTag, Icon, RouteTimeline, Row, Text} from '../../components';
import {describePerson, PersonCard} from '../../components/person/PersonCard';
import {
  formatDuration,
  formatMiles,
  formatStopDateTime,
  formatStopTime,
  placeLabel,
  routeLabel,
  spoken,
} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useLargeText} from '../../theme';
import {SeatsLeftTag} from '../trip/SeatsLeftTag';

interface Props {
  ride: Match;
  /** The places that were asked for. */
  origin?: Place;
  dest?: Place;
}

const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

/** A narrow card never wraps between "2:34" and "PM". */
const withWholeTime = (text: string) => text.replace(/ (?=[AP]M)/, '\u00a0');

const distanceFrom = (asked: Place | undefined, {place, milesAway}: Match['pickup']) =>
  asked &&
  asked.id !== place.id &&
  milesAway > 0 &&
  t('find.card.away', {miles: formatMiles(milesAway), place: asked.name});

export const RideCard = memo(function RideCard({ride, origin, dest}: Props) {
  useRedrawAtMidnight();
  const navigation = useAppNavigation();
  const largeText = useLargeText();
  const {pickup, dropoff, departAt} = ride;
  const when = formatStopDateTime(pickup, departAt);
  const price = formatPrice(ride.priceCents);
  const arrives = t('find.card.arrives', {time: formatStopTime(dropoff, departAt, pickup)});
  const duration = formatDuration((Date.parse(dropoff.at) - Date.parse(pickup.at)) / MINUTE);
  const start = {title: placeLabel(pickup.place), detail: joined(distanceFrom(origin, pickup))};
  const end = {
    title: placeLabel(dropoff.place),
    detail: joined(arrives, duration, distanceFrom(dest, dropoff)),
  };
  const partWay = pickup.place.id !== ride.origin.id || dropoff.place.id !== ride.dest.id;
  const wholeRoute = partWay && t('find.card.partOf', {route: routeLabel(ride.origin, ride.dest)});

  const sentence = joined(
    when,
    `${joined(start.title, start.detail)} → ${end.title}`,
    end.detail,
    wholeRoute,
    price,
    ride.goodPrice && t('find.goodPrice'),
    t('find.card.seatsLeft', {count: ride.seatsFree}),
  );

  return (
    <Card
      testID="ride-card"
      label={`${spoken(sentence)}. ${describePerson(ride.driver, 'driver')}`}
      onPress={() =>
        navigation.navigate('TripDetail', {
          tripId: ride.id,
          pickupId: pickup.place.id,
          dropoffId: dropoff.place.id,
        })
      }>
      <Row wrap={largeText} gap="md">
        <Icon name="calendar-blank-outline" color="link" />
        <Text grow variant="bodyStrong" color="link" style={largeText && {minWidth: '80%'}}>
          {withWholeTime(when)}
        </Text>
        <Text variant="total" color="money" style={{flexShrink: 0}}>
          {price}
        </Text>
      </Row>
      <RouteTimeline compact stops={[start, end]} />
      {wholeRoute && (
        <Row gap="md" align="flex-start">
          <Icon name="map-marker-path" color="muted" />
          <Text grow variant="meta" color="muted">
            {wholeRoute}
          </Text>
        </Row>
      )}
      <Row wrap gap="xs">
        <SeatsLeftTag count={ride.seatsFree} />
        {ride.goodPrice && <GoodPriceTag />}
      </Row>
      <Divider />
      <PersonCard variant="compact" role="driver" person={ride.driver} />
    </Card>
  );
});
