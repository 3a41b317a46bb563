import {useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {space} from '../../theme';

/** This much of the section shows its heading and the front seats. */
const ENOUGH_SHOWING = 280;

/** Follows whether the seats, which end the page, have been scrolled into view. */
export function useSeatsInView() {
  const page = useRef<ScrollView>(null);
  const height = useRef({page: 0, seats: 0});
  const [inView, setInView] = useState(false);
  const still = useReducedMotion();
  const seatsTop = () => height.current.page - space.lg - height.current.seats;

  return {
    inView,
    scrollIntoView: () => page.current?.scrollTo({y: seatsTop() - space.sm, animated: !still}),
    onLayout: ({nativeEvent}: LayoutChangeEvent) => {
      height.current.seats = nativeEvent.layout.height;
    },
    scroller: {
      ref: page,
      scrollEventThrottle: 100,
      onContentSizeChange: (_width: number, contentHeight: number) => {
        height.current.page = contentHeight;
      },
      onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
        const bottom = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height;
        setInView(bottom > seatsTop() + ENOUGH_SHOWING);
      },
    },
  };
}
