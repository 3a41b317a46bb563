import {expect, test} from 'vitest';
import {daySchema, typedParagraphs} from './common';

test.each(['0000-01-01', '0205-04-12', '9999-12-31'])('the year of %s is refused', day => {
  expect(daySchema.safeParse(day).error?.issues).toMatchObject([{message: 'Check the year'}]);
});

test.each([
  [`Kind${'\n'.repeat(300)}and on time`, 'Kind\n\nand on time'],
  ['a\r\n \r\n\u200B\u2028\u2800\n\tb', 'a\n\n\tb'],
  ['a\r\nb\n\nc 👩‍👩‍👧', 'a\nb\n\nc 👩‍👩‍👧'],
  ['\n'.repeat(600), ''],
])('blank lines collapse in %j', (typed, kept) => {
  expect(typedParagraphs(500).parse(typed)).toBe(kept);
});
