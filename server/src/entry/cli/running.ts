import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {WEB_ROOT} from '../../data-files';

export function builtWebApp(): string {
  if (existsSync(join(WEB_ROOT, 'index.html'))) return WEB_ROOT;
  throw new Error(
    `There is no web app in ${WEB_ROOT}. Check WEB_ROOT, or in a checkout run: npm run build:web -w app`,
  );
}

/** The listeners stay, since npm and a terminal may each deliver the same signal. */
export const stopSignal = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
