export {api} from './api';
export {toApiError, type ApiError} from './errors';
export {serverUrl} from './http';
