import fc from 'fast-check';
import {expect, test} from 'vitest';
import {dayIn} from './calendar';
import {clockTimeIn, departureProblem, instantsAt} from './departure';
import {DAY, HOUR, MINUTE, shift} from './windows';

test.each([
  ['2027-03-14', '13:00', 'America/New_York', ['2027-03-14T17:00Z']],
  ['2027-03-14', '02:30', 'America/New_York', []],
  ['2027-03-14', '02:30', 'America/Phoenix', ['2027-03-14T09:30Z']],
  ['2027-11-07', '01:30', 'America/New_York', ['2027-11-07T05:30Z', '2027-11-07T06:30Z']],
  ['2027-11-07', '02:00', 'America/Chicago', ['2027-11-07T08:00Z']],
  ['2027-02-01', '23:00', 'America/Los_Angeles', ['2027-02-02T07:00Z']],
])('%s %s in %s happens at %j', (day, time, zone, instants) => {
  expect(instantsAt(day, time, zone)).toEqual(instants.map(instant => new Date(instant)));
});

test('every instant is among those that its own local time gives', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-03-14T08:00Z', '2027-11-07T08:00Z', '2028-02-29T00:00Z'),
      fc.integer({min: -1500, max: 1500}),
      fc.constantFrom('America/New_York', 'America/Denver', 'America/Phoenix', 'Pacific/Honolulu'),
      (around, minutes, zone) => {
        const instant = shift(new Date(around), minutes * MINUTE);
        const found = instantsAt(dayIn(instant, zone), clockTimeIn(instant, zone), zone);
        expect(found).toContainEqual(instant);
      },
    ),
    {seed: 314, numRuns: 400},
  );
});

test('a trip leaves from one hour to one year ahead', () => {
  const now = new Date('2027-02-01T15:00Z');
  const problemIn = (lead: number) => departureProblem(shift(now, lead), now);
  expect(problemIn(-MINUTE)).toContain('has passed');
  expect(problemIn(HOUR - 1)).toContain('1 hour');
  expect(problemIn(HOUR)).toBeUndefined();
  expect(problemIn(365 * DAY)).toBeUndefined();
  expect(problemIn(365 * DAY + 1)).toContain('year');
});
