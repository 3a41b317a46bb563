import {memo} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {
  fonts,
  styleBy,
  tabularDigits,
  type,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import {LiveText, speaksAtOnce} from './LiveText';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  tabular?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

/** Muted unless given a colour. */
const SMALL_PRINT: TextVariant[] = ['meta', 'caption', 'label'];

const look = styleBy(
  (
    variant: TextVariant,
    color: string,
    align: TextProps['align'],
    weight?: FontWeight,
    tabular?: boolean,
    grow?: boolean,
  ) => ({
    ...type[variant],
    color,
    textAlign: align,
    flexShrink: 1,
    ...(weight && {fontFamily: fonts[weight]}),
    ...(tabular && tabularDigits),
    ...(grow && {flex: 1}),
  }),
);

export const Text = memo(function Text({
  variant = 'body',
  color = SMALL_PRINT.includes(variant) ? 'muted' : 'text',
  weight,
  align,
  tabular,
  grow,
  style,
  ...rest
}: TextProps) {
  const {colors} = useTheme();
  const Base = rest['aria-live'] || speaksAtOnce(rest.role) ? LiveText : NativeText;
  return (
    <Base
      maxFontSizeMultiplier={2}
      aria-level={rest.role === 'heading' ? 2 : undefined}
      {...rest}
      style={[look(variant, colors[color], align, weight, tabular, grow), style]}
    />
  );
});

export const Heading = (props: TextProps) => (
  <Text role="heading" variant="subheading" {...props} />
);

/** Small print, centred under what it is about. */
export const Footnote = (props: TextProps) => <Text variant="meta" align="center" {...props} />;
