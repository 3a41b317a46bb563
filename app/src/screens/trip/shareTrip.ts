import {describeInstant, formatPrice, type TripSummary} from '@carpool/core';
import {showToast} from '../../components';
import {settings} from '../../device/settings';
import {shareLink} from '../../device/share';
import {routeLabel} from '../../format/places';
import {t} from '../../i18n';

type Shared = Pick<TripSummary, 'id' | 'origin' | 'dest' | 'departAt' | 'priceCents'>;

/** Offers the link that opens a trip, after sign-in if need be. */
export async function shareTrip({id, origin, dest, departAt, priceCents}: Shared) {
  const message = t('trip.share.message', {
    route: routeLabel(origin, dest),
    // It may be read on another day and in another zone.
    when: describeInstant(departAt, origin.timeZone),
    price: formatPrice(priceCents),
  });
  try {
    const result = await shareLink({message, url: `${settings.webAppUrl}/trips/${id}`});
    if (result === 'copied') showToast(t('trip.share.copied'), 'success');
  } catch {
    showToast(t('trip.share.failed'), 'error');
  }
}
