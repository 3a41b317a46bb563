import {
  emptySchema,
  noticesSchema,
  pageQuerySchema,
  pushTokenSchema,
  readMarkSchema,
  unreadSchema,
} from '@carpool/core';
import {listUnreadThreads} from '../chat/unread';
import type {Feature} from '../../platform/http/feature';
import {countUnreadNotices, listNotices, markNoticesRead} from './list';
import {pushNotice, setPushToken} from './push';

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

    app.get(
      '/me/unread',
      {
        schema: {
          summary: 'The threads and notices you have yet to read',
          response: {200: unreadSchema},
        },
      },
      async ({viewer}) => {
        const [threads, count] = await Promise.all([
          listUnreadThreads(services, viewer.id),
          countUnreadNotices(db, viewer.id),
        ]);
        return {...threads, ...count};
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
};
