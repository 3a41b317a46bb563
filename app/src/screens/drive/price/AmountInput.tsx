import {useState} from 'react';
import {View} from 'react-native';
import {BareInput, Text} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles, useFontScale} from '../../../theme';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  /** False while the text is not yet a price that can be set. */
  valid: boolean;
  error?: string;
  errorId: string;
}

/** Longer or enlarged text is set smaller, so that all of it can be seen and corrected. */
const variantFor = (room: number) => (room > 8 ? 'total' : room > 5 ? 'amount' : 'balance');

export function AmountInput({value, onChangeText, onBlur, valid, error, errorId}: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [signWidth, setSignWidth] = useState(0);
  const variant = variantFor(value.length * useFontScale());
  const color = error ? 'dangerText' : valid ? 'money' : 'text';
  return (
    <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
      {/* An unseen copy of the text puts the dollar sign just ahead of the centred input. */}
      <View aria-hidden style={styles.shadow}>
        <Text
          variant={variant}
          color={color}
          onLayout={({nativeEvent}) => setSignWidth(nativeEvent.layout.width)}
          style={[styles.sign, value.includes('$') && styles.unseen]}>
          $
        </Text>
        <Text variant={variant} numberOfLines={1} style={styles.unseen}>
          {value || ' '}
        </Text>
      </View>
      <BareInput
        aria-label={t('drive.price.label')}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[styles.input, styles[variant], styles[color], {paddingLeft: signWidth}]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space, type}) => ({
  box: {
    flex: 1,
    justifyContent: 'center',
    minWidth: 0,
    minHeight: 72,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  focused: {borderColor: colors.brand},
  invalid: {borderColor: colors.danger},
  shadow: {flexDirection: 'row', justifyContent: 'center', paddingVertical: space.sm},
  sign: {flexShrink: 0},
  unseen: {opacity: 0},
  input: {position: 'absolute', width: '100%', height: '100%', padding: 0, textAlign: 'center'},
  // A line height would push the text of a one-line input off centre on iOS.
  balance: {...type.balance, lineHeight: undefined},
  amount: {...type.amount, lineHeight: undefined},
  total: {...type.total, lineHeight: undefined},
  text: {color: colors.text},
  money: {color: colors.money},
  dangerText: {color: colors.dangerText},
}));
