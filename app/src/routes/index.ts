export {openPath} from './linking';
export * from './params';
