export {Results} from './Results';
