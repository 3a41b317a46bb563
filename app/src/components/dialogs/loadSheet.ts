export {OpenSheet} from './OpenSheet';
