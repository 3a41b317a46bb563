/** What Node has and a phone's JavaScript engine doesn't. */
const MISSING = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Map.groupBy',
  'Object.groupBy',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator',
  'Atomics',
  'SharedArrayBuffer',
  'WebAssembly',
  'structuredClone',
];

/** A script that takes them away from the realm in which it runs. */
export const BECOME_HERMES = MISSING.map(name => `delete globalThis.${name};`).join('\n');
