import {distance} from 'fastest-levenshtein';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {NameIndex, packNames} from './name-index';

const word = fc.stringMatching(/^[bcd]{1,6}$/);
const swapsOf = text =>
  [...text.slice(1)].map((next, at) => text.slice(0, at) + next + text[at] + text.slice(at + 2));

it('finds the names that a plain scan finds: begun, whole, and one typo away', () => {
  fc.assert(
    fc.property(fc.array(word, {maxLength: 40}), word, (names, key) => {
      const index = new NameIndex(packNames(names.map(name => ({place: {name, kind: 'town'}}))));
      const found = lookup => {
        const places = new Set();
        index.eachMatch({key, ...lookup}, at => places.add(names[at]));
        return places;
      };
      const scan = test => new Set(names.filter(test));
      expect(found({typos: 0, wholeOnly: false})).toEqual(scan(name => name.startsWith(key)));
      expect(found({typos: 0, wholeOnly: true})).toEqual(scan(name => name === key));
      expect(found({typos: 1, wholeOnly: true})).toEqual(
        scan(name => distance(name, key) <= 1 || swapsOf(key).includes(name)),
      );
    }),
    {seed: 3, numRuns: 300},
  );
});
