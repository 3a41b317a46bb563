import type {FoundPlace, Place} from '@carpool/core';
import {useEffect, useEffectEvent, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {t} from '../../i18n';
import {placeUsed, useAppDispatch} from '../../store';
import {IconButton} from '../buttons/Button';
import {QueryState} from '../feedback/QueryState';
import {Sheet} from '../dialogs/Sheet';
import {TextField} from '../forms/TextField';
import {FamiliarPlaces} from './FamiliarPlaces';
import {FoundPlaces} from './FoundPlaces';
import {usePlaceSearch} from './usePlaceSearch';

interface Props {
  title: string;
  canLocate?: boolean;
  onPick: (place: Place) => void;
  /** Told of the best match for what she has typed, which is her likeliest pick. */
  onBestMatch?: (place: Place) => void;
  onClose: () => void;
}

const MAX_TYPED_LENGTH = 100;

/** Mount it to open it. */
export function PlacePicker({title, canLocate, onPick, onBestMatch, onClose}: Props) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const {query, text, settled} = usePlaceSearch(typed);

  function pick({county: _county, guess: _guess, ...place}: FoundPlace) {
    dispatch(placeUsed(place));
    onClose();
    onPick(place);
  }

  function type(next: string) {
    setSubmitted(false);
    setTyped(next);
  }

  const first = settled ? query.currentData?.places[0] : undefined;
  const best = first?.guess ? undefined : first;
  const tellBest = useEffectEvent(() => best && onBestMatch?.(best));
  useEffect(() => void tellBest(), [best?.id]);

  // Return takes the best match for the whole text, which may still be on its way. A guess needs a tap.
  useEffect(() => {
    if (submitted && best) pick(best);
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
          {found => <FoundPlaces {...found} text={text} onPick={pick} />}
        </QueryState>
      ) : (
        <FamiliarPlaces canLocate={canLocate} onPick={pick} />
      )}
    </Sheet>
  );
}
