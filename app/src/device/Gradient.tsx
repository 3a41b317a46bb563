import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './types';

export function Gradient({colors, style, children}: GradientProps) {
  return (
    <LinearGradient colors={[...colors]} start={{x: 0, y: 0}} end={{x: 1, y: 1}} style={style}>
      {children}
    </LinearGradient>
  );
}
