import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {appFolder, read} from './tools.mjs';

/** Code that works in a browser, so that its tests pass, and fails on a phone. */
const BROWSER_HABITS = [
  [/<Modal\b/, "a Modal hides Android's keyboard from sheets: use Sheet or Overlay"],
  [/^[^/\n]*\brole="slider"/m, 'VoiceOver can adjust only accessibilityRole="adjustable"'],
  [
    /<(?!(Text|Heading|Footnote)\b)[A-Z][\w.]*\s[^<>]*aria-live/,
    'VoiceOver ignores aria-live on a view: put it on a Text, or call useAnnouncement',
  ],
  [
    /react-native-linear-gradient[\s\S]+<\/LinearGradient>/,
    'LinearGradient leaves its padding unpainted: put the children in Gradient',
  ],
];

export function checkPhoneSource() {
  const files = readdirSync(join(appFolder, 'src'), {recursive: true}).filter(file =>
    /(?<!\.web|\.test)\.tsx$/.test(file),
  );
  const faults = files.flatMap(file => {
    const source = read(join('src', file));
    return BROWSER_HABITS.filter(([code]) => code.test(source)).map(([, why]) => `${file}: ${why}`);
  });
  assert(faults.length === 0, faults.join('\n'));
  return `${files.length} files rely on nothing known to work only in a browser`;
}
