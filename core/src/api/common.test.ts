import {expect, test} from 'vitest';
import {daySchema} from './common';

test.each(['0000-01-01', '0205-04-12', '9999-12-31'])('the year of %s is refused', day => {
  expect(daySchema.safeParse(day).error?.issues).toMatchObject([{message: 'Check the year'}]);
});
