import {fareFor, isGoodFare, milesBetween, type Stop, type Trip} from '@carpool/core';
import {formatMiles, wholeMiles} from '../../format/places';
import {t} from '../../i18n';

/** What a seat costs between two stops of a trip. */
export function legFare(trip: Trip, {pickup, dropoff}: {pickup: Stop; dropoff: Stop}) {
  const miles = milesBetween(trip.stops, pickup, dropoff);
  const cents = fareFor(trip, miles);
  return {
    cents,
    isGood: isGoodFare(cents, trip.usualPriceCents, miles),
    /** "49 of 225 mi" */
    share: t('trip.fare.share', {
      leg: wholeMiles(Math.max(1, miles.legMiles)),
      whole: formatMiles(miles.tripMiles),
    }),
  };
}
