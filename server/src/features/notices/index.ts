import {
  emptySchema,
  mailChangesSchema,
  mailSettingsSchema,
  noticesSchema,
  pageQuerySchema,
  pushTokenSchema,
  readMarkSchema,
} from '@carpool/core';
import type {Api, Feature} from '../../platform/http/feature';
import {accountDeleted} from '../members';
import {listNotices, markNoticesRead} from './list';
import {changeMailSettings, loadMailSettings} from './mail-settings';
import {pruneNotices} from './prune';
import {pushNotice, setPushToken} from './push';
import {addUnsubscribeRoutes} from './unsubscribe';

export {countUnreadNotices, markNoticesRead} from './list';
export {notify, type NewNotice, type StoredNotice} from './notify';
export {mailUnlessMuted, type OptionalMail} from './optional-mail';
export {createLocalPush} from './push';

export const notices: Feature = {
  async routes(app, services) {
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

    app.get(
      '/me/mail',
      {schema: {summary: 'Which optional mail you get', response: {200: mailSettingsSchema}}},
      ({viewer}) => loadMailSettings(db, viewer.id),
    );

    app.patch(
      '/me/mail',
      {
        schema: {
          summary: 'Turn kinds of optional mail on or off',
          body: mailChangesSchema,
          response: {200: mailSettingsSchema},
        },
      },
      ({viewer, body}) => changeMailSettings(db, viewer.id, body),
    );

    await app.register(async (scope: Api) => addUnsubscribeRoutes(scope, services));
  },
  deadlines: {push_notice: pushNotice},
  bulkDeadlines: {prune_notices: pruneNotices},
  subscriptions: [
    accountDeleted.subscribe(async (_, trx, {userId}) => {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
    }),
  ],
};
