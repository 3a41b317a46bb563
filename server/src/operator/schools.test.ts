import fc from 'fast-check';
import {expect, test} from 'vitest';
import {useWorld} from '../../test/use-world';
import {schoolsFor} from '../accounts/eligibility';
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

test('a file in another encoding is refused, not misread', () => {
  const bytes = Buffer.from(`${HEADER}Café,cafe.edu,NY,42.4,-76.5`, 'latin1');
  expect(() => readSchoolSheet(bytes)).toThrow('CSV UTF-8');
});
