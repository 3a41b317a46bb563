export {YearSheet} from './YearSheet';
