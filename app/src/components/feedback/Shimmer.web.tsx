import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import type {ShimmerProps} from './shimmerProps';

// In a browser `Animated` renders at every frame, which slows whatever is being waited for.
export function Shimmer({from, to, duration, style}: ShimmerProps) {
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const loop = view.current?.animate(
      {transform: [`translateX(${from}px)`, `translateX(${to}px)`]},
      {duration, easing: 'ease-in-out', iterations: Infinity},
    );
    return () => loop?.cancel();
  }, [from, to, duration]);
  return <View ref={view} style={style} />;
}
