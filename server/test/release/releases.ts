import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {Facts} from './scene';

/** What the app had stored: AsyncStorage and the keychain, each by key. */
export interface PhoneCache {
  storage: Record<string, string>;
  keychain: Record<string, string>;
}

/** In a browser, keychain entries are kept in localStorage under this prefix. */
export const BROWSER_KEYCHAIN = 'carpool.secure.';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

export const filesOf = (version: string) => ({
  folder: join(FIXTURES, version),
  dump: join(FIXTURES, version, 'database.dump'),
  facts: join(FIXTURES, version, 'facts.json'),
  phone: join(FIXTURES, version, 'phone.json'),
});

const readJson = <Contents>(file: string): Contents => JSON.parse(readFileSync(file, 'utf8'));

export const readReleases = () =>
  readdirSync(FIXTURES).map(version => {
    const {dump, facts, phone} = filesOf(version);
    return {version, dump, facts: readJson<Facts>(facts), phone: readJson<PhoneCache>(phone)};
  });
