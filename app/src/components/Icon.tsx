import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {View} from 'react-native';
import {tones, useTheme, type ColorName, type Tone} from '../theme';

export type IconName = MaterialDesignIconsIconName;

/** Decorative: whatever holds an icon carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{width: size, height: size, lineHeight: size}}
    />
  );
}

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
