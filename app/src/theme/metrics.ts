import {Dimensions} from 'react-native';

const DESIGN_WIDTH = 375;
const phoneWidth = Math.min(Math.max(Dimensions.get('window').width, 320), 430);

/** Grows or shrinks a size by a third as much as the phone differs from the design width. */
export const scale = (size: number) => Math.round(size * (1 + (phoneWidth / DESIGN_WIDTH - 1) / 3));

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: scale(16),
  xl: scale(24),
  xxl: scale(32),
};
export type Space = keyof typeof space;

export const radius = {tag: 8, control: 12, card: 16, pill: 20, sheet: 28, round: 999};

/** The smallest side of anything that can be tapped. It is never scaled. */
export const MIN_TARGET = 44;
