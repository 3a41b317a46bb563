import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './types';

/** The library paints only inside its own padding, so it lies behind the padded view. */
export function Gradient({colors, style, children}: GradientProps) {
  return (
    <View style={[style, styles.clipped]}>
      <LinearGradient
        colors={[...colors]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({clipped: {overflow: 'hidden'}});
