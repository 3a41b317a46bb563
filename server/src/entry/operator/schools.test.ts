import fc from 'fast-check';
import {expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {schoolsFor} from '../../features/members/accounts/eligibility';
import {saveSchools} from './save-schools';
import {readSchoolSheet} from './school-sheet';
import {listSchools, setSchoolActive} from './schools';

const world = useWorld();
const HEADER = 'name,domain,state,lat,lng\n';
const load = (text: string, dryRun = false) =>
  saveSchools(world.services, readSchoolSheet(Buffer.from(text)), {dryRun});
const named = async (name: string) =>
  (await listSchools(world.services.db)).filter(school => school.name === name);

test('a file as a spreadsheet saves it gives the clean result', async () => {
  await load(
    '\uFEFFOur schools;;\r\n;;\r\nSchool Name;E-mail Domain;STATE;Latitude;Longitude\r\n' +
      ' Lake  College ;@Lake.EDU;Illinois;41,88;-87,63\r\n;;;;\r\n\r\n',
  );
  expect(await named('Lake College')).toMatchObject([
    {domains: ['lake.edu'], state: 'IL', lat: 41.88, timeZone: 'America/Chicago', active: true},
  ]);
});

test('quoted cells survive any delimiter', () => {
  const delimiters = fc.constantFrom(',', ';', '\t');
  fc.assert(
    fc.property(fc.string(), delimiters, (name, delimiter) => {
      const row = [`"${name.replaceAll('"', '""')}"`, 'a.edu', 'NY', 1, 2].join(delimiter);
      const text = `\uFEFF${HEADER.replaceAll(',', delimiter)}${row}`;
      expect(readSchoolSheet(Buffer.from(text))[0]?.cells.name).toBe(name);
    }),
    {seed: 1},
  );
});

test('every bad row is named and nothing is saved', async () => {
  const rows =
    'Good,good.edu,NY,42.4,-76.5\n\nWide,k12.ny.us,NY,42.4,-76.5\nFar,far.edu,NY,42.4,76.5';
  await expect(load(HEADER + rows)).rejects.toThrow(/Row 4 .*public suffix.*Row 5 .*far from/s);
  expect(await named('Good')).toEqual([]);
});

test('a dry run saves nothing, and a second import updates', async () => {
  const sheet = `${HEADER}Hill,hill.edu,NY,42.4,-76.5`;
  expect(await load(sheet, true)).toMatchObject([{outcome: 'added'}]);
  expect(await named('Hill')).toEqual([]);
  await load(sheet);
  expect(await load(sheet)).toMatchObject([{outcome: 'unchanged'}]);
  await setSchoolActive(world.services.db, 'hill.edu', false);
  await load(`${HEADER}Hill,hills.edu,NY,42.5,-76.5`);
  expect(await named('Hill')).toMatchObject([{domains: ['hills.edu'], lat: 42.5, active: false}]);
});

test('a domain outside .edu admits nobody until the school is activated', async () => {
  const {db} = world.services;
  await load(`${HEADER}Trade,trade.edu,PA,40.3,-76.9`);
  const sheet = `${HEADER}Trade,trade.edu pa.gov,PA,40.3,-76.9`;
  await load(sheet);
  await expect(schoolsFor(db, 'clerk@pa.gov')).rejects.toThrow("isn't participating");
  await setSchoolActive(db, 'trade', true);
  await load(sheet);
  expect(await schoolsFor(db, 'clerk@pa.gov')).toHaveLength(1);
});

const CAFE = `${HEADER}Café’s,cafe.edu,NY,42.4,-76.5`;
const nameIn = (bytes: Buffer, encoding?: string) =>
  readSchoolSheet(bytes, encoding)[0]?.cells.name;

test('"Unicode Text" is read in either byte order', () => {
  const bytes = Buffer.from(`\uFEFF${CAFE.replaceAll(',', '\t')}`, 'utf16le');
  expect(nameIn(bytes)).toBe('Café’s');
  expect(nameIn(bytes.swap16())).toBe('Café’s');
});

test('Windows-1252 is read when named, and never misread', () => {
  const bytes = Buffer.from(CAFE.replace('’', '\x92'), 'latin1');
  expect(() => nameIn(bytes)).toThrow(/Line 2 .*--encoding windows-1252/);
  expect(nameIn(bytes, 'Windows-1252')).toBe('Café’s');
  expect(() => nameIn(bytes, 'excel')).toThrow('not an encoding');
});

test.each([
  ['PK\x03\x04\0\0', 'workbook'],
  ['', 'No header row'],
  ['Name,Domain,State,Lat\n', 'no column for: lng'],
  ['name,domain,Domain,state,lat,lng\n', 'Two columns'],
  [HEADER, 'no schools'],
  [`${HEADER}A,a.edu,NY,42.4,n/a`, 'Row 2 (A): longitude "n/a"'],
  [`${HEADER}A,a.edu,NY,42.4,-76.5 W`, 'longitude "-76.5 W"'],
  [`${HEADER}A,a.edu,NY,,-76.5`, 'the latitude is missing'],
])('%j is refused with its cause', async (sheet, cause) => {
  await expect(async () => load(sheet)).rejects.toThrow(cause);
});

test.each(['−76.5', '-7.65E+01', '76.5° W', '"-76,5"'])('%s is a longitude', async lng => {
  expect(await load(`${HEADER}A,a.edu,NY,42.4 N,${lng}`, true)).toMatchObject([
    {school: {lat: 42.4, lng: -76.5}},
  ]);
});

test('an e-mail domain outranks a web domain', () => {
  const sheet = 'name,web domain,e-mail domain,state,lat,lng\nA,a.com,a.edu,NY,1,2';
  expect(readSchoolSheet(Buffer.from(sheet))[0]?.cells.domains).toBe('a.edu');
});
