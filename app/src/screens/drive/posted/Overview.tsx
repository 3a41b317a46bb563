import {formatPrice, type Trip, type TripStatus} from '@carpool/core';
import {Card, GoodPriceTag, Icon, RouteTimeline, Row, Tag, Text} from '../../../components';
import {formatDateTime, formatStopTime, placeLabel} from '../../../format/time';
import {useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import {makeStyles, type Tone} from '../../../theme';
import {carName} from '../describe';

const STATUS_TONES: Record<TripStatus, Tone> = {
  open: 'success',
  full: 'info',
  departed: 'warning',
  completed: 'neutral',
  cancelled: 'danger',
};

export function Overview({trip}: {trip: Trip}) {
  useRedrawAtMidnight();
  const styles = useStyles();
  const {status, departAt, origin, dest, stops} = trip;
  const arrival = stops.at(-1);
  return (
    <Card>
      <Row style={styles.band}>
        <Icon name="calendar-blank-outline" size={18} color="link" />
        <Text variant="bodyStrong" color="link">
          {formatDateTime(departAt, origin.timeZone)}
        </Text>
      </Row>
      <Row wrap justify="space-between">
        <Row wrap gap="xs" style={styles.tags}>
          <Tag tone={STATUS_TONES[status]} label={t(`drive.trip.status.${status}`)} />
          {status === 'open' && <Tag label={t('drive.seats.free', {count: trip.seatsFree})} />}
          {status === 'open' && trip.goodPrice && <GoodPriceTag />}
        </Row>
        <Text variant="amount" color="money">
          {formatPrice(trip.priceCents)}
        </Text>
      </Row>
      <RouteTimeline
        compact
        stops={[
          {label: t('drive.route.from'), title: placeLabel(origin), detail: trip.pickupNote},
          {
            label: t('drive.route.to'),
            title: placeLabel(dest),
            detail:
              arrival &&
              t('drive.trip.arrives', {time: formatStopTime(arrival, departAt, stops[0])}),
          },
        ]}
      />
      <Row gap="md">
        <Icon name="car-outline" color="muted" />
        <Text color="muted">{[carName(trip.car), trip.car.plate].filter(Boolean).join(' · ')}</Text>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  band: {
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.linkTint,
  },
  tags: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
}));
