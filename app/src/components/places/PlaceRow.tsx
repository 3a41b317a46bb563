import type {FoundPlace} from '@carpool/core';
import {placeLabel} from '../../format/places';
import {t} from '../../i18n';
import {DiscRow} from '../lists/DiscRow';

export const PLACE_ICONS = {
  town: 'city-variant-outline',
  campus: 'school-outline',
  airport: 'airplane',
} as const;

interface Props {
  place: FoundPlace;
  detail?: string;
  onPick: (place: FoundPlace) => void;
}

function describe({kind, name, state, county, shortName}: FoundPlace): string {
  // A lesser namesake has its county in its name.
  if (county && !name.includes(county)) return county;
  const what = t(`find.place.kinds.${kind}`, {state});
  return shortName ? `${shortName} · ${what}` : what;
}

export function PlaceRow({place, detail, onPick}: Props) {
  return (
    <DiscRow
      icon={PLACE_ICONS[place.kind]}
      tone={place.kind === 'campus' ? 'brand' : 'neutral'}
      title={place.kind === 'town' ? placeLabel(place) : place.name}
      detail={detail ?? describe(place)}
      onPress={() => onPick(place)}
    />
  );
}
