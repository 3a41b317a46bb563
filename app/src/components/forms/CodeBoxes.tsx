import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../device/reducedMotion';
import {makeStyles} from '../../theme';
import {FieldError, useFieldStyles} from './Field';
import {Row, Stack} from '../basics/layout';
import {nativeDriver, useAnimatedNumber} from '../basics/motion';
import {Text} from '../basics/Text';
import {BareInput} from './TextField';

export interface CodeBoxesProps {
  label: string;
  value: string;
  /** Without this the code is only shown. */
  onChange?: (digits: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  length?: number;
  disabled?: boolean;
  autoFocus?: boolean;
}

function useShake(error: string | undefined) {
  const still = useReducedMotion();
  const offset = useAnimatedNumber(0);
  useEffect(() => {
    if (!error || still) return;
    const swings = [-8, 8, -5, 5, 0].map(toValue =>
      Animated.timing(offset, {toValue, duration: 55, ...nativeDriver}),
    );
    Animated.sequence(swings).start();
  }, [error, still, offset]);
  return offset;
}

export function CodeBoxes({
  label,
  value,
  onChange,
  onComplete,
  error,
  length = 6,
  disabled,
  autoFocus,
}: CodeBoxesProps) {
  const styles = useStyles();
  const frame = useFieldStyles();
  const translateX = useShake(error);
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, length - 1) : -1;

  function type(text: string) {
    // A pasted code may come with spaces or dashes.
    const digits = text.replace(/\D/g, '').slice(0, length);
    if (digits === value) return;
    onChange?.(digits);
    if (digits.length === length) onComplete?.(digits);
  }

  const spoken = onChange
    ? {}
    : ({accessible: true, role: 'img', 'aria-label': `${label}: ${[...value].join(' ')}`} as const);
  return (
    <Stack gap="sm">
      <Animated.View {...spoken} style={{transform: [{translateX}]}}>
        <Row aria-hidden align="stretch">
          {Array.from({length}, (_, index) => (
            <View
              key={index}
              style={[
                frame.box,
                styles.box,
                index === cursor && frame.focused,
                Boolean(error) && [frame.invalid, index === cursor && frame.invalidFocused],
                disabled && styles.disabled,
              ]}>
              <Text variant="amount" color={error ? 'dangerText' : 'text'}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        {onChange && (
          <BareInput
            aria-label={label}
            value={value}
            onChangeText={type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            readOnly={disabled}
            autoFocus={autoFocus}
            inputMode="numeric"
            autoComplete="off"
            caretHidden
            style={[StyleSheet.absoluteFill, styles.unseen]}
          />
        )}
      </Animated.View>
      <FieldError>{error}</FieldError>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0},
  disabled: {backgroundColor: colors.fill},
  // iOS sends no taps to a view that is fully transparent.
  unseen: {opacity: 0.02, color: colors.clear, fontSize: 16},
}));
