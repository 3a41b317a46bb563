import {deferredModule} from '../device/deferred.web';

const screenNamed = deferredModule(() => import('./laterScreens'));

export const later = (name: Parameters<typeof screenNamed>[0]) => () => screenNamed(name);
