import {placeName, type Place} from '@carpool/core';
import {t} from '../i18n';

type Named = Pick<Place, 'name' | 'state' | 'kind' | 'shortName' | 'hasNamesake'>;

/** "Ithaca, NY". A campus or an airport has its state only where it could be mistaken. */
export const placeLabel = (place: Named): string =>
  place.kind === 'town' ? `${place.name}, ${place.state}` : placeName(place);

/** "Ithaca → Portland, ME", with a state only where the name alone could mislead. */
export const routeLabel = (origin: Named, dest: Named): string =>
  (origin.name === dest.name ? [origin, dest].map(placeLabel) : [origin, dest].map(placeName)).join(
    ' → ',
  );

/** "225 mi", and never "0 mi" for a distance that there is. */
export function formatMiles(miles: number): string {
  const whole = Math.max(Math.sign(miles), Math.round(miles));
  // A first use of the locale's number format is slow, and result cards never need its comma.
  return t('find.miles', {miles: whole < 1000 ? whole : whole.toLocaleString('en-US')});
}
