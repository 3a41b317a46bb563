import {searchQuerySchema, searchResultsSchema, suggestionsSchema} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {openLiveBoard} from './trip-index/live-board';
import {searchRides} from './search-rides';
import {suggestRides} from './suggest-rides';

export const search: Feature = {
  async routes(app, services) {
    const board = await openLiveBoard(services);
    app.get(
      '/trips',
      {
        schema: {
          summary: "Find rides heading the rider's way",
          querystring: searchQuerySchema,
          response: {200: searchResultsSchema},
        },
        // The board holds only public fields, so there is nothing for the slower filter to drop.
        serializerCompiler: () => JSON.stringify,
      },
      ({viewer, query}) => searchRides(services, board, viewer, query),
    );
    app.get(
      '/trips/suggested',
      {
        schema: {
          summary: "List upcoming rides from the student's campus, and routes that have rides",
          response: {200: suggestionsSchema},
        },
      },
      ({viewer}) => board.view(viewer, view => suggestRides(services, view)),
    );
  },
};
