import type {Command} from 'commander';
import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {saveSchools, type SchoolChange} from '../operator/save-schools';
import {MAX_SHEET_BYTES, readSchoolSheet} from '../operator/school-sheet';
import {describeSchool, listSchools, setSchoolActive} from '../operator/schools';
import {withServices} from './with-services';

function summarize(changes: SchoolChange[]): string {
  const notes = changes
    .filter(({needsReview, outcome}) => needsReview || outcome === 'updated')
    .map(({needsReview, school: {name, domains}}) => {
      const note = needsReview ? 'Outside .edu, so inactive until you activate it' : 'Updated';
      return `${note}: ${name} (${domains.join(' ')})`;
    });
  const counts = ['added', 'updated', 'unchanged'].map(
    counted => `${changes.filter(({outcome}) => outcome === counted).length} ${counted}`,
  );
  return [...notes, counts.join(', ')].join('\n');
}

async function importSheet(file: string, {dryRun}: {dryRun?: boolean}) {
  // npm runs scripts in the project's root, and keeps the operator's own folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  if ((await stat(path)).size > MAX_SHEET_BYTES) throw new Error('The file is over 5 MB.');
  const typed = readSchoolSheet(await readFile(path));
  await withServices(async services => {
    const summary = summarize(await saveSchools(services, typed, {dryRun}));
    return dryRun ? `${summary}\nThis was a dry run: nothing was saved.` : summary;
  });
}

type AddOptions = Record<'domain' | 'state' | 'lat' | 'lng', string> & {aliases?: string};

export function addSchoolCommands(program: Command): void {
  const schools = program.command('schools').description('manage the participating schools');
  schools
    .command('list')
    .description('print id, standing, name, state and domains, separated by tabs')
    .action(() =>
      withServices(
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
    .action((name: string, {domain, ...cells}: AddOptions) =>
      withServices(async services =>
        summarize(
          await saveSchools(services, [
            {label: 'School', cells: {...cells, name, domains: domain}},
          ]),
        ),
      ),
    );
  for (const active of [true, false]) {
    schools
      .command(`${active ? 'activate' : 'deactivate'} <school>`)
      .description(`${active ? 'allow' : 'stop'} sign-ups at a school, by id, name or domain`)
      .action((query: string) =>
        withServices(async ({db}) => describeSchool(await setSchoolActive(db, query, active))),
      );
  }
  schools
    .command('import <file>')
    .description('add and update schools from a CSV or TSV file')
    .option('--dry-run', 'check the file and report, without saving')
    .action(importSheet);
}
