import {useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {space} from '../../theme';

/** Once this much of the section shows, the footer would cover its front seats. */
const ENOUGH_SHOWING = 180;

/** Follows whether the seats, which end the page, have been scrolled into view. */
export function useSeatsInView() {
  const page = useRef<ScrollView>(null);
  const sizes = useRef({content: 0, seats: 0, window: 0, scrolled: 0});
  const [inView, setInView] = useState(false);
  const seatsTop = () => sizes.current.content - space.lg - sizes.current.seats;

  function measured(change: Partial<typeof sizes.current>) {
    const {seats, window, scrolled} = Object.assign(sizes.current, change);
    setInView(seats > 0 && scrolled + window > seatsTop() + ENOUGH_SHOWING);
  }

  return {
    inView,
    // A jump, since a tap on a page that is still gliding is lost, or lands on another seat.
    scrollIntoView: () => page.current?.scrollTo({y: seatsTop() - space.sm, animated: false}),
    onLayout: ({nativeEvent}: LayoutChangeEvent) => measured({seats: nativeEvent.layout.height}),
    scroller: {
      ref: page,
      scrollEventThrottle: 16,
      onLayout: ({nativeEvent}: LayoutChangeEvent) => measured({window: nativeEvent.layout.height}),
      onContentSizeChange: (_width: number, content: number) => measured({content}),
      onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) =>
        measured({scrolled: nativeEvent.contentOffset.y}),
    },
  };
}
