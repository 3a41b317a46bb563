import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import type {AppDispatch, RootState} from '../store';
import {serverAnswered, servedFromCache} from '../store/connection';
import {answerForgotten, answerSaved, openAnswer, sealAnswer} from '../store/offlineCache';
import {OFFLINE_ENDPOINTS} from '../store/offlineEndpoints';
import {sessionCleared} from '../store/session';
import {sendChange} from './changes';
import {isUnanswered, offlineError, type ApiError} from './errors';
import {ask, pathOf, type ApiRequest} from './http';

interface Options {
  unchecked?: boolean;
}

export const baseQuery: BaseQueryFn<string | ApiRequest, unknown, ApiError, Options> = async (
  input,
  {getState, dispatch: untyped, endpoint, type, signal},
  options,
) => {
  const dispatch: AppDispatch = untyped;
  const state = () => getState() as RootState;
  const request = typeof input === 'string' ? {url: input} : input;
  const path = pathOf(request);
  const {token} = state().session;
  const keptOffline = type === 'query' && OFFLINE_ENDPOINTS.includes(endpoint);

  if (type === 'mutation' && !state().connection.online) return {error: offlineError()};
  const answer = await (type === 'mutation' && !options?.unchecked
    ? dispatch(sendChange(endpoint, request))
    : ask(request, token, signal));
  const {data, error} = answer;
  // An answer that outlives its sign-in must not touch the next person's data.
  if (token === null || state().session.token !== token || signal.aborted) return answer;

  if (!error) {
    if (state().connection.showingSaved) dispatch(serverAnswered());
    if (keptOffline) dispatch(answerSaved(sealAnswer(endpoint, path, data)));
    return answer;
  }
  // A change of her own may be what ended the session, and its outcome will say so.
  if (error.code === 'unauthenticated' && state().changes.pending.length === 0)
    dispatch(sessionCleared({expired: true}));

  const saved = keptOffline && state().offlineCache.answers.find(one => one.path === path);
  if (saved && isUnanswered(error)) {
    dispatch(servedFromCache());
    return {data: await openAnswer(saved)};
  }
  if (saved && (error.status === 403 || error.status === 404)) dispatch(answerForgotten(path));
  return answer;
};
