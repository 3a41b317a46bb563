import {formatPrice, type Trip} from '@carpool/core';
import {GoodPriceTag, Icon, Row, Stack, Tag, Text} from '../../components';
import {legFare} from '../../components/ride/fare';
import {luggageLabel} from '../../format/luggage';
import {formatStopDateTime, routeLabel, spoken} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {makeStyles, space, useLargeText} from '../../theme';
import type {Leg} from './leg';
import {PartWayNote} from './PartWayNote';
import {SeatsLeftTag} from './SeatsLeftTag';

interface Props {
  trip: Trip;
  leg: Leg;
  open: boolean;
  /** What the viewer booked at, which a later price doesn't change. */
  fareCents?: number;
}

export function Summary({trip, leg, open, fareCents}: Props) {
  useRedrawAtMidnight();
  const styles = useStyles();
  const stacked = useLargeText();
  const Pair = stacked ? Stack : Row;
  const {pickup, dropoff} = leg;
  const fare = legFare(trip, leg);
  const route = routeLabel(pickup.place, dropoff.place);
  return (
    <Stack>
      <Row style={styles.band}>
        <Icon name="calendar-blank-outline" color="link" />
        <Text grow variant="name" color="link">
          {formatStopDateTime(pickup, trip.departAt)}
        </Text>
      </Row>
      <Pair gap="md" align="flex-start">
        <Stack grow={!stacked} gap="sm">
          {/* In two parts, so that the line breaks at the arrow and not inside a name. */}
          <Row
            wrap
            accessible
            role="heading"
            aria-level={2}
            aria-label={spoken(route)}
            gap="none"
            style={{columnGap: space.xs}}>
            {route
              .replace('→ ', '→\n')
              .split('\n')
              .map(part => (
                <Text key={part} variant="title">
                  {part}
                </Text>
              ))}
          </Row>
          <Row wrap gap="xs">
            {open && <SeatsLeftTag count={trip.seatsFree} />}
            {open && fare.isGood && <GoodPriceTag />}
            {trip.luggage && <Tag icon="bag-suitcase-outline" label={luggageLabel(trip.luggage)} />}
          </Row>
        </Stack>
        <Stack gap="none" align={stacked ? 'flex-start' : 'flex-end'}>
          <Text testID="fare" aria-live="polite" variant="amount" color="money">
            {formatPrice(fareCents ?? fare.cents)}
          </Text>
          <Text variant="caption">
            {t(fareCents || fare.cents < trip.priceCents ? 'trip.yourFare' : 'trip.perSeat')}
          </Text>
        </Stack>
      </Pair>
      {(fareCents ?? fare.cents) === fare.cents && <PartWayNote trip={trip} leg={leg} />}
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  band: {padding: space.md, borderRadius: radius.control, backgroundColor: colors.linkTint},
}));
