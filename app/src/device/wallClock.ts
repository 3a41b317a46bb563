import moment from 'moment-timezone';
import type {WallClockPickerProps} from './types';

// The system pickers take instants and show them in the phone's zone. A date is carried at local
// noon and a time on a day when no zone changed its clocks, so that every string has an instant
// that reads back as itself.
type Mode = WallClockPickerProps['mode'];
const STEADY_DAY = '2020-01-15';

export function toPickerDate(mode: Mode, value: string): Date {
  const wallClock = mode === 'date' ? `${value} 12:00` : `${STEADY_DAY} ${value}`;
  return moment(wallClock, 'YYYY-MM-DD HH:mm', true).toDate();
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

/** The props that both platforms' pickers take. */
export function pickerOptions({mode, value, min, max, onChange}: WallClockPickerProps) {
  const chosen = toPickerDate(mode, value);
  // A form may start empty, and the system pickers crash on an invalid date.
  const unchosen = toPickerDate('date', min ?? max ?? STEADY_DAY);
  return {
    mode,
    value: Number.isNaN(chosen.getTime()) ? unchosen : chosen,
    minimumDate: min ? moment(min).startOf('day').toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(mode, date)),
  };
}
