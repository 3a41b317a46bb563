import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {fromPickerDate, pickerOptions, toPickerDate} from './wallClock';
import {WallClockPicker} from './WallClockPicker';
import {WallClockPicker as AndroidPicker} from './WallClockPicker.android';

const common = {label: 'Departure', onChange: jest.fn()};

afterEach(() => moment.tz.setDefault());

test('dates and times read back unchanged in every zone', () => {
  const instants = fc.date({
    min: new Date('2024-01-01'),
    max: new Date('2032-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.constantFrom(...moment.tz.names()), instants, (zone, instant) => {
      moment.tz.setDefault(zone);
      const [date, time] = [
        instant.toISOString().slice(0, 10),
        instant.toISOString().slice(11, 16),
      ];
      expect(fromPickerDate('date', toPickerDate('date', date))).toBe(date);
      expect(fromPickerDate('time', toPickerDate('time', time))).toBe(time);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('02:30 can be picked on the night that the clocks skip it', () => {
  moment.tz.setDefault('America/New_York');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-14T12:00Z'));
  expect(fromPickerDate('time', toPickerDate('time', '02:30'))).toBe('02:30');
  now.mockRestore();
});

test('an empty field opens on the first allowed day, inside the limits', () => {
  const day = '2027-03-14';
  const options = pickerOptions({...common, mode: 'date', value: '', min: day, max: day});
  expect(fromPickerDate('date', options.value)).toBe(day);
  expect(Number(options.minimumDate)).toBeLessThan(Number(options.value));
  expect(Number(options.maximumDate)).toBeGreaterThan(Number(options.value));
});

test('the iOS calendar reports the day on the phone, even late at night', () => {
  render(<WallClockPicker mode="date" {...common} value="2027-03-01" />);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 14, 23, 59));
  expect(common.onChange).toHaveBeenCalledWith('2027-03-14');
});

test('the iOS time is a compact button, since the wheels would overflow their column', () => {
  render(<WallClockPicker mode="time" {...common} value="16:30" />);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.display).toBe('compact');
  fireEvent(picker, 'valueChange', {}, new Date(2020, 0, 15, 7, 5));
  expect(common.onChange).toHaveBeenCalledWith('07:05');
});

test('the Android field shows the time and opens a dialog that changes it', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(options => {
    options.onValueChange?.(
      {nativeEvent: {timestamp: 0, utcOffset: 0}},
      new Date(2020, 0, 15, 7, 5),
    );
  });
  render(<AndroidPicker {...common} mode="time" value="16:30" />);
  fireEvent.press(screen.getByText('4:30 PM'));
  expect(open).toHaveBeenCalledTimes(1);
  expect(common.onChange).toHaveBeenCalledWith('07:05');
});
