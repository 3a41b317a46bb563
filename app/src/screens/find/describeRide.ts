import {formatPrice, placeName, type Match} from '@carpool/core';
import {distanceLeft, farEnds} from '../../components/ride/GapNotice';
import {
  formatRideTime,
  formatStopDateTime,
  formatStopTime,
  routeLabel,
  spoken,
} from '../../format/time';
import {isFar} from '../../hooks/useGaps';
import {t} from '../../i18n';
import type {Gaps} from '../../store';

const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** A narrow card never wraps between "2:35" and "PM". */
const withWholeTime = (text: string) => text.replace(/ (?=[AP]M)/, '\u00a0');

/** Why her fare is under the seat price, or else the longer route that she joins. */
function partOf({pickup, dropoff, origin, dest, priceCents, seatPriceCents, myBookingId}: Match) {
  if (priceCents < seatPriceCents && !myBookingId) {
    return t('find.card.partOfFare', {price: formatPrice(seatPriceCents)});
  }
  const partWay = pickup.place.id !== origin.id || dropoff.place.id !== dest.id;
  return partWay && t('find.card.partOf', {route: routeLabel(origin, dest)});
}

/** All that a result's card says, but for its driver. */
export function describeRide(ride: Match, gaps: Gaps) {
  const {departAt, luggage} = ride;
  const stopAt = (end: keyof Gaps) => ({
    name: placeName(ride[end].place),
    // A far one has a notice of its own.
    distance: isFar(gaps[end]) ? undefined : distanceLeft(gaps[end]),
  });
  const [pickup, dropoff] = [stopAt('pickup'), stopAt('dropoff')];
  const when = formatStopDateTime(ride.pickup, departAt);
  const arrival = formatStopTime(ride.dropoff, departAt, ride.pickup);
  const seatsLeft = t('find.card.seatsLeft', {count: ride.seatsFree});
  const facts = joined(
    formatRideTime(ride.pickup, ride.dropoff, departAt),
    luggage && t(`find.luggage.${luggage}`),
    partOf(ride),
  );
  const sentence = joined(
    when,
    `${joined(pickup.name, pickup.distance)} → ${joined(dropoff.name, dropoff.distance)}`,
    ...farEnds(gaps).map(far => far.sentence),
    ride.myBookingId
      ? t('find.card.yours')
      : joined(formatPrice(ride.priceCents), ride.goodPrice && t('find.goodPrice')),
    t('find.card.arrives', {time: arrival}),
    facts,
    seatsLeft,
  );
  return {
    when: withWholeTime(when),
    arrival: withWholeTime(arrival),
    pickup,
    dropoff,
    seatsLeft,
    facts,
    spoken: spoken(sentence),
  };
}
