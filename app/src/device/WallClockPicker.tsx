import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import type {WallClockPickerProps} from './types';
import {pickerOptions} from './wallClock';

/** iOS draws its calendar and its time wheels in place. */
export function WallClockPicker(props: WallClockPickerProps) {
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={props.dark ? 'dark' : 'light'}
      accessibilityLabel={props.label}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
