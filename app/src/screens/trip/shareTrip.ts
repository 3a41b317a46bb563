import {chooseLeg, describeStopTime, formatPrice, type ChosenStops, type Trip} from '@carpool/core';
import {legFare} from '../../components/ride/fare';
import {routeLabel} from '../../format/places';
import {t} from '../../i18n';
import {shareAppLink} from './shareAppLink';

/** Offers the link that opens a trip on the same stops and fare, after sign-in if need be. */
export function shareTrip(trip: Trip, stops: ChosenStops = {}) {
  const leg = chooseLeg(trip.stops, stops);
  const {pickup, dropoff} = leg;
  const message = t('trip.share.message', {
    route: routeLabel(pickup.place, dropoff.place),
    // It may be read on another day and in another zone.
    when: describeStopTime(pickup.at, pickup.place.timeZone, trip.departAt),
    price: formatPrice(legFare(trip, leg).cents),
  });
  const whole = pickup === trip.stops[0] && dropoff === trip.stops.at(-1);
  const [from, to] = [pickup, dropoff].map(({place}) => encodeURIComponent(place.id));
  return shareAppLink(
    message,
    `trips/${trip.id}${whole ? '' : `?pickupId=${from}&dropoffId=${to}`}`,
  );
}
