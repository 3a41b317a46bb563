import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, tones, useTheme, type Space, type Tone} from '../../theme';
import {Divider} from './layout';
import {Touchable} from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** What a screen reader says for a card that can be tapped. */
  label?: string;
  tone?: Tone;
  dashed?: boolean;
  /** Sets a line between each child and the next. */
  divided?: boolean;
  padded?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const withDividers = (children: ReactNode) =>
  Children.toArray(children).flatMap((child, at) =>
    at > 0 ? [<Divider key={at} />, child] : child,
  );

export function Card({
  onPress,
  label,
  tone,
  dashed,
  divided,
  padded = true,
  gap = padded ? 'md' : 'none',
  style,
  children,
  ...rest
}: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const {colors, space} = useTheme();
  const look = [
    styles.card,
    {gap: space[gap]},
    padded && styles.padded,
    tone && {backgroundColor: colors[tones[tone].tint], borderColor: colors[tones[tone].tint]},
    dashed && styles.dashed,
    style,
  ];
  const view = {...rest, style: look, children: divided ? withDividers(children) : children};
  return onPress ? <Touchable {...view} label={label} onPress={onPress} /> : <View {...view} />;
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: {padding: space.lg},
  dashed: {borderStyle: 'dashed', borderColor: colors.borderStrong},
}));
