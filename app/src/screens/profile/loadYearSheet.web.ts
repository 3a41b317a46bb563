import {deferred} from '../../device/deferred.web';

export const YearSheet = deferred(async () => (await import('./YearSheet')).YearSheet);
