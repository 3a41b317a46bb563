import {placesQuerySchema, placesSchema} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {campusOf} from '../members';

export {knownPlace} from './known-place';

export const placeSearch: Feature = {
  routes(app, services) {
    const {geography} = services;
    app.addHook('onListen', done => {
      geography.warmUp();
      done();
    });
    app.get(
      '/places',
      {
        schema: {
          summary: 'Find places by name or position',
          querystring: placesQuerySchema,
          response: {200: placesSchema},
        },
      },
      async ({query: {q, lat, lng}, viewer}) => {
        const point = lat === undefined || lng === undefined ? undefined : {lat, lng};
        if (point && q === undefined) return {places: geography.placesAt(point)};
        return geography.search(q ?? '', point ?? campusOf(services, viewer.schoolId));
      },
    );
  },
};
