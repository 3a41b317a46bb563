import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import {PlatformColor, Pressable, StyleSheet, Text} from 'react-native';
import {useTheme} from '../theme';
import {pickerField, pickerText} from './pickerField';
import type {WallClockPickerProps} from './types';
import {pickerOptions} from './wallClock';

/** Android picks in a dialog, so this is a field that opens one. */
export function WallClockPicker(props: WallClockPickerProps) {
  const {dark} = useTheme();
  const options = pickerOptions(props);
  const format = props.mode === 'date' ? 'ddd, MMM D, YYYY' : 'h:mm A';
  const shown = props.value ? moment(options.value).format(format) : undefined;
  return (
    <Pressable
      // Platform colours are resolved once for each view, so a change of theme needs a new one.
      key={String(dark)}
      accessibilityRole="button"
      accessibilityLabel={props.label}
      accessibilityValue={{text: shown}}
      onPress={() => DateTimePickerAndroid.open(options)}
      style={({pressed}) => [styles.field, pressed && styles.pressed]}>
      <Text style={styles.text}>{shown ?? props.label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {...pickerField, justifyContent: 'center', borderColor: PlatformColor('@color/border')},
  pressed: {opacity: 0.6},
  text: {...pickerText, color: PlatformColor('@color/text')},
});
