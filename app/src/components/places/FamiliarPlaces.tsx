import type {Place} from '@carpool/core';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {toApiError} from '../../api';
import {useLazyFindPlacesQuery} from '../../api/places';
import {currentPosition} from '../../device/location';
import {useMe} from '../../hooks/useMe';
import {t} from '../../i18n';
import {useAppSelector} from '../../store';
import {Banner} from '../feedback/Banner';
import {DiscRow} from '../lists/DiscRow';
import {Heading} from '../basics/Text';
import {PlaceRow} from './PlaceRow';

interface Props {
  onPick: (place: Place) => void;
}

/** What the picker offers before any typing. */
export function FamiliarPlaces({canLocate, onPick}: Props & {canLocate?: boolean}) {
  const {campus} = useMe();
  const recent = useAppSelector(state => state.recents.places).filter(({id}) => id !== campus.id);
  return (
    <>
      <View>
        {canLocate && <LocateRow onPick={onPick} />}
        <PlaceRow place={campus} detail={t('find.place.yourCampus')} onPick={onPick} />
      </View>
      {recent.length > 0 && (
        <View>
          <Heading variant="label">{t('find.place.recent')}</Heading>
          {recent.map(place => (
            <PlaceRow key={place.id} place={place} onPick={onPick} />
          ))}
        </View>
      )}
    </>
  );
}

function LocateRow({onPick}: Props) {
  const [findPlaces] = useLazyFindPlacesQuery();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A slow fix must not overrule a place that the student has typed or chosen meanwhile.
  const showing = useRef(false);
  useEffect(() => {
    showing.current = true;
    return () => {
      showing.current = false;
    };
  }, []);

  async function locate() {
    setProblem(undefined);
    setLocating(true);
    try {
      const position = await currentPosition();
      if (typeof position === 'string') return setProblem(t(`find.place.${position}`));
      const [nearest] = await findPlaces(position).unwrap();
      if (!nearest) setProblem(t('find.place.unavailable'));
      else if (showing.current) onPick(nearest);
    } catch (error) {
      setProblem(toApiError(error).message);
    } finally {
      setLocating(false);
    }
  }

  return (
    <>
      <DiscRow
        icon="crosshairs-gps"
        tone="info"
        title={t(locating ? 'find.place.locating' : 'find.place.locate')}
        disabled={locating}
        onPress={locate}
      />
      <Banner announced tone="warning" message={problem} />
    </>
  );
}
