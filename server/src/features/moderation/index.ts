import {
  accountDeletionSchema,
  blockedPeopleSchema,
  blockParamsSchema,
  emptySchema,
  newReportSchema,
  reportReceiptSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {block, listBlocked, unblock} from '../members/blocks/blocks';
import {deleteAccount, finishDeletion} from './deletion';
import {fileReport} from './reports';
import {finishSuspension} from './suspension';

export const safety: Feature = {
  routes(app, services) {
    const {db, clock} = services;
    const onePerson = {params: blockParamsSchema, response: {200: emptySchema}};

    app.get(
      '/blocks',
      {schema: {summary: 'The people you have blocked', response: {200: blockedPeopleSchema}}},
      async ({viewer}) => ({people: await listBlocked(db, viewer.id)}),
    );

    app.put(
      '/blocks/:id',
      {schema: {summary: 'Block a student', ...onePerson}},
      async ({viewer, params}) => {
        await block(db, viewer.id, params.id, clock.now());
        return {};
      },
    );

    app.delete(
      '/blocks/:id',
      {schema: {summary: 'Unblock a student', ...onePerson}},
      async ({viewer, params}) => {
        await unblock(db, viewer.id, params.id);
        return {};
      },
    );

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
};
