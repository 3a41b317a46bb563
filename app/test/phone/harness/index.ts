export {platform, SERVER} from './phone';
export {field, fill, find, front, gone, see, tap, until} from './screen';
export {open, phone, world} from './session';
export * from './system';
