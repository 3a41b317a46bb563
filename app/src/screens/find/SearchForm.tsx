import {MAX_PASSENGERS} from '@carpool/core';
import {useState} from 'react';
import {View} from 'react-native';
import {
  Button,
  Card,
  Divider,
  FieldError,
  IconButton,
  Row,
  Sheet,
  Stack,
  Stepper,
  Text,
} from '../../components';
import {PlacePicker} from '../../components/places/PlacePicker';
import {formatDay, placeLabel} from '../../format/time';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {MonthSheet} from './MonthSheet';
import type {Draft, Filters} from './search';
import {Slot} from './Slot';

export interface SearchFormProps {
  draft: Draft;
  /** The month counts only the rides that pass them. */
  filters?: Filters;
  onChange: (changes: Partial<Draft>) => void;
  /** Told of a change that she is likely to make next. */
  onLikely?: (changes: Partial<Draft>) => void;
}

export function SearchForm({draft, filters, onChange, onLikely}: SearchFormProps) {
  const styles = useStyles();
  const stacked = useLargeText();
  const [editing, setEditing] = useState<keyof Draft>();
  const [samePlace, setSamePlace] = useState(false);
  const {origin, dest, date, seats} = draft;
  const close = () => setEditing(undefined);
  const slot = (field: keyof Draft) => ({
    label: t(`find.form.${field}`),
    onPress: () => setEditing(field),
  });

  function changePlaces(places: Pick<Draft, 'origin' | 'dest'>) {
    const next = {origin, dest, ...places};
    const same = next.origin?.id === next.dest?.id;
    setSamePlace(same);
    if (!same) onChange(next);
  }

  return (
    <Stack gap="sm">
      <Card padded={false} style={styles.card}>
        <Row gap="none" style={styles.places}>
          <Stack grow gap="none">
            <Slot
              {...slot('origin')}
              icon="record-circle-outline"
              color="money"
              value={origin && placeLabel(origin)}
              placeholder={t('find.place.choose')}
            />
            <View style={!stacked && styles.between}>
              <Divider />
            </View>
            <Slot
              {...slot('dest')}
              icon="map-marker"
              color="danger"
              value={dest && placeLabel(dest)}
              placeholder={t('find.form.destPlaceholder')}
            />
          </Stack>
          <IconButton
            filled
            icon="swap-vertical"
            color="brand"
            label={t('find.form.swap')}
            onPress={() => changePlaces({origin: dest, dest: origin})}
          />
        </Row>
        <Divider />
        <View style={!stacked && styles.pair}>
          <Slot
            {...slot('date')}
            icon="calendar-blank-outline"
            value={formatDay(date, origin?.timeZone)}
            style={!stacked && styles.half}
          />
          {stacked && <Divider />}
          <Slot
            {...slot('seats')}
            icon="account-outline"
            value={t('common.seats', {count: seats})}
            style={!stacked && [styles.half, styles.second]}
          />
        </View>
      </Card>
      <FieldError>{samePlace ? t('find.form.samePlace') : undefined}</FieldError>

      {(editing === 'origin' || editing === 'dest') && (
        <PlacePicker
          title={t(`find.form.${editing}`)}
          canLocate={editing === 'origin'}
          onPick={place => changePlaces({[editing]: place})}
          onBestMatch={place => onLikely?.({[editing]: place})}
          onClose={close}
        />
      )}
      {editing === 'date' && (
        <MonthSheet
          draft={draft}
          filters={filters}
          onPick={day => onChange({date: day})}
          onClose={close}
        />
      )}
      <Sheet
        visible={editing === 'seats'}
        title={t('find.form.seats')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}>
        <Stepper
          label={t('find.form.seatCount')}
          value={seats}
          min={1}
          max={MAX_PASSENGERS}
          onChange={count => onChange({seats: count})}
        />
        <Text color="muted">{t('find.form.seatsHelp')}</Text>
      </Sheet>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, shadow, space}) => ({
  card: {boxShadow: shadow},
  places: {paddingRight: space.md},
  between: {marginLeft: space.lg + 20 + space.md, marginRight: space.sm},
  pair: {flexDirection: 'row'},
  half: {flexGrow: 1, flexShrink: 1},
  second: {borderLeftWidth: 1, borderLeftColor: colors.border},
}));
