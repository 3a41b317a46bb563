import codes from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {StyleSheet, Text, type TextProps} from 'react-native';

// The library's own component would bring all of react-native-web, and throws as it loads.
export function Glyph({name, style, ...rest}: TextProps & {name: keyof typeof codes}) {
  return (
    <Text {...rest} style={[styles.glyph, style]}>
      {String.fromCodePoint(codes[name])}
    </Text>
  );
}

const styles = StyleSheet.create({glyph: {fontFamily: 'MaterialDesignIcons', userSelect: 'none'}});
