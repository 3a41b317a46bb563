import {PUBLIC} from '../../platform/http/authentication';
import type {Api} from '../../platform/http/feature';
import type {ProductionSettings} from './settings';

/** Android's application id and the iOS bundle id. */
export const APP_ID = 'com.studentcarpool.app';

/** The files with which a phone checks that this server's links may open the app. */
export function addAppLinks(app: Api, {ANDROID_CERT_SHA256, APPLE_TEAM_ID}: ProductionSettings) {
  const publish = (name: string, contents: object) =>
    app.get(`/.well-known/${name}`, {...PUBLIC, schema: {hide: true}}, () => contents);

  if (ANDROID_CERT_SHA256) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(pairs => pairs.toUpperCase()),
        },
      },
    ]);
  }
  if (APPLE_TEAM_ID) {
    publish('apple-app-site-association', {
      applinks: {
        details: [{appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{'/': '/app/*'}]}],
      },
    });
  }
}
