import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

// The packed command is in server/dist, as deep as this file, so these paths hold for both.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** The path of a generated road or place file. */
export const dataFile = (name: string): string => inPackage(`server/data/${name}`);

export const WEB_ROOT = resolve(process.env.WEB_ROOT || inPackage('app/dist/web'));
export const OPERATING_MANUAL = inPackage('docs/operating.md');
