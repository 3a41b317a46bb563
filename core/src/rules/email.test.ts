import fc from 'fast-check';
import {expect, test} from 'vitest';
import {emailSchema} from '../api/accounts';
import {closestListings, emailKey, isAlumniAddress} from './email';

const seeded = {seed: 31};
const label = fc.stringMatching(/^[a-z][a-z0-9]{0,9}$/);
const listed = (...domains: string[]) => domains.map(emailDomain => ({emailDomain}));

test('case, outer spaces and tags never change the key', () => {
  fc.assert(
    fc.property(label, fc.array(label), label, (name, tags, school) => {
      const typed = ` ${[name, ...tags].join('+')}@${school}.edu `.toUpperCase();
      expect(emailKey(emailSchema.parse(typed))).toBe(`${name}@${school}.edu`);
    }),
    seeded,
  );
});

test('domains match on whole labels only', () => {
  fc.assert(
    fc.property(label, label, (school, extra) => {
      const schools = listed(`${school}.edu`);
      expect(closestListings(`a@${extra}.${school}.edu`, schools)).toEqual(schools);
      expect(closestListings(`a@${extra}${school}.edu`, schools)).toEqual([]);
      expect(closestListings(`a@${school}.edu.${extra}.com`, schools)).toEqual([]);
      expect(closestListings(`${school}.edu@${extra}.com`, schools)).toEqual([]);
    }),
    seeded,
  );
});

test('the most specific domain wins, with every campus that shares it', () => {
  const schools = listed('state.edu', 'med.state.edu', 'med.state.edu');
  expect(closestListings('a@x.med.state.edu', schools)).toEqual(schools.slice(1));
});

test.each([
  ['a@alum.mit.edu', true],
  ['a@mail.alumni.mit.edu', true],
  ['a@alumnus.rutgers.edu', true],
  ['a@kelloggalumni.northwestern.edu', true],
  ['a@terpalum.umd.edu', true],
  ['a@retiree.ucla.edu', true],
  ['a@emeritus.cornell.edu', true],
  ['a@post.harvard.edu', true],
  ['a@mail.aya.yale.edu', true],
  ['a@calumet.purdue.edu', false],
  ['a@post.liu.edu', false],
  ['alum.a@mit.edu', false],
  ['a@aluminum.mit.edu', false],
])('%s is an alumni address: %s', (email, expected) => {
  expect(isAlumniAddress(email)).toBe(expected);
});

test.each([
  '',
  'ann',
  'ann@cornell',
  '+x@cornell.edu',
  'a@b.com,c@mit.edu',
  'a%b.com@mit.edu',
  'a@b.com@mit.edu',
])('"%s" is not an address', typed => expect(emailSchema.safeParse(typed).success).toBe(false));
