import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ICON_FONT = require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`);
const GLYPH_MAP = require.resolve(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
const MODULE = 'virtual:fonts';
/** What browsers use unasked, and tabular digits. */
const FEATURES = ['ccmp', 'locl', 'mark', 'mkmk', 'kern', 'liga', 'calt', 'tnum'];

type Range = [first: number, last: number];

/** A browser fetches the rarer accents and signs only when one is on screen. */
const TEXT_PARTS: {ranges: Range[]; rare?: boolean}[] = [
  // Western Latin; dashes, quotes and dots; arrows; the minus sign.
  {
    ranges: [
      [0, 0xff],
      [0x2000, 0x202f],
      [0x2190, 0x2193],
      [0x2212, 0x2212],
    ],
  },
  {
    ranges: [
      [0x100, 0x1fff],
      [0x2030, 0x218f],
      [0x2194, 0x2211],
      [0x2213, 0x22ff],
    ],
    rare: true,
  },
];

const codesIn = ([first, last]: Range) =>
  Array.from({length: last - first + 1}, (_, at) => first + at);
const cssRange = (range: Range) => `U+${range.map(code => code.toString(16)).join('-')}`;

const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));

/** The icons whose names appear in quotes anywhere in the source. */
function iconsNamedIn(sourceFolder: string) {
  const quoted = new Set(
    filesIn(sourceFolder, /\.tsx?$/).flatMap(
      file => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
    ),
  );
  const glyphs: Record<string, number> = require(GLYPH_MAP);
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

/** Lists the fonts as `virtual:fonts`. A build keeps only the icons in use, out of over 7,000. */
export function fonts(sourceFolder: string): Plugin {
  let icons: Record<string, number> | undefined;
  let base = '/';
  return {
    name: 'fonts',
    enforce: 'pre',
    configResolved(config) {
      base = config.base;
      if (config.command === 'build') icons = iconsNamedIn(sourceFolder);
    },
    resolveId: {filter: {id: /^virtual:fonts$/}, handler: () => `\0${MODULE}`},
    load: {
      filter: {id: /virtual:fonts$|MaterialDesignIcons\.json$/},
      async handler(id) {
        if (id === GLYPH_MAP) return icons && JSON.stringify(icons);
        const faces = [];
        for (const file of [...filesIn(sourceFolder, /\.ttf$/), ICON_FONT]) {
          const family = basename(file, '.ttf');
          if (!icons) {
            faces.push({family, url: `${base}@fs${file}`});
            continue;
          }
          const iconPart = {
            // Browsers take a line's height and baseline from the first font whose range has the space.
            ranges: [0x20, ...Object.values(icons)].map((code): Range => [code, code]),
            rare: false,
          };
          for (const {ranges, rare} of file === ICON_FONT ? [iconPart] : TEXT_PARTS) {
            const text = String.fromCodePoint(...ranges.flatMap(codesIn));
            const source = await subsetFont(readFileSync(file), text, {
              targetFormat: 'woff2',
              keepFeatures: FEATURES,
            });
            const hash = createHash('sha256').update(source).digest('hex').slice(0, 8);
            const fileName = `assets/${family}-${hash}.woff2`;
            this.emitFile({type: 'asset', fileName, source});
            faces.push({
              family,
              url: base + fileName,
              unicodeRange: ranges.map(cssRange).join(),
              rare,
            });
          }
        }
        return `export default ${JSON.stringify(faces)};`;
      },
    },
  };
}
