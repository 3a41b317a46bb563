import fc from 'fast-check';
import {expect, test} from 'vitest';
import {nameSchema} from './profile';

test.each([
  "José O'Brien-Nguyễn",
  '李明',
  'علی\u200Cرضا',
  'अनन्या',
  'X',
  '<b>hi</b>',
  "'; --",
  '=1+1',
  '𠮷'.repeat(100),
])('the name %s is kept whole', name => expect(nameSchema.parse(name)).toBe(name));

test('a pasted name loses only its stray white space', () => {
  expect(nameSchema.parse(' Ana\u00A0 María\n')).toBe('Ana María');
});

test.each(['', '   ', '\u200B', '\u3164', '\u2800 \u200E', 'a'.repeat(101), 'a\u0000', 7, null])(
  'the name %j is refused',
  name => expect(nameSchema.safeParse(name).success).toBe(false),
);

test('saving a name again never changes it', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), typed => {
      const {success, data} = nameSchema.safeParse(typed);
      fc.pre(success);
      expect(nameSchema.parse(data)).toBe(data);
    }),
    {seed: 1},
  );
});
