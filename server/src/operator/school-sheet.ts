import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {parse} from 'csv-parse/sync';
import type {SchoolField, TypedSchool} from './school-entry';

export const MAX_SHEET_BYTES = 5 * 1024 * 1024;
const MAX_ROWS_ABOVE_HEADER = 20;
const LINE_END = /\r\n|\n|\r/;

const HEADINGS: Record<SchoolField, string[]> = {
  name: ['name', 'school', 'schoolname'],
  domains: ['domain', 'domains', 'emaildomain', 'emaildomains', 'webdomain'],
  state: ['state'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  aliases: ['aliases', 'alias'],
};
const FIELDS = Object.keys(HEADINGS) as SchoolField[];

/** A byte order mark, as on Excel's "CSV UTF-8" and "Unicode Text", outranks the encoding given. */
function decode(bytes: Uint8Array, label: string): string {
  const encoding = normalizeEncoding(label);
  if (!encoding) throw new Error(`"${label}" is not an encoding. Try windows-1252 or macintosh.`);
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) {
    throw new Error(
      'This is a workbook, or UTF-16 with no byte order mark. Save it as "CSV UTF-8".',
    );
  }
  const garbledAt = text.split(LINE_END).findIndex(line => line.includes('\uFFFD'));
  if (garbledAt >= 0) {
    throw new Error(
      `Line ${garbledAt + 1} is not ${encoding} text. Save the file as "CSV UTF-8", or add --encoding windows-1252 if Excel saved it as plain "CSV".`,
    );
  }
  return text;
}

const readRows = (text: string, delimiter: string): string[][] =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });

/** Where each field is, if the row names all that are required. */
function columnsIn(row: string[]) {
  const headings = row.map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const columns = FIELDS.map(field => ({
    field,
    at: headings.findIndex(heading => HEADINGS[field].includes(heading)),
  }));
  const complete = columns.every(({field, at}) => at >= 0 || field === 'aliases');
  return complete ? columns.filter(({at}) => at >= 0) : undefined;
}

function findHeader(text: string) {
  for (const delimiter of ['\t', ';', ',']) {
    const lines = text.split(LINE_END, MAX_ROWS_ABOVE_HEADER + 1);
    if (!lines.some(line => columnsIn(line.split(delimiter)))) continue;
    const rows = readRows(text, delimiter);
    const at = rows.findIndex(columnsIn);
    const columns = columnsIn(rows[at] ?? []);
    if (columns) return {rows, at, columns};
  }
  throw new Error('No header row was found. It needs name, domain, state, lat and lng.');
}

/** The rows below the header, numbered as a spreadsheet shows them. */
export function readSchoolSheet(bytes: Uint8Array, encoding = 'utf-8'): TypedSchool[] {
  const {rows, at: headerAt, columns} = findHeader(decode(bytes, encoding));
  const schools = rows.flatMap((row, index) => {
    if (index <= headerAt || row.every(cell => !cell.trim())) return [];
    const cells = Object.fromEntries(columns.map(({field, at}) => [field, row[at] ?? '']));
    return [{label: `Row ${index + 1}`, cells}];
  });
  if (schools.length === 0) throw new Error('The file has a header but no schools.');
  return schools;
}
