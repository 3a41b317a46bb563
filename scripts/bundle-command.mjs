// Bundles the `carpool` command, so that an install gets exactly the library versions that were tested.
import {build} from 'esbuild';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {root} from './run.mjs';

const manifestOf = folder => JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8'));
const {bin, dependencies} = manifestOf('.');
// Tests name a file of their own, two folders deep like the package's.
const [outfile = bin.carpool] = process.argv.slice(2);

const {metafile} = await build({
  absWorkingDir: root,
  entryPoints: ['server/src/entry/cli/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  keepNames: true,
  metafile: true,
  logLevel: 'warning',
  // The package's own dependencies hold native code or WebAssembly, so npm installs them.
  external: Object.keys(dependencies),
  banner: {
    js: `#!/usr/bin/env node
import {createRequire as createBundleRequire} from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
});

function creditOf(folder) {
  const {name, version, license} = manifestOf(folder);
  const texts = readdirSync(join(root, folder), {withFileTypes: true})
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(entry => readFileSync(join(root, folder, entry.name), 'utf8').trim());
  return [`=== ${name} ${version} (${license}) ===`, ...texts].join('\n\n');
}

const bundledFolders = Object.keys(metafile.inputs).flatMap(
  path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
);
writeFileSync(
  join(root, dirname(outfile), 'LICENSES.txt'),
  [...new Set(bundledFolders)].sort().map(creditOf).join('\n\n'),
);
