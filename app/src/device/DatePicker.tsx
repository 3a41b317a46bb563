import type {DatePickerProps} from './types';
import {WallClockPicker} from './WallClockPicker';

export function DatePicker(props: DatePickerProps) {
  return <WallClockPicker mode="date" {...props} />;
}
