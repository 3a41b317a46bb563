import {useEffect, useState, type PropsWithChildren} from 'react';
import {Animated, Platform, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from '../../device/reducedMotion';

export const nativeDriver = {useNativeDriver: Platform.OS !== 'web'};

export const useAnimatedNumber = (initial: number) =>
  useState(() => new Animated.Value(initial))[0];

/** A value that springs to `target`, or jumps there when motion is reduced. */
export function useSpring(target: number, from = target) {
  const still = useReducedMotion();
  const value = useAnimatedNumber(still ? target : from);
  useEffect(() => {
    if (still) value.setValue(target);
    else
      Animated.spring(value, {toValue: target, speed: 18, bounciness: 5, ...nativeDriver}).start();
  }, [still, target, value]);
  return value;
}

/** Fades and slides its content in. */
export function Appear({style, children}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>) {
  const shown = useSpring(1, 0);
  const translateY = shown.interpolate({inputRange: [0, 1], outputRange: [12, 0]});
  return (
    <Animated.View style={[style, {opacity: shown, transform: [{translateY}]}]}>
      {children}
    </Animated.View>
  );
}
