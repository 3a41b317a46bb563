import {useEffect} from 'react';
import {Animated} from 'react-native';
import {nativeDriver, useAnimatedNumber} from '../components/basics/motion';
import type {SweepProps} from './types';

export function Sweep({from, to, duration, style}: SweepProps) {
  const translateX = useAnimatedNumber(from);
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(translateX, {toValue: to, duration, ...nativeDriver}),
    );
    loop.start();
    return () => loop.stop();
  }, [translateX, to, duration]);
  return <Animated.View style={[style, {transform: [{translateX}]}]} />;
}
