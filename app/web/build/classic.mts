import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {rollup} from 'rollup';
import {minify, type Plugin} from 'vite';
import {compileHint} from './chunks.mts';

const LOADER = createRequire(import.meta.url).resolve('systemjs/dist/s.min.js');
const ENTRY = /<script type="module" crossorigin src="(.+?)"><\/script>/;
const PRELOAD = 'rel="preload" as="script"';

/** Rolldown doesn't write SystemJS's format, so Rollup converts each finished file. */
async function toSystem(input: string, code: string) {
  const file = await rollup({
    input,
    external: id => id !== input,
    makeAbsoluteExternalsRelative: false,
    treeshake: false,
    logLevel: 'silent',
    plugins: [{name: 'file', resolveId: id => id, load: () => code}],
  });
  const {output} = await file.generate({format: 'system'});
  return (await minify(`${input}.js`, output[0].code)).code;
}

/**
 * Ships the code as classic scripts, joined by SystemJS. Chromium compiles those whole as the service
 * worker saves them. A module is compiled, and its bytecode stored, while the next start waits.
 */
export function classic(): Plugin {
  let loader = '';
  let base = '/';
  return {
    name: 'classic',
    apply: 'build',
    configResolved: config => void (base = config.base),
    // Browsers keep a named file for good, so it can't share its name with the module that it was.
    augmentChunkHash: () => 'system',
    renderStart() {
      const source = readFileSync(LOADER);
      loader = this.getFileName(this.emitFile({type: 'asset', name: 'system.js', source}));
    },
    generateBundle: {
      order: 'post',
      async handler(_, bundle) {
        for (const file of Object.values(bundle)) {
          if (file.type === 'chunk')
            file.code = compileHint(file.name) + (await toSystem(file.name, file.code));
        }
      },
    },
    transformIndexHtml: {
      order: 'post',
      handler(html, {bundle = {}}) {
        // It needs only react-native-web, so on a first visit it runs while the rest is on its way.
        const prepare = Object.values(bundle).find(({name}) => name === 'prepare')!;
        return html.replaceAll('rel="modulepreload" crossorigin', PRELOAD).replace(
          ENTRY,
          `<script defer src="${base}${loader}"></script>
    <script type="systemjs-module" src="${base}${prepare.fileName}"></script>
    <script type="systemjs-module" src="$1"></script>
    <link ${PRELOAD} href="$1">`,
        );
      },
    },
  };
}
