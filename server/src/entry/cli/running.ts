import {SECOND} from '@carpool/core';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {WEB_ROOT} from '../../data-files';

export function builtWebApp(): string {
  if (existsSync(join(WEB_ROOT, 'index.html'))) return WEB_ROOT;
  throw new Error(
    `There is no web app in ${WEB_ROOT}. Check WEB_ROOT, or in a checkout run: npm run build:web -w app`,
  );
}

/** Within the 30 seconds after which service managers often kill a process. */
const SHUTDOWN_LIMIT = 25 * SECOND;

/** Resolves at SIGINT or SIGTERM, after which the process has `limit` milliseconds to end. */
export async function stopSignal(limit = SHUTDOWN_LIMIT): Promise<unknown> {
  // The listeners stay, since npm and a terminal may each deliver the same signal.
  const signal = await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => {
    console.error('Gave up waiting for the database or SMTP. Unfinished work will be retried.');
    process.exit(1);
  }, limit).unref();
  return signal;
}
