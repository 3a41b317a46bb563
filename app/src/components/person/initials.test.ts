import {initialsOf} from './initials';

test.each([
  ['Maya de la Cruz', 'MC'],
  ['  élodie ', 'É'],
  ['王小明', '王'],
  ['प्रिया शर्मा', 'प्श'],
  ['🚗 "Sam" Lee', 'SL'],
  ['🚗', ''],
])('%s has the initials %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
