import type {Place} from '@carpool/core';
import {useState} from 'react';
import {placeLabel} from '../../format/places';
import {t} from '../../i18n';
import type {FieldProps} from '../forms/Field';
import {PickerField} from '../forms/PickerField';
import {PlacePicker} from './PlacePicker';
import {PLACE_ICONS} from './PlaceRow';

interface Props extends FieldProps {
  value: Place | null | undefined;
  onChange: (place: Place) => void;
  /** Offers "Use my location", which suits an origin. */
  canLocate?: boolean;
}

export function PlaceField({value, onChange, canLocate, ...field}: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={value ? PLACE_ICONS[value.kind] : 'map-marker-outline'}
        value={value ? placeLabel(value) : undefined}
        placeholder={t('find.place.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlacePicker
          title={field.label}
          canLocate={canLocate}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
