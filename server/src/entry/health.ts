import {healthSchema} from '@carpool/core';
import {sql} from 'kysely';
import {PUBLIC} from '../platform/http/authentication';
import type {Feature} from '../platform/http/feature';

export const health: Feature = {
  routes(app, {db, settings, gateway}) {
    app.get(
      '/health',
      {
        ...PUBLIC,
        schema: {
          summary: 'Answers once the server and its database are ready',
          response: {200: healthSchema},
        },
      },
      async () => {
        await sql`select 1`.execute(db);
        const {mode, supportEmail} = settings;
        return {
          status: 'ok' as const,
          testPayments: gateway.isTest,
          demo: mode === 'demo',
          supportEmail,
        };
      },
    );
  },
};
