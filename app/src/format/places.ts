import type {Place} from '@carpool/core';
import {t} from '../i18n';

type Named = Pick<Place, 'name' | 'state' | 'kind'>;

/** "Ithaca, NY". A campus or an airport is known by its name alone. */
export const placeLabel = ({name, state, kind}: Named): string =>
  kind === 'town' ? `${name}, ${state}` : name;

/** "Ithaca → New York City", with states only where the names alone would be the same. */
export const routeLabel = (origin: Named, dest: Named): string =>
  origin.name === dest.name
    ? `${placeLabel(origin)} → ${placeLabel(dest)}`
    : `${origin.name} → ${dest.name}`;

/** "225 mi", and never "0 mi" for a distance that there is. */
export function formatMiles(miles: number): string {
  const whole = Math.max(Math.sign(miles), Math.round(miles));
  // A first use of the locale's number format is slow, and result cards never need its comma.
  return t('find.miles', {miles: whole < 1000 ? whole : whole.toLocaleString('en-US')});
}
