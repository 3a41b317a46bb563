import {describeStopTime, formatPrice, type Trip} from '@carpool/core';
import {showToast} from '../../components';
import {legFare} from '../../components/ride/fare';
import {settings} from '../../device/settings';
import {shareLink} from '../../device/share';
import {routeLabel} from '../../format/places';
import {t} from '../../i18n';
import {chooseLeg, type ChosenStops} from './leg';

/** Offers the link that opens a trip on the same stops and fare, after sign-in if need be. */
export async function shareTrip(trip: Trip, stops: ChosenStops = {}) {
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
  const url = `${settings.webAppUrl}/trips/${trip.id}${whole ? '' : `?pickupId=${from}&dropoffId=${to}`}`;
  try {
    const result = await shareLink({message, url});
    if (result === 'copied') showToast(t('trip.share.copied'), 'success');
  } catch {
    showToast(t('trip.share.failed'), 'error');
  }
}
