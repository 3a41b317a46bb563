import {deferred} from '../../device/deferred.web';

export const OpenSheet = deferred(async () => (await import('./OpenSheet')).OpenSheet);
