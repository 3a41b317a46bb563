import type {TextStyle} from 'react-native';
import {fontStack, textSize} from './fontUnits';
import {scale} from './metrics';

export const fonts = {
  500: fontStack('PlusJakartaSans-Medium'),
  600: fontStack('PlusJakartaSans-SemiBold'),
  700: fontStack('PlusJakartaSans-Bold'),
  800: fontStack('PlusJakartaSans-ExtraBold'),
};
export type FontWeight = keyof typeof fonts;

const face = (size: number, line: number, weight: FontWeight, extra?: TextStyle): TextStyle => ({
  fontFamily: fonts[weight],
  fontSize: textSize(scale(size)),
  lineHeight: textSize(scale(line)),
  ...extra,
});

export const tabularDigits: TextStyle = {fontVariant: ['tabular-nums']};

export const type = {
  balance: face(36, 44, 800, tabularDigits),
  hero: face(26, 34, 800, {letterSpacing: -0.4}),
  amount: face(24, 30, 800, tabularDigits),
  title: face(20, 26, 800),
  heading: face(18, 24, 700),
  total: face(18, 24, 800, tabularDigits),
  price: face(16, 22, 800, tabularDigits),
  subheading: face(16, 22, 700),
  bodyLarge: face(16, 24, 500),
  name: face(15, 21, 800),
  bodyStrong: face(14, 21, 700),
  body: face(14, 21, 500),
  metaStrong: face(13, 18, 700),
  meta: face(13, 18, 500),
  caption: face(12, 16, 600),
  label: face(11, 16, 700, {textTransform: 'uppercase', letterSpacing: 0.5}),
  tab: face(11, 14, 600),
};
export type TextVariant = keyof typeof type;
