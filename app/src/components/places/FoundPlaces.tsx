import type {FoundPlace, Places} from '@carpool/core';
import {View} from 'react-native';
import {t} from '../../i18n';
import {Heading} from '../basics/Text';
import {EmptyState} from '../feedback/EmptyState';
import {PlaceRow} from './PlaceRow';

interface Props extends Places {
  /** What was typed. */
  text: string;
  onPick: (place: FoundPlace) => void;
}

/** The places that typed text names, then the guesses under their own heading. */
export function FoundPlaces({places, abroad, text, onPick}: Props) {
  if (abroad || places.length === 0) {
    const why = abroad ? 'abroad' : 'none';
    return (
      <EmptyState
        icon="map-search-outline"
        title={t(`find.place.${why}`, {text})}
        message={t(`find.place.${why}Help`)}
      />
    );
  }
  const toRow = (place: FoundPlace) => <PlaceRow key={place.id} place={place} onPick={onPick} />;
  const matches = places.filter(({guess}) => !guess);
  const guesses = places.filter(({guess}) => guess);
  return (
    <>
      {matches.length > 0 && <View>{matches.map(toRow)}</View>}
      {guesses.length > 0 && (
        <View>
          <Heading aria-live="polite" variant="label">
            {t('find.place.guesses')}
          </Heading>
          {guesses.map(toRow)}
        </View>
      )}
    </>
  );
}
