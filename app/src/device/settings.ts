import Config from 'react-native-config';
import type {Settings} from './types';

const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
if (!/^https?:\/\/\S+$/.test(apiUrl)) {
  throw new Error('Set API_URL in app/.env to the address of the server, then rebuild the app.');
}
if (!__DEV__ && !apiUrl.startsWith('https://')) {
  throw new Error('A release needs an https API_URL in app/.env.');
}

export const settings: Settings = {
  apiUrl,
  mapsKey: (Config.GOOGLE_MAPS_API_KEY ?? '').trim(),
  webAppUrl: `${apiUrl}/app`,
};
