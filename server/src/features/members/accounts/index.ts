import type {Feature} from '../../../platform/http/feature';
import {sendResetLink} from './reset';
import {addSessionRoutes} from './session-routes';
import {addSignUpRoutes} from './sign-up-routes';
import {purgeExpired} from './purge-expired';

export const accounts: Feature = {
  routes(app, services) {
    addSignUpRoutes(app, services);
    addSessionRoutes(app, services);
  },
  deadlines: {send_reset_link: sendResetLink, tidy_accounts: purgeExpired},
};
