import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import {useTheme} from '../theme';
import type {WallClockPickerProps} from './types';
import {pickerOptions} from './wallClock';

/** iOS draws its calendar in place. Its time wheels are wider than a column, so they pop up. */
export function WallClockPicker(props: WallClockPickerProps) {
  const {dark} = useTheme();
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      display={props.mode === 'date' ? 'inline' : 'compact'}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={props.label}
      style={styles[props.mode]}
    />
  );
}

const styles = StyleSheet.create({
  date: {alignSelf: 'center'},
  // Centres the system's button on the fields beside it.
  time: {alignSelf: 'flex-start', marginVertical: 9},
});
