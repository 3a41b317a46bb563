import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import type {SweepProps} from './types';

// In a browser `Animated` renders at every frame, which slows whatever is being waited for.
export function Sweep({from, to, duration, style}: SweepProps) {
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
