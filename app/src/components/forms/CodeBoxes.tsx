import {PICKUP_CODE_LENGTH} from '@carpool/core';
import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../device/reducedMotion';
import {makeStyles} from '../../theme';
import {FieldError, useFieldStyles} from './Field';
import {Row, Stack} from '../basics/layout';
import {nativeDriver, useAnimatedNumber} from '../basics/motion';
import {Text} from '../basics/Text';
import {BareInput} from './TextField';

interface Props {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  onComplete: (code: string) => void;
  error?: string;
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

export function CodeBoxes({label, value, onChange, onComplete, error}: Props) {
  const styles = useStyles();
  const frame = useFieldStyles();
  const translateX = useShake(error);
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, PICKUP_CODE_LENGTH - 1) : -1;

  function type(text: string) {
    // A pasted code may come with spaces or dashes.
    const digits = text.replace(/\D/g, '').slice(0, PICKUP_CODE_LENGTH);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === PICKUP_CODE_LENGTH) onComplete(digits);
  }

  return (
    <Stack gap="sm">
      <Animated.View style={{transform: [{translateX}]}}>
        <Row aria-hidden align="stretch">
          {Array.from({length: PICKUP_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                frame.box,
                styles.box,
                index === cursor && frame.focused,
                Boolean(error) && [frame.invalid, index === cursor && frame.invalidFocused],
              ]}>
              <Text variant="amount" color={error ? 'dangerText' : 'text'}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <BareInput
          aria-label={label}
          value={value}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </Animated.View>
      <FieldError>{error}</FieldError>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0},
  // iOS sends no taps to a view that is fully transparent.
  unseen: {opacity: 0.02, color: colors.clear, fontSize: 16},
}));
