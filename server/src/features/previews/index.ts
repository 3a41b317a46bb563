import {previewQuerySchema, previewSchema} from '@carpool/core';
import {PUBLIC} from '../../platform/http/authentication';
import {notFound} from '../../platform/http/errors';
import type {Feature} from '../../platform/http/feature';
import {previewOf} from './preview';

export {pageCardOf} from './page-card';

export const previews: Feature = {
  routes(app, services) {
    app.get(
      '/preview',
      {
        ...PUBLIC,
        schema: {
          summary: 'The route, day, fare and seats behind a shared link',
          querystring: previewQuerySchema,
          response: {200: previewSchema},
        },
      },
      async ({query}) => {
        const preview = await previewOf(services, query.path);
        if (!preview) throw notFound('ride');
        return preview;
      },
    );
  },
};
