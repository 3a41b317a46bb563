import {parse} from 'csv-parse/sync';
import {isUtf8} from 'node:buffer';
import type {SchoolField, TypedSchool} from './school-entry';

export const MAX_SHEET_BYTES = 5 * 1024 * 1024;
const MAX_ROWS_ABOVE_HEADER = 20;

const HEADINGS: Record<SchoolField, string[]> = {
  name: ['name', 'school', 'schoolname'],
  domains: ['domain', 'domains', 'emaildomain', 'emaildomains', 'webdomain'],
  state: ['state'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  aliases: ['aliases', 'alias'],
};
const FIELDS = Object.keys(HEADINGS) as SchoolField[];

function decode(bytes: Uint8Array): string {
  if (!isUtf8(bytes)) throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  return new TextDecoder().decode(bytes);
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
    const lines = text.split(/\r\n|\n|\r/, MAX_ROWS_ABOVE_HEADER + 1);
    if (!lines.some(line => columnsIn(line.split(delimiter)))) continue;
    const rows = readRows(text, delimiter);
    const at = rows.findIndex(columnsIn);
    const columns = columnsIn(rows[at] ?? []);
    if (columns) return {rows, at, columns};
  }
  throw new Error('No header row was found. It needs name, domain, state, lat and lng.');
}

/** The rows below the header, numbered as a spreadsheet shows them. */
export function readSchoolSheet(bytes: Uint8Array): TypedSchool[] {
  const {rows, at: headerAt, columns} = findHeader(decode(bytes));
  const schools = rows.flatMap((row, index) => {
    if (index <= headerAt || row.every(cell => !cell.trim())) return [];
    const cells = Object.fromEntries(columns.map(({field, at}) => [field, row[at] ?? '']));
    return [{label: `Row ${index + 1}`, cells}];
  });
  if (schools.length === 0) throw new Error('The file has a header but no schools.');
  return schools;
}
