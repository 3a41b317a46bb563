import {placeName, roundMinutes, type CarDetails, type Directions, type Place} from '@carpool/core';
import {formatDuration, formatMiles} from '../../format/time';
import {t} from '../../i18n';

export const carName = ({color, model}: CarDetails) => t('drive.car.name', {color, model});

/** "223 mi · 3 hr 50 min · via I-81" */
export const routeFacts = ({miles, minutes, via}: Pick<Directions, 'miles' | 'minutes' | 'via'>) =>
  [
    formatMiles(miles),
    formatDuration(roundMinutes(minutes)),
    via && t('drive.route.via', {road: via}),
  ]
    .filter(Boolean)
    .join(' · ');

const NAMED_STOPS = 4;

export function stopNames(stops: {place: Place}[]) {
  const names = stops
    .slice(0, NAMED_STOPS)
    .map(({place}) => placeName(place))
    .join(' · ');
  const more = stops.length - NAMED_STOPS;
  return more > 0 ? t('drive.route.andMore', {names, more}) : names;
}
