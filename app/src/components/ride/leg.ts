import type {Stop, TripSummary} from '@carpool/core';
import type {TimelineStop} from './RouteTimeline';
import {formatDate, formatStopTime, placeLabel, routeLabel} from '../../format/time';
import {t} from '../../i18n';

export interface Leg {
  trip: TripSummary;
  pickup: Stop;
  dropoff: Stop;
}

/** "Ithaca → New York City • Thu, Feb 4" */
export const describeLeg = ({pickup, dropoff}: Leg) =>
  `${routeLabel(pickup.place, dropoff.place)} • ${formatDate(pickup.at, pickup.place.timeZone)}`;

/** A rider's two stops, for a RouteTimeline. */
export const legStops = ({trip, pickup, dropoff}: Leg): TimelineStop[] => [
  {
    label: `${t('trip.stops.pickup')} • ${formatStopTime(pickup, trip.departAt)}`,
    title: placeLabel(pickup.place),
    // The driver's note describes the start of the trip and no other stop.
    detail: (pickup.place.id === trip.origin.id && trip.pickupNote) || t('trip.stops.agree'),
  },
  {
    label: `${t('trip.stops.dropoff')} • ${formatStopTime(dropoff, trip.departAt, pickup)}`,
    title: placeLabel(dropoff.place),
  },
];
