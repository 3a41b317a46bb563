import type {ReactNode} from 'react';
import {Card, Divider, Icon, RouteTimeline, Row, Stack, Text} from '../../components';
import {formatStopDateTime} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import {makeStyles} from '../../theme';
import {legStops, type Leg} from '../../components/ride/leg';

interface Props extends Leg {
  seatNo?: number;
  /** Set opposite the seat. */
  action?: ReactNode;
}

/** When and where the rider gets in and out, and in which seat. */
export function RideCard({seatNo, action, ...leg}: Props) {
  useRedrawAtMidnight();
  const styles = useStyles();
  return (
    <Card padded={false}>
      <Row style={styles.band}>
        <Icon name="calendar-blank-outline" size={18} color="link" />
        <Text grow variant="bodyStrong" color="link">
          {formatStopDateTime(leg.pickup, leg.trip.departAt)}
        </Text>
      </Row>
      <Stack style={styles.stops}>
        <RouteTimeline stops={legStops(leg)} />
      </Stack>
      <Divider />
      <Row wrap justify="space-between" style={styles.seat}>
        <Row gap="md" style={styles.shrinks}>
          <Icon name="car-seat" color="brand" />
          <Text variant="name">
            {seatNo ? t('booking.seat', {seatNo}) : t('booking.checkout.noSeat')}
          </Text>
        </Row>
        {action}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  band: {paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.linkTint},
  stops: {padding: space.lg},
  seat: {paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs},
  shrinks: {flexShrink: 1},
}));
