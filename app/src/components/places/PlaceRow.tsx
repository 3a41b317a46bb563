import type {Place} from '@carpool/core';
import {placeLabel} from '../../format/places';
import {t} from '../../i18n';
import {DiscRow} from '../lists/DiscRow';

export const PLACE_ICONS = {
  town: 'city-variant-outline',
  campus: 'school-outline',
  airport: 'airplane',
} as const;

interface Props {
  place: Place;
  detail?: string;
  onPick: (place: Place) => void;
}

export function PlaceRow({place, detail, onPick}: Props) {
  return (
    <DiscRow
      icon={PLACE_ICONS[place.kind]}
      tone={place.kind === 'campus' ? 'brand' : 'neutral'}
      title={placeLabel(place)}
      detail={detail ?? t(`find.place.kinds.${place.kind}`, {state: place.state})}
      onPress={() => onPick(place)}
    />
  );
}
