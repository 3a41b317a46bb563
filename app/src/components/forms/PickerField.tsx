import {space} from '../../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface Props extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

export function PickerField({label, error, hint, value, placeholder, icon, ...press}: Props) {
  const frame = useFieldStyles();
  const shown = value || placeholder;
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        {...press}
        label={shown ? `${label}: ${shown}` : label}
        accessibilityHint={error ?? hint}
        style={[frame.box, {paddingVertical: space.sm}, Boolean(error) && frame.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <Text grow variant="bodyLarge" color={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
    </Field>
  );
}
