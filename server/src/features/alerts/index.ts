import {
  alertSchema,
  alertsSchema,
  demandQuerySchema,
  demandSchema,
  emptySchema,
  idParamsSchema,
  newAlertSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {knownPlace} from '../places';
import {findRouteVia} from '../rides';
import {mailHeldAlerts} from './alert-mail';
import {countableBy} from './countable';
import {demandAlong} from './demand-along';
import {demandNear} from './demand-near';
import {followAlerts, keepReady} from './open-alerts';
import {addAlert, endAlert, listAlerts, removeAlert, removeAlertsOf} from './saved-alerts';
import {sendAlerts} from './send-alerts';
import {subscriptions} from './subscriptions';

export {addAlert, removeAlertsOf};

export const alerts: Feature = {
  bulkDeadlines: {
    'announce-trip': sendAlerts,
    'end-alert': endAlert,
    mail_held_alerts: mailHeldAlerts,
  },
  subscriptions,
  routes(app, services) {
    const openAlerts = followAlerts(services);
    keepReady(app, services, openAlerts);
    app.post(
      '/alerts',
      {
        schema: {
          summary: 'Ask to hear of new rides on a route, for up to seven days',
          body: newAlertSchema,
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
    app.get(
      '/demand',
      {
        schema: {
          summary: 'Count the rides that students want, near a place or along a drive',
          querystring: demandQuerySchema,
          response: {200: demandSchema},
        },
      },
      async ({viewer, query: {origin: originId, dest: destId, date, via: viaIds, ...terms}}) => {
        const origin = knownPlace(services, originId, 'origin');
        const [open, counts] = await Promise.all([
          openAlerts(),
          countableBy(services, viewer, terms),
        ]);
        if (!destId || !date)
          return {wanted: demandNear({open, counts}, origin, services.clock.now())};
        const dest = knownPlace(services, destId, 'dest');
        const route = findRouteVia(services, {origin, dest, viaIds}, {dest: 'dest', via: 'via'});
        return {wanted: demandAlong(services.geography, {open, counts}, route, date, terms)};
      },
    );
  },
};
