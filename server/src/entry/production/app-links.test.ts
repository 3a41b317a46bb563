import Fastify from 'fastify';
import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {productionSettings} from '../../../test/command';
import type {Api} from '../../platform/http/feature';
import {addAppLinks, APP_ID} from './app-links';
import {readSettings, serverSettings} from './settings';

const FINGERPRINT = Array(32).fill('AB').join(':');

function published(name: string, settings: Record<string, string> = {}) {
  const app: Api = Fastify().withTypeProvider();
  const required = productionSettings('postgres://', 1);
  addAppLinks(app, readSettings(serverSettings, {...required, ...settings}));
  return app.inject(`/.well-known/${name}`);
}

const nativeFile = (path: string) =>
  readFileSync(new URL(`../../../../app/${path}`, import.meta.url), 'utf8');

test("Android's file names the app that Gradle builds", async () => {
  const reply = await published('assetlinks.json', {
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });
  expect(reply.json()).toMatchObject([
    {target: {package_name: APP_ID, sha256_cert_fingerprints: [FINGERPRINT]}},
  ]);
  expect(nativeFile('android/app/build.gradle')).toContain(`applicationId "${APP_ID}"`);
  expect(nativeFile('android/app/src/main/AndroidManifest.xml')).toContain('pathPrefix="/app/"');
});

test("Apple's file names the app that Xcode builds", async () => {
  const reply = await published('apple-app-site-association', {APPLE_TEAM_ID: 'ABCDE12345'});
  expect(reply.headers['content-type']).toContain('application/json');
  expect(reply.json().applinks.details).toEqual([
    {appIDs: [`ABCDE12345.${APP_ID}`], components: [{'/': '/app/*'}]},
  ]);
  expect(nativeFile('ios/Carpool.xcodeproj/project.pbxproj')).toContain(`IDENTIFIER = ${APP_ID};`);
});

test('a file is absent until its setting is given, and a wrong setting is named', async () => {
  expect((await published('assetlinks.json')).statusCode).toBe(404);
  expect(() => published('assetlinks.json', {ANDROID_CERT_SHA256: 'AB:CD'})).toThrow('SHA-256');
});
