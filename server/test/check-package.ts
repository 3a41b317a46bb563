// Installs the package as an operator would, outside the checkout, and runs the demo and production
// from it. It installs what `npm pack` makes or, with --git, the last commit by its git URL.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {name, version} from '../../package.json';
import {root} from '../../scripts/run.mjs';
import {commandAt, productionSettings} from './command';
import {freePort, startPostgres} from './postgres';

const folder = mkdtempSync(join(tmpdir(), 'carpool-package-'));
const carpool = commandAt([join(folder, 'bin/carpool')], folder);
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], {cwd, stdio: 'inherit'});

function pack(): string {
  npm(root, 'pack', '--pack-destination', folder);
  return join(folder, `${name}-${version}.tgz`);
}

async function checkServer(command: string, settings: Record<string, string | number>) {
  const {url, stop} = await carpool.start([command], {...settings, PORT: await freePort()});
  try {
    const page = await (await fetch(`${url}/app/trips`)).text();
    const script = /src="(\/app\/assets\/[^"]+)"/.exec(page)?.[1];
    for (const path of [script, '/health', '/openapi.json']) {
      assert.equal((await fetch(`${url}${path}`)).status, 200, `${command} serves ${path}`);
    }
    assert.equal((await fetch(`${url}/dev/samples`)).ok, command === 'demo');
  } finally {
    assert.equal((await stop()).code, 0);
  }
}

const postgres = await startPostgres();
try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(root)}` : pack();
  npm(folder, 'install', '--global', '--prefix', folder, source);
  const installed = readdirSync(join(folder, 'lib/node_modules', name, 'node_modules'));
  assert.doesNotMatch(installed.join(), /react/);
  assert.equal((await carpool.run(['--version'])).stdout.trim(), version);

  // The demo posts its sample rides at start, which takes the places and roads.
  await checkServer('demo', {HOME: folder});
  const database = await postgres.createDatabase();
  await checkServer('serve', productionSettings(database, await freePort()));
  console.log('The installed carpool command works.');
} finally {
  postgres.remove();
  rmSync(folder, {recursive: true, force: true});
}
