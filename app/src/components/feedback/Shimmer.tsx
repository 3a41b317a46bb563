import {useEffect} from 'react';
import {Animated} from 'react-native';
import {nativeDriver, useAnimatedNumber} from '../basics/motion';
import type {ShimmerProps} from './shimmerProps';

export function Shimmer({from, to, duration, style}: ShimmerProps) {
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
