import {emptySchema, meSchema} from '@carpool/core';
import {bearerToken} from '../http/authentication';
import type {Feature} from '../http/feature';
import {loadMe} from '../people/person';
import {endSession} from './sessions';

export const accounts: Feature = {
  routes(app, services) {
    app.get(
      '/me',
      {schema: {summary: 'The signed-in student', response: {200: meSchema}}},
      ({viewer}) => loadMe(services, viewer.id),
    );
    app.post(
      '/auth/signout',
      {schema: {summary: 'End this session', response: {200: emptySchema}}},
      async request => {
        await endSession(services.db, request.viewer.id, bearerToken(request) ?? '');
        return {};
      },
    );
  },
};
