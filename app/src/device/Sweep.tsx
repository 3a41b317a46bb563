import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import type {SweepProps} from './types';

export function Sweep({from, to, duration, style}: SweepProps) {
  const [translateX] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(translateX, {toValue: to, duration, useNativeDriver: true}),
    );
    loop.start();
    return () => loop.stop();
  }, [translateX, to, duration]);
  return <Animated.View style={[style, {transform: [{translateX}]}]} />;
}
