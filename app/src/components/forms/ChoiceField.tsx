import {Chip} from '../buttons/Chip';
import {Field, type FieldProps} from './Field';
import {Row} from '../basics/layout';

interface Props<Value> extends FieldProps {
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
