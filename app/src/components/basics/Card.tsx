import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, tones, useTheme, type Space, type Tone} from '../../theme';
import {Touchable} from './Touchable';

export interface CardProps {
  onPress?: () => void;
  /** What a screen reader says for a card that can be tapped. */
  label?: string;
  tone?: Tone;
  dashed?: boolean;
  padded?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  label,
  tone,
  dashed,
  padded = true,
  gap = padded ? 'md' : 'none',
  style,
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
  return onPress ? (
    <Touchable {...rest} label={label} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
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
