import type {SearchQuery, SearchResults} from '@carpool/core';
import type {Viewer} from '../members/accounts/sessions';
import type {Services} from '../../platform/services';
import type {LiveBoard} from './trip-index/live-board';
import {findRides} from './find-rides';
import {checkWantedRide} from './wanted-ride';

/** The whole of a search, from checking what was asked to the page of cards. See `findRides`. */
export function searchRides(
  services: Services,
  board: LiveBoard,
  viewer: Viewer,
  query: SearchQuery,
  reach?: number,
): Promise<SearchResults> {
  const journey = checkWantedRide(services, query);
  return board.view(viewer, view => findRides(view, journey, query, reach));
}
