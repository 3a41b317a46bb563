import type {StyleProp, ViewStyle} from 'react-native';

/** A view that slides sideways, over and over, between two offsets. */
export interface ShimmerProps {
  from: number;
  to: number;
  duration: number;
  style: StyleProp<ViewStyle>;
}
