import {fileURLToPath} from 'node:url';

/** The path of a generated road or place file. */
export const dataFile = (name: string): string =>
  fileURLToPath(new URL(`../data/${name}`, import.meta.url));
