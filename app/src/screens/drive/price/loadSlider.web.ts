import {deferred} from '../../../device/deferred.web';

export const PriceSlider = deferred(async () => (await import('./PriceSlider')).PriceSlider);
