import {deferred} from '../../device/deferred.web';

export const Results = deferred(async () => (await import('./Results')).Results);
