import {newRatingSchema, ratingSchema} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {forgetComments, moveRatings} from './accounts';
import {inviteRatings, scheduleInvitations} from './invitations';
import {rateBooking} from './rate-booking';
import {countRides} from './ride-counts';

export {hideRating} from './hide-rating';
export {rateBooking};

export {driverRated} from './rate-booking';

export const ratings: Feature = {
  routes(app, services) {
    app.post(
      '/ratings',
      {
        schema: {
          summary: 'Rate the other person on a boarded booking',
          body: newRatingSchema,
          response: {201: ratingSchema},
        },
      },
      async ({body, viewer}, reply) =>
        reply.status(201).send(await rateBooking(services, viewer.id, body)),
    );
  },
  deadlines: {invite_ratings: inviteRatings},
  subscriptions: [countRides, scheduleInvitations, forgetComments, moveRatings],
};
