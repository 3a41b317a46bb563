import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {View} from 'react-native';
import {Glyph} from '../../device/Glyph';
import {styleBy, tones, useTheme, type ColorName, type Tone} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

const look = styleBy((size: number, color: string) => ({
  width: size,
  height: size,
  lineHeight: size,
  fontSize: size,
  color,
}));

/** Decorative: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const {colors} = useTheme();
  return <Glyph aria-hidden name={name} style={look(size, colors[color])} />;
});

export function IconDisc({
  name,
  tone = 'brand',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const {colors} = useTheme();
  const {ink, tint} = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tint],
      }}>
      <Icon name={name} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}
