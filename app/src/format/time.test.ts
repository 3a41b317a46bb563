import moment from 'moment-timezone';
import {noteServerTime} from '../api/serverClock';
import {
  formatDay,
  formatDuration,
  formatMiles,
  formatRideTime,
  formatStopTime,
  formatTime,
  spoken,
} from './time';

const EASTERN = 'America/New_York';
const at = (instant: string, timeZone = EASTERN) => ({at: instant, place: {timeZone}});

const phoneIsIn = (timeZone: string) => void moment.tz.setDefault(timeZone);

beforeEach(() => phoneIsIn(EASTERN));

test("a zone is named only when the phone's clock would differ", () => {
  expect(formatTime('2027-02-04T15:00:00Z', EASTERN)).toBe('10:00 AM');
  expect(formatTime('2027-02-04T15:00:00Z', 'America/Detroit')).toBe('10:00 AM');
  expect(formatTime('2027-02-04T15:00:00Z', 'America/Chicago')).toBe('9:00 AM CST');
});

test('times after the start are estimates, and name the day once midnight has passed', () => {
  const start = at('2027-02-05T03:00:00Z');
  expect(formatStopTime(start, '2027-02-04T22:00:00-05:00')).toBe('10:00 PM');
  expect(formatStopTime(at('2027-02-05T04:10:00Z'), start.at, start)).toBe('about 11:10 PM');
  expect(formatStopTime(at('2027-02-05T06:10:00Z'), start.at, start)).toBe('about 1:10 AM Fri');
});

test('estimates are rounded to five minutes, within their day, and the start is not', () => {
  const start = at('2027-02-05T03:02:00Z');
  const arrival = at('2027-02-05T04:08:00Z');
  expect(formatStopTime(start, start.at)).toBe('10:02 PM');
  expect(formatStopTime(arrival, start.at)).toBe('about 11:10 PM');
  expect(formatStopTime(at('2027-02-05T04:59:00Z'), start.at, start)).toBe('about 11:55 PM');
  expect(formatRideTime(start, arrival, start.at)).toBe('1 hr 10 min');
  expect(formatRideTime(arrival, at('2027-02-05T04:09:00Z'), start.at)).toBe('5 min');
});

test('"Today" and "Tomorrow" are used only while the phone and the place agree on them', () => {
  noteServerTime('2027-02-01T15:00:00Z');
  expect(formatDay('2027-02-01', EASTERN)).toBe('Today');
  expect(formatDay('2027-02-02', EASTERN)).toBe('Tomorrow');
  expect(formatDay('2027-02-03', EASTERN)).toBe('Wed, Feb 3');
  expect(formatDay('2028-01-03', EASTERN)).toBe('Mon, Jan 3, 2028');

  phoneIsIn('America/Los_Angeles');
  noteServerTime('2027-02-02T06:00:00Z');
  expect(formatDay('2027-02-02', EASTERN)).toBe('Tue, Feb 2');
  expect(formatDay('2027-02-02', 'America/Los_Angeles')).toBe('Tomorrow');
});

test('durations, distances and spoken text', () => {
  expect([45, 59.6, 245].map(formatDuration)).toEqual(['45 min', '1 hr', '4 hr 5 min']);
  expect([0, 0.2, 3299.4].map(formatMiles)).toEqual(['0 mi', '1 mi', '3,299 mi']);
  expect(spoken('Ithaca → Boston · Today • 3:00 PM')).toBe('Ithaca to Boston, Today, 3:00 PM');
});
