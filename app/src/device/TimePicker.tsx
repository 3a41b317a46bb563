import type {TimePickerProps} from './types';
import {WallClockPicker} from './WallClockPicker';

export function TimePicker(props: TimePickerProps) {
  return <WallClockPicker mode="time" {...props} />;
}
