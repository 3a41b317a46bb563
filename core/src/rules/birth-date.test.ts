import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {daySchema} from '../api/common';
import {parseBirthDate} from './birth-date';
import {addDays} from './calendar';

const seeded = {seed: 33, numRuns: 500};

test('every usual way of typing a date reads back as that date', () => {
  const formats = fc.constantFrom(
    ...['MM/DD/YYYY', 'M/D/YYYY', 'M-D-YYYY', ' M D YYYY ', 'MMDDYYYY'],
    ...['YYYY-MM-DD', 'YYYY/M/D', 'YYYY.MM.DD', 'YYYYMMDD'],
    ...['MMMM D, YYYY', 'MMM. Do YYYY', 'D MMM YYYY', 'Do [of] MMMM, YYYY', 'DDMMMYYYY'],
  );
  fc.assert(
    fc.property(fc.nat(25_000), formats, (days, format) => {
      const day = addDays('1950-01-01', days);
      expect(parseBirthDate(moment.utc(day).format(format))).toEqual({day});
    }),
    seeded,
  );
});

test('any text gives a real day or a reason', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.stringMatching(/^\d{1,4}[/.]\d{1,2}[/.]\d{1,4}$/)),
      typed => {
        const {day, problem} = parseBirthDate(typed);
        expect(daySchema.safeParse(day).success).toBe(problem === undefined);
      },
    ),
    seeded,
  );
});

test.each([
  ['25/12/2005', '2005-12-25'],
  ['25.12.2005', '2005-12-25'],
  ['4.4.2005', '2005-04-04'],
  ['Sept 3 2005', '2005-09-03'],
  ['０４/１２/２００５', '2005-04-12'],
])('%s is %s', (typed, day) => expect(parseBirthDate(typed)).toEqual({day}));

test.each([
  ['', 'Enter your date of birth'],
  ['4.12.2005', 'April 12 or December 4'],
  ['4/12/05', 'year in full'],
  ['April 12 05', 'year in full'],
  ['2/29/2005', "isn't on the calendar"],
  ['13/13/2005', "isn't on the calendar"],
  ['1122005', 'MM/DD/YYYY'],
  ['April 2005', 'MM/DD/YYYY'],
  ['ju 4 2005', 'MM/DD/YYYY'],
])('"%s" is refused: %s', (typed, reason) => {
  expect(parseBirthDate(typed).problem).toContain(reason);
});
