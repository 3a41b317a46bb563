import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import type {RootState} from '../store';
import {serverAnswered, servedFromCache} from '../store/connection';
import {answerForgotten, answerSaved, openAnswer, sealAnswer} from '../store/offlineCache';
import {OFFLINE_ENDPOINTS} from '../store/offlineEndpoints';
import {sessionCleared} from '../store/session';
import {offlineError, toApiError, type ApiError} from './errors';
import {pathOf, send, type ApiRequest} from './http';

export const baseQuery: BaseQueryFn<string | ApiRequest, unknown, ApiError> = async (
  input,
  {getState, dispatch, endpoint, type, signal},
) => {
  const state = () => getState() as RootState;
  const request = typeof input === 'string' ? {url: input} : input;
  const path = pathOf(request);
  const {token} = state().session;
  // An answer that outlives its sign-in must not touch the next person's data.
  const sameSession = () => token !== null && state().session.token === token;
  const keptOffline = type === 'query' && OFFLINE_ENDPOINTS.includes(endpoint);

  if (type === 'mutation' && !state().connection.online) return {error: offlineError()};

  try {
    const data = await send(request, token, signal);
    if (state().connection.showingSaved) dispatch(serverAnswered());
    if (keptOffline && sameSession()) dispatch(answerSaved(sealAnswer(endpoint, path, data)));
    return {data};
  } catch (thrown) {
    const error = toApiError(thrown);
    if (!sameSession() || signal.aborted) return {error};
    if (error.status === 401 && error.code === 'unauthenticated')
      dispatch(sessionCleared({expired: true}));

    const saved = keptOffline && state().offlineCache.answers.find(answer => answer.path === path);
    if (saved && (error.status === 0 || error.status >= 500)) {
      dispatch(servedFromCache());
      return {data: await openAnswer(saved)};
    }
    if (saved && (error.status === 403 || error.status === 404)) dispatch(answerForgotten(path));
    return {error};
  }
};
