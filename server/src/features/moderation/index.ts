import {
  accountDeletionSchema,
  deletionPreviewSchema,
  emptySchema,
  newReportSchema,
  reportReceiptSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {deleteAccount, finishDeletion} from './deletion';
import {previewDeletion} from './deletion-preview';
import {fileReport, moveReports, reportDispute} from './reports';
import {finishSuspension} from './suspension';

export {suspendUser} from './suspension';

export const moderation: Feature = {
  routes(app, services) {
    app.post(
      '/reports',
      {
        schema: {
          summary: 'Report a student to the operator',
          body: newReportSchema,
          response: {201: reportReceiptSchema},
        },
      },
      async ({viewer, body}, reply) =>
        reply.status(201).send(await fileReport(services, viewer.id, body)),
    );

    app.get(
      '/me/deletion',
      {
        schema: {
          summary: 'What deleting your account now would cancel and cost',
          response: {200: deletionPreviewSchema},
        },
      },
      ({viewer}) => previewDeletion(services, viewer.id),
    );

    app.delete(
      '/me',
      {
        schema: {
          summary: 'Delete your account',
          body: accountDeletionSchema,
          response: {200: emptySchema},
        },
      },
      async ({viewer, body, ip}) => {
        await deleteAccount(services, viewer.id, body.password, ip);
        return {};
      },
    );
  },
  deadlines: {finish_deletion: finishDeletion, finish_suspension: finishSuspension},
  subscriptions: [moveReports, reportDispute],
};
