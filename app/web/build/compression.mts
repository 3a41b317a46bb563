import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';
import type {Plugin} from 'vite';

const TEXT_FILE = /\.(js|css|html|svg|webmanifest)$/;

async function writeTwins(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, {level: 9}));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** Gives each text file the `.gz` and `.br` twins that the server sends in its place. */
export const compression = (): Plugin => ({
  name: 'compression',
  apply: 'build',
  closeBundle: {
    // After the service worker is written.
    order: 'post',
    sequential: true,
    async handler() {
      const {outDir} = this.environment.config.build;
      const files = await readdir(outDir, {recursive: true});
      await Promise.all(
        files.filter(file => TEXT_FILE.test(file)).map(file => writeTwins(join(outDir, file))),
      );
    },
  },
});
