import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'rolldown';
import {root} from './run.mjs';

const {dependencies} = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

/**
 * Joins a server program into one file, which must lie two folders deep, and gives the paths of
 * its modules. Rolldown leaves constants as `const`, which V8 folds into search's inner loops.
 */
export async function bundle(input, file, banner = '') {
  const {output} = await build({
    cwd: root,
    input,
    platform: 'node',
    transform: {target: 'node20'},
    // The package's own dependencies hold native code or WebAssembly, so npm installs them.
    external: Object.keys(dependencies),
    output: {file, banner, format: 'esm', keepNames: true, codeSplitting: false},
  });
  return output[0].moduleIds;
}
