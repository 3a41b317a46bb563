import fc from 'fast-check';
import {expect, it} from 'vitest';
import {MAX_REPLY_BYTES, replyWriter, toFragment} from './json-writer';

const join = (pieces, isAhead) =>
  replyWriter.collect(() => {
    for (const piece of pieces) {
      if (typeof piece === 'number') replyWriter.wholeNumber(piece);
      else if (isAhead) replyWriter.put(toFragment(piece));
      else replyWriter.text(piece);
    }
  });

it('writes what joining the text would, in any script, and leaves earlier replies alone', () => {
  const pieces = fc.array(fc.oneof(fc.string({unit: 'binary'}), fc.nat(1100), fc.nat()));
  fc.assert(
    fc.property(fc.array(pieces), fc.boolean(), (replies, isAhead) => {
      const written = replies.map(each => join(each, isAhead));
      expect(written.map(String)).toEqual(replies.map(each => each.join('')));
    }),
    {seed: 18},
  );
});

it.each([true, false])(
  'refuses a reply that is too long, and writes the next one whole',
  isAhead => {
    expect(() => join(['x'.repeat(MAX_REPLY_BYTES + 1)], isAhead)).toThrow(RangeError);
    expect(String(join(['[', 0, ',', 10, ']'], isAhead))).toBe('[0,10]');
  },
);
