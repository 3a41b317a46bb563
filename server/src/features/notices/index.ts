import {
  emptySchema,
  noticesSchema,
  pageQuerySchema,
  pushTokenSchema,
  readMarkSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {accountDeleted} from '../members';
import {listNotices, markNoticesRead} from './list';
import {pushNotice, setPushToken} from './push';

export {countUnreadNotices, markNoticesRead} from './list';
export {notify, type NewNotice} from './notify';
export {createLocalPush} from './push';

export const notices: Feature = {
  routes(app, services) {
    const {db, clock} = services;

    app.get(
      '/notices',
      {
        schema: {
          summary: 'Your notices, newest first',
          querystring: pageQuerySchema,
          response: {200: noticesSchema},
        },
      },
      ({viewer, query}) => listNotices(db, viewer.id, query.cursor),
    );

    app.post(
      '/notices/read',
      {
        schema: {
          summary: 'Mark a notice and all before it as read',
          body: readMarkSchema,
          response: {200: emptySchema},
        },
      },
      async ({viewer, body}) => {
        await markNoticesRead(db, viewer.id, clock.now())
          .where('id', '<=', Number(body.upTo))
          .execute();
        return {};
      },
    );

    app.put(
      '/me/push-token',
      {
        schema: {
          summary: "Register this phone's push token",
          body: pushTokenSchema,
          response: {200: emptySchema},
        },
      },
      async ({viewer, body}) => {
        await setPushToken(services, viewer.id, body.pushToken);
        return {};
      },
    );
  },
  deadlines: {push_notice: pushNotice},
  subscriptions: [
    accountDeleted.subscribe(async (_, trx, {userId}) => {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
    }),
  ],
};
