import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from '../../device/reducedMotion';
import {MIN_TARGET} from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({label, role = 'button', style, ...rest}: TouchableProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...rest}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET, minHeight: MIN_TARGET, justifyContent: 'center'},
  dimmed: {opacity: 0.8},
  shrunk: {transform: [{scale: 0.97}]},
  disabled: {opacity: 0.45},
});
