import {blockedPeopleSchema, blockParamsSchema, emptySchema} from '@carpool/core';
import type {Feature} from '../../../platform/http/feature';
import {block, listBlocked, unblock} from './blocks';
import {forgetBlocks, moveBlocks} from './subscriptions';

export const blocks: Feature = {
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
        await unblock(services, viewer.id, params.id);
        return {};
      },
    );
  },
  subscriptions: [forgetBlocks, moveBlocks],
};
