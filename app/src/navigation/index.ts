export {openPath} from './linking';
export * from './routes';
