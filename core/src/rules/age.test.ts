import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ageAt, ageProblem} from './age';
import {addDays, startOfDay} from './calendar';
import {shift} from './windows';

test("a student turns 18 at the first instant of their birthday in the school's zone", () => {
  const zones = fc.constantFrom('America/New_York', 'America/Los_Angeles', 'Pacific/Honolulu');
  fc.assert(
    fc.property(fc.nat(5000), zones, (days, zone) => {
      const dob = addDays('2000-01-01', days);
      const monthAndDay = dob.slice(4).replace('-02-29', '-03-01');
      const birthday = startOfDay(`${Number(dob.slice(0, 4)) + 18}${monthAndDay}`, zone);
      expect(ageProblem(dob, birthday, zone)).toBeUndefined();
      expect(ageProblem(dob, shift(birthday, -1), zone)).toContain('18 or older');
    }),
    {seed: 32},
  );
});

test('someone born on 29 February turns 18 on 1 March', () => {
  expect(ageAt('2008-02-29', new Date('2026-02-28T23:59:59Z'), 'UTC')).toBe(17);
  expect(ageAt('2008-02-29', new Date('2026-03-01T00:00:00Z'), 'UTC')).toBe(18);
});

test.each(['2050-01-01', '1005-04-12'])('%s is taken for a slip in the year', dob => {
  expect(ageProblem(dob, new Date('2027-02-01'), 'UTC')).toContain('Check the year');
});
