import {formatPrice, type Trip} from '@carpool/core';
import {Icon, Row, Text} from '../../components';
import {legFare} from '../../components/ride/fare';
import {t} from '../../i18n';
import type {Leg} from './leg';

/** Says why her fare is lower than the seat price, when it is. */
export function PartWayNote({trip, leg}: {trip: Trip; leg: Leg}) {
  const {cents, share} = legFare(trip, leg);
  if (cents === trip.priceCents) return null;
  return (
    <Row align="flex-start">
      <Icon name="map-marker-path" size={18} color="money" />
      <Text grow variant="meta">
        {t('trip.fare.why', {share, price: formatPrice(trip.priceCents)})}
      </Text>
    </Row>
  );
}
