import {ApiError, invalid} from '../../../platform/http/errors';

export const deadLink = () =>
  invalid({token: 'This link has expired or was already used'}, 'link_expired');

export const wrongPassword = (message: string) =>
  new ApiError(401, 'wrong_password', message, {password: message});
