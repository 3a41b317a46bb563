import {
  idParamsSchema,
  meSchema,
  pageQuerySchema,
  profileChangesSchema,
  profileSchema,
  reviewsSchema,
} from '@carpool/core';
import type {Api, Feature} from '../../../platform/http/feature';
import {editProfile} from './edit-profile';
import {loadMe} from './person';
import {addPhotoRoutes} from './photo-routes';
import {signPhotos} from './photos';
import {loadProfile, loadReviews} from './profile';

export const profiles: Feature = {
  bulkDeadlines: {sign_photos: signPhotos},
  async routes(app, services) {
    app.get(
      '/users/:id',
      {
        schema: {
          summary: "Read a student's profile, with their first page of reviews",
          params: idParamsSchema,
          response: {200: profileSchema},
        },
      },
      ({params, viewer}) => loadProfile(services, params.id, viewer.id),
    );

    app.get(
      '/users/:id/reviews',
      {
        schema: {
          summary: "Page through a student's reviews, newest first",
          params: idParamsSchema,
          querystring: pageQuerySchema,
          response: {200: reviewsSchema},
        },
      },
      ({params, query, viewer}) => loadReviews(services, params.id, viewer.id, query.cursor),
    );

    app.patch(
      '/me',
      {
        schema: {
          summary: 'Change your name, year or bio',
          body: profileChangesSchema,
          response: {200: meSchema},
        },
      },
      async ({body, viewer}) => {
        await editProfile(services, viewer.id, body);
        return loadMe(services, viewer.id);
      },
    );

    await app.register((scope: Api) => addPhotoRoutes(scope, services));
  },
};
