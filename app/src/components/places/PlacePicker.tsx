import type {Place} from '@carpool/core';
import {useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {t} from '../../i18n';
import {placeUsed, useAppDispatch} from '../../store';
import {IconButton} from '../buttons/Button';
import {EmptyState} from '../feedback/EmptyState';
import {QueryState} from '../feedback/QueryState';
import {Sheet} from '../dialogs/Sheet';
import {TextField} from '../forms/TextField';
import {FamiliarPlaces} from './FamiliarPlaces';
import {PlaceRow} from './PlaceRow';
import {usePlaceSearch} from './usePlaceSearch';

interface Props {
  title: string;
  canLocate?: boolean;
  onPick: (place: Place) => void;
  onClose: () => void;
}

const MAX_TYPED_LENGTH = 100;

/** Mount it to open it. */
export function PlacePicker({title, canLocate, onPick, onClose}: Props) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const {query, text, settled} = usePlaceSearch(typed);

  function pick(place: Place) {
    dispatch(placeUsed(place));
    onClose();
    onPick(place);
  }

  function type(next: string) {
    setSubmitted(false);
    setTyped(next);
  }

  // Return takes the best match for the whole text, which may still be on its way.
  const best = submitted && settled ? query.currentData?.[0] : undefined;
  useEffect(() => {
    if (best) pick(best);
  });

  return (
    <Sheet visible tall title={title} onClose={onClose}>
      <TextField
        autoFocus
        label={t('find.place.search')}
        placeholder={t('find.place.examples')}
        icon="magnify"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_TYPED_LENGTH}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => setSubmitted(true)}
        trailing={
          typed ? (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('find.place.clear')}
              onPress={() => type('')}
            />
          ) : undefined
        }
      />
      {typed.trim() ? (
        <QueryState query={query} skeleton={<ActivityIndicator aria-label={t('common.loading')} />}>
          {places =>
            places.length > 0 ? (
              <View>
                {places.map(place => (
                  <PlaceRow key={place.id} place={place} onPick={pick} />
                ))}
              </View>
            ) : (
              <EmptyState
                icon="map-search-outline"
                title={t('find.place.none', {text})}
                message={t('find.place.noneHelp')}
              />
            )
          }
        </QueryState>
      ) : (
        <FamiliarPlaces canLocate={canLocate} onPick={pick} />
      )}
    </Sheet>
  );
}
