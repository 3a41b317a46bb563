// Bundles the `carpool` command, so that an install gets exactly the library versions that were tested.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join, relative} from 'node:path';
import {bundle} from './bundle.mjs';
import {root} from './run.mjs';

const manifestOf = folder => JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8'));
const {bin} = manifestOf('.');
// Tests name a file of their own, two folders deep like the package's.
const [outfile = bin.carpool] = process.argv.slice(2);

const modules = await bundle('server/src/entry/cli/main.ts', outfile, '#!/usr/bin/env node');

function creditOf(folder) {
  const {name, version, license} = manifestOf(folder);
  const texts = readdirSync(join(root, folder), {withFileTypes: true})
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(entry => readFileSync(join(root, folder, entry.name), 'utf8').trim());
  return [`=== ${name} ${version} (${license}) ===`, ...texts].join('\n\n');
}

const bundledFolders = modules.flatMap(
  path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(relative(root, path))?.[0] ?? [],
);
writeFileSync(
  join(root, dirname(outfile), 'LICENSES.txt'),
  [...new Set(bundledFolders)].sort().map(creditOf).join('\n\n'),
);
