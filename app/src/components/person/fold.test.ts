import {fold} from './fold';

test.each([
  ['Kind\n\nand on time', 'Kind\n\nand on time'],
  ['a\n'.repeat(250), 'a\na\na\na\na…'],
  ['word '.repeat(100), `${'word '.repeat(43)}word…`],
  ['🚗'.repeat(500), `${'🚗'.repeat(220)}…`],
])('text %# folds to five short lines at most', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
