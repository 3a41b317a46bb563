import {LUGGAGE, type Luggage} from '@carpool/core';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {t} from '../../i18n';

interface Props {
  value: Luggage | null;
  onChange: (luggage: Luggage | null) => void;
}

export function LuggageField({value, onChange}: Props) {
  return (
    <ChoiceField
      label={t('drive.luggage.question')}
      options={LUGGAGE.map(size => ({value: size, label: t(`drive.luggage.${size}`)}))}
      value={value ?? undefined}
      onChange={size => onChange(size === value ? null : size)}
    />
  );
}
