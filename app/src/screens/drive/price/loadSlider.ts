export {PriceSlider} from './PriceSlider';
