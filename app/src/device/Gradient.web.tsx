import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from './types';

export function Gradient({colors, style, children}: GradientProps) {
  const fill = {backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`};
  return <View style={[fill as ViewStyle, style]}>{children}</View>;
}
