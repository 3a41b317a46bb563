import {useContext, useId, useState, type ReactNode, type Ref} from 'react';
import {type TextInput, View, type TextInputProps} from 'react-native';
import {useEchoedText} from '../../device/useEchoedText';
import {t} from '../../i18n';
import {makeStyles, useTheme} from '../../theme';
import {IconButton} from '../buttons/Button';
import {InputKind} from '../dialogs/InputKind';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon, type IconName} from '../basics/Icon';

type InputProps = TextInputProps & {ref?: Ref<TextInput>};

/** An unstyled input that lifts its sheet above the keyboard when it is in one. */
export function BareInput(props: InputProps) {
  const {colors, dark} = useTheme();
  const Input = useContext(InputKind);
  const text = useEchoedText(props);
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      {...text}
    />
  );
}

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  icon?: IconName;
  /** Hides the text, with a button to show it. */
  password?: boolean;
  /** Shows "12/500" under the field. Longer text is left for the schema to refuse, never cut. */
  counter?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  password,
  counter,
  trailing,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const frame = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      noteId={noteId}
      counter={counter ? `${[...(input.value ?? '')].length}/${counter}` : undefined}>
      <View
        style={[
          frame.box,
          focused && frame.focused,
          Boolean(error) && [frame.invalid, focused && frame.invalidFocused],
          Boolean(password || trailing) && styles.withButton,
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({colors, space, type}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
    // A line height would push the text of a one-line input off centre on iOS.
    fontFamily: type.bodyLarge.fontFamily,
    fontSize: type.bodyLarge.fontSize,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  withButton: {paddingRight: space.xs},
}));
