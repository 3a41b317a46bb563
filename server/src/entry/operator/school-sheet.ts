import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {parse} from 'csv-parse/sync';
import type {SchoolField, TypedSchool} from './school-entry';

export const MAX_SHEET_BYTES = 5 * 1024 * 1024;
const MAX_ROWS_ABOVE_HEADER = 20;
const DELIMITERS = ['\t', ';', ','];
const LINE_END = /\r\n|\n|\r/;

/** Where a file has several headings for a field, the earliest here counts. */
const HEADINGS: Record<SchoolField, string[]> = {
  name: ['schoolname', 'name', 'school'],
  domains: ['emaildomain', 'emaildomains', 'domain', 'domains', 'webdomain'],
  state: ['state'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  aliases: ['aliases', 'alias'],
};
const FIELDS = Object.keys(HEADINGS) as SchoolField[];
const REQUIRED = FIELDS.filter(field => field !== 'aliases');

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

const headingsOf = (row: string[]) =>
  row.map(cell =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  );

const missingFrom = (row: string[]) =>
  REQUIRED.filter(field => !headingsOf(row).some(heading => HEADINGS[field].includes(heading)));

function columnsIn(header: string[]) {
  const headings = headingsOf(header);
  return FIELDS.flatMap(field => {
    const heading = HEADINGS[field].find(known => headings.includes(known));
    if (!heading) return [];
    const at = headings.indexOf(heading);
    if (at !== headings.lastIndexOf(heading)) {
      throw new Error(`Two columns are headed "${header[at]?.trim()}". Keep one.`);
    }
    return [{field, at}];
  });
}

/** The header is the line, and gives the delimiter, that names the most fields. */
function findHeader(text: string) {
  const [{delimiter, missing} = {delimiter: ',', missing: REQUIRED}] = text
    .split(LINE_END, MAX_ROWS_ABOVE_HEADER + 1)
    .flatMap(line =>
      DELIMITERS.map(delimiter => ({delimiter, missing: missingFrom(line.split(delimiter))})),
    )
    .sort((one, other) => one.missing.length - other.missing.length);
  const rows = missing.length === 0 ? readRows(text, delimiter) : [];
  const at = rows.findIndex(row => missingFrom(row).length === 0);
  const header = rows[at];
  if (header) return {rows, at, columns: columnsIn(header)};
  throw new Error(
    missing.length > 0 && missing.length < REQUIRED.length
      ? `The header has no column for: ${missing.join(', ')}.`
      : 'No header row was found. It needs name, domain, state, lat and lng.',
  );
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
