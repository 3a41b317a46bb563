import type {Settings} from './types';

export const settings: Settings = {
  apiUrl: location.origin,
  mapsKey: '',
  webAppUrl: `${location.origin}/app`,
};
