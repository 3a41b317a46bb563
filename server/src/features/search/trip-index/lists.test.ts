import fc from 'fast-check';
import {expect, it} from 'vitest';
import {Lists} from './lists';

const step = fc.record({
  action: fc.constantFrom('open', 'open', 'open', 'remove', 'clear', 'arrange'),
  list: fc.oneof(fc.nat(3), fc.nat(60)),
  at: fc.nat(),
  count: fc.integer({min: 1, max: 90}),
});

it('holds what plain arrays hold, through growing, moving and packing', () => {
  fc.assert(
    fc.property(fc.array(step, {minLength: 150, maxLength: 300}), steps => {
      const [lists, arrays] = [new Lists(), Array.from({length: 61}, () => [])];
      let next = 1;
      for (const {action, list, at, count} of steps) {
        const array = arrays[list];
        const offset = at % (array.length + 1);
        if (action === 'open') {
          const values = Array.from({length: count}, () => next++);
          const start = lists.open(list, offset, count);
          lists.words.set(values, start);
          array.splice(offset, 0, ...values);
        } else if (action === 'remove') {
          lists.remove(list, offset, array.splice(offset, count).length);
        } else if (action === 'arrange') {
          lists.arrange([...arrays.keys()].reverse());
        } else {
          lists.clear(list);
          array.length = 0;
        }
      }
      const stored = arrays.map((_, list) =>
        lists.words.subarray(lists.start(list), lists.start(list) + lists.length(list)).join(),
      );
      expect(stored).toEqual(arrays.map(String));
    }),
    {seed: 8},
  );
});
