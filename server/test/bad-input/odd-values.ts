import fc from 'fast-check';
import {encodeCursor} from '../../src/platform/http/paging';

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', '\ud800', '\uffff', '\u202e', '\u200b', '\r\nBcc: a@b.edu', 'İ', 'ß',
  '%', '%00', '_', '\\', '"', "'; --", '{a,b}', '(', '[', '*', '$&', '../..', '<b>', '=1+1', '٣', '𠮷',
  '__proto__', 'constructor', 'toString', 'null', 'true', 'campus:', 'campus:x', '00000', '@', 'a@b',
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  ...[60, 100, 200, 2000, 9000].flatMap(length => ['a'.repeat(length), '𠮷'.repeat(length), ', '.repeat(length)]),
];
// prettier-ignore
const NUMBERS = [
  0, -1, 1, 0.5, 4.5, 8, 90, -180, 2 ** 15, 2 ** 31 - 1, -(2 ** 31) - 1, 1e15 - 1, 8.64e15 + 1,
  2 ** 63, 1e308, -1e308, 5e-324,
];
// prettier-ignore
const DAYS = [
  '0000-02-29', '0001-01-01', '0099-12-31', '1582-10-10', '1883-11-18', '1900-01-01',
  '1969-12-31', '2027-02-29', '2027-03-14', '2027-11-07', '2038-01-19', '2999-12-31',
];
// prettier-ignore
const TIMES = [
  'T00:00:00Z', 'T00:00+23:59', 'T00:00:00+23:59', 'T23:59:59-23:59', 'T23:59:60Z', 'T24:00:00Z',
  'T12:00:00.123456789012Z', 'T12:00:00',
];

// What PostgreSQL can't hold is drawn most often, so that even a short run tries it on each field.
const UNSTORABLE_TEXTS = ['a\0b', 'a\0b', 'a\udfffb'];
const UNSTORABLE_NUMBERS = [2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53];
const UNSTORABLE_DAYS = ['0000-01-01', '9999-12-31'];

/** Every listed edge, for inputs that are few enough to try in full. */
export const EDGES = {
  texts: [...new Set([...UNSTORABLE_TEXTS, ...TEXTS])],
  numbers: [...UNSTORABLE_NUMBERS, ...NUMBERS],
  instants: [...UNSTORABLE_DAYS, ...DAYS].flatMap(day => TIMES.map(time => day + time)),
};

export const oddText = fc.oneof(
  {weight: 3, arbitrary: fc.constantFrom(...UNSTORABLE_TEXTS)},
  {weight: 3, arbitrary: fc.constantFrom(...TEXTS)},
  fc.string({unit: 'binary'}),
  fc.string({unit: 'grapheme'}),
);
const number = fc.oneof(fc.constantFrom(...UNSTORABLE_NUMBERS), fc.constantFrom(...NUMBERS));
const numeral = fc.oneof(
  number.map(String),
  fc.constantFrom('NaN', 'Infinity', '1e999', '0x10', '-0', '007', '9'.repeat(30)),
);
const day = fc.oneof(fc.constantFrom(...UNSTORABLE_DAYS), fc.constantFrom(...DAYS));
const instant = fc.tuple(day, fc.constantFrom(...TIMES)).map(parts => parts.join(''));

const key = fc.oneof(number, instant, fc.constantFrom('\0', 'x'), fc.uuid());
/** Of any shape. `tryCursors` has those of each list's own. */
const cursor = fc.oneof(key, fc.array(key)).map(encodeCursor);

/** Bent a little, so that it often passes a schema and reaches the logic. */
const bent = (text: string) =>
  fc.oneof(
    fc.constantFrom(text.toUpperCase(), ` ${text} `, text.slice(1), text.repeat(2)),
    fc
      .tuple(fc.nat(text.length), oddText)
      .map(([at, odd]) => text.slice(0, at) + odd + text.slice(at)),
  );

export const anyOddValue: fc.Arbitrary<unknown> = fc.oneof(
  oddText,
  number,
  fc.constantFrom<unknown>(undefined, null, true, [], {}, {toString: 1, valueOf: 1}, [[['a']]]),
  fc.array(fc.oneof(number, oddText)),
  fc.jsonValue({maxDepth: 3}),
);

/** The part of JSON Schema that tells what a field holds. */
export interface FieldSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  items?: FieldSchema;
}

function edgesOf(name: string, schema: FieldSchema, valid?: unknown): fc.Arbitrary<unknown> {
  const {type, format, items} = schema;
  if (name === 'cursor') return cursor;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === 'date') return day;
  if (format === 'date-time' || name.endsWith('At')) return instant;
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') return fc.oneof(number, numeral, fc.nat(8));
  if (items) return fc.array(edgesOf(name, items));
  return typeof valid === 'string'
    ? fc.oneof(bent(valid), bent(valid), oddText, numeral, fc.uuid())
    : fc.oneof(oddText, oddText, numeral, fc.uuid());
}

/** Mostly at the edges of what the field should hold, and sometimes anything at all. */
export const oddValueFor = (name: string, schema: FieldSchema, valid?: unknown) =>
  fc.oneof({weight: 3, arbitrary: edgesOf(name, schema, valid)}, anyOddValue);
