import type {Command} from 'commander';
import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {loadGeography} from '../../geo/geography';
import {reportImport} from '../operator/import-report';
import {allowDomain, listRefusedDomains, refuseDomain} from '../operator/refused-domains';
import {saveSchools} from '../operator/save-schools';
import {MAX_SHEET_BYTES, readSchoolSheet} from '../operator/school-sheet';
import {describeSchool, listSchools, setSchoolActive} from '../operator/schools';
import {isInTerritory} from '../operator/territories';
import {databaseSettings} from '../production/settings';
import {settingsHelp} from './settings-help';
import {withDatabase} from './with-services';

async function readSheetFile(file: string) {
  // npm runs scripts in the project's root, and keeps the operator's own folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}`);
  if (stats.size > MAX_SHEET_BYTES) throw new Error('The file is over 5 MB.');
  return readFile(path);
}

async function importSheet(file: string, {dryRun, encoding}: {dryRun?: boolean; encoding: string}) {
  const rows = readSchoolSheet(await readSheetFile(file), encoding);
  await withDatabase(async ({db}) => {
    const covered = rows.filter(row => !isInTerritory(row));
    const changes = await saveSchools({db, geography: loadGeography()}, covered, {dryRun});
    const report = reportImport(changes, rows.filter(isInTerritory));
    return dryRun ? `${report}\nThis was a dry run: nothing was saved.` : report;
  });
}

type AddOptions = Record<'domain' | 'state' | 'lat' | 'lng', string> & {aliases?: string};

const addSchool = (name: string, {domain, ...cells}: AddOptions) =>
  withDatabase(async ({db}) => {
    const school = {label: 'School', cells: {...cells, name, domains: domain}};
    return reportImport(await saveSchools({db, geography: loadGeography()}, [school]));
  });

export function addSchoolCommands(program: Command): void {
  const schools = program
    .command('schools')
    .description('list, add, import, activate and deactivate schools')
    .addHelpText('afterAll', settingsHelp(databaseSettings));
  schools
    .command('list')
    .description('print id, standing, name, state and domains, separated by tabs')
    .action(() =>
      withDatabase(
        async ({db}) => (await listSchools(db)).map(describeSchool).join('\n') || 'No schools yet.',
      ),
    );
  schools
    .command('add <name>')
    .description('add a school, or update the one with this name and state')
    .requiredOption('--domain <domains>', "students' e-mail domains, separated by commas")
    .requiredOption('--state <state>', 'code or name')
    .requiredOption('--lat <degrees>', 'latitude of the campus')
    .requiredOption('--lng <degrees>', 'longitude of the campus')
    .option('--aliases <names>', 'other names to find it by, separated by |')
    .action(addSchool);
  for (const active of [true, false]) {
    schools
      .command(`${active ? 'activate' : 'deactivate'} <school>`)
      .description(`${active ? 'allow' : 'stop'} sign-ups at a school, by id, name or domain`)
      .action((query: string) =>
        withDatabase(async ({db}) => describeSchool(await setSchoolActive(db, query, active))),
      );
  }
  schools
    .command('refuse [domain]')
    .description('stop sign-ups at or under a domain; with none, list those refused')
    .action((domain?: string) =>
      withDatabase(({db}) => (domain ? refuseDomain(db, domain) : listRefusedDomains(db))),
    );
  schools
    .command('allow <domain>')
    .description('undo refuse')
    .action((domain: string) => withDatabase(({db}) => allowDomain(db, domain)));
  schools
    .command('import <file>')
    .description(
      'add and update schools from a CSV or TSV file with the columns name, domain, state, lat and lng',
    )
    .summary('add and update schools from a CSV or TSV file')
    .option('--dry-run', 'check the file and report, without saving')
    .option('--encoding <name>', 'of a file with no byte order mark, such as windows-1252', 'utf-8')
    .action(importSheet);
}
