import {expect, it} from 'vitest';
import {replyWriter} from '../../../platform/http/json-writer';
import {Fragments} from './fragments';

it("writes the latest JSON of a number, and never another's in its place", () => {
  const fragments = new Fragments();
  const written = no => String(replyWriter.collect(() => fragments.write(no)));
  ['"Ana"', '"Bo"', '"Céline"'].forEach((json, no) => fragments.set(no, json));
  fragments.clear(1);
  // Too long for the room that there is, so all are packed afresh.
  const long = JSON.stringify('李🚗'.repeat(2000));
  fragments.set(0, long);
  expect([0, 2].map(written)).toEqual([long, '"Céline"']);
  for (const no of [1, 3]) expect(() => written(no)).toThrow('not set');
});
