import {invalid} from '../../../platform/http/errors';

export const deadLink = () =>
  invalid({token: 'This link has expired or was already used'}, 'link_expired');
