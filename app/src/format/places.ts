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

/** "1,204", and never "0" for a distance that there is. `toLocaleString` is slow at its first use. */
export const wholeMiles = (miles: number): string =>
  String(Math.max(Math.sign(miles), Math.round(miles))).replace(/\B(?=\d{3}$)/, ',');

/** "225 mi" */
export const formatMiles = (miles: number): string => t('find.miles', {miles: wholeMiles(miles)});
