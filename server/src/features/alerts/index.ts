import {
  alertSchema,
  alertsSchema,
  emptySchema,
  idParamsSchema,
  wantedRideSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {addAlert, END_ALERT, endAlert, listAlerts, removeAlert} from './alerts';
import {ANNOUNCE_TRIP, announceTrips} from './announce-trip';
import {sendAlerts} from './send-alerts';

export const alerts: Feature = {
  deadlines: {[ANNOUNCE_TRIP]: sendAlerts, [END_ALERT]: endAlert},
  subscriptions: announceTrips,
  routes(app, services) {
    app.post(
      '/alerts',
      {
        schema: {
          summary: 'Ask to hear of new rides on a route and date',
          body: wantedRideSchema,
          response: {201: alertSchema},
        },
      },
      async ({viewer, body}, reply) =>
        reply.status(201).send(await addAlert(services, viewer.id, body)),
    );
    app.get(
      '/alerts',
      {schema: {summary: 'List my alerts, soonest first', response: {200: alertsSchema}}},
      async ({viewer}) => ({alerts: await listAlerts(services, viewer.id)}),
    );
    app.delete(
      '/alerts/:id',
      {schema: {summary: 'Remove an alert', params: idParamsSchema, response: {200: emptySchema}}},
      async ({viewer, params}) => {
        await removeAlert(services, viewer.id, params.id);
        return {};
      },
    );
  },
};
