import {
  deviceTokenSchema,
  emptySchema,
  meSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
} from '@carpool/core';
import {bearerToken, PUBLIC} from '../../../platform/http/authentication';
import {deviceOf, deviceToken} from '../../../platform/http/devices';
import {invalid} from '../../../platform/http/errors';
import type {Api} from '../../../platform/http/feature';
import {loadMe} from '../profiles/person';
import type {Services} from '../../../platform/services';
import {requestReset, resetPassword} from './reset';
import {endSession} from './sessions';
import {signIn} from './sign-in';

export function addSessionRoutes(app: Api, services: Services): void {
  app.get(
    '/me',
    {schema: {summary: 'The signed-in student', response: {200: meSchema}}},
    ({viewer}) => loadMe(services, viewer.id),
  );

  app.get(
    '/me/device-token',
    {
      schema: {
        summary:
          "A token to send as Device-Token when signed out, so that strangers' tries don't count against this device",
        response: {200: deviceTokenSchema},
      },
    },
    async ({viewer}) => {
      const {db, secrets} = services;
      const user = db.selectFrom('users').select('emailKey').where('id', '=', viewer.id);
      const {emailKey} = await user.executeTakeFirstOrThrow();
      return {deviceToken: deviceToken(secrets, deviceOf(secrets, emailKey))};
    },
  );

  app.post(
    '/auth/signin',
    {...PUBLIC, schema: {summary: 'Sign in', body: signInSchema, response: {200: sessionSchema}}},
    ({body, ip, device}) => signIn(services, body, {ip, device}),
  );

  app.post(
    '/auth/signout',
    {schema: {summary: 'End this session', response: {200: emptySchema}}},
    async request => {
      await endSession(services.db, request.viewer.id, bearerToken(request) ?? '');
      return {};
    },
  );

  app.post(
    '/auth/reset',
    {
      ...PUBLIC,
      schema: {
        summary: 'Ask for a reset link with email, or use one with token and password',
        body: resetRequestSchema,
        response: {200: emptySchema, 202: emptySchema},
      },
    },
    async ({body: {email, next, token, password}, ip, device}, reply) => {
      if (token) {
        if (!password) throw invalid({password: 'Choose a new password'});
        await resetPassword(services, {token, password}, ip);
        return {};
      }
      if (!email) throw invalid({email: 'Enter your school e-mail'});
      await requestReset(services, {email, next}, {ip, device});
      return reply.status(202).send({});
    },
  );
}
