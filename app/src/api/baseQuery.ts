import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import type {AppDispatch, RootState} from '../store';
import {serverAnswered} from '../store/connection';
import {concernsRides, rideRefused, ridesReceived} from '../store/rides';
import {sessionCleared} from '../store/session';
import {sendChange} from './changes';
import {offlineError, type ApiError} from './errors';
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
  const sentAt = Date.now();

  if (type === 'mutation' && !state().connection.online) return {error: offlineError()};
  const answer = await (type === 'mutation' && !options?.unchecked
    ? dispatch(sendChange(endpoint, request))
    : ask(request, token, signal));
  const {data, error} = answer;
  // An answer that outlives its sign-in must not touch the next person's data.
  if (token === null || state().session.token !== token || signal.aborted) return answer;

  if (!error) {
    if (state().connection.showingSaved) dispatch(serverAnswered());
    const arrivedAt = Date.now();
    // A change's answer outranks every read that began before it arrived.
    const askedAt = type === 'mutation' ? arrivedAt : sentAt;
    const received = {path, data: Object(data) as object, askedAt, arrivedAt};
    if (concernsRides(received)) dispatch(ridesReceived(received));
    return answer;
  }
  // A change of her own may be what ended the session, and its outcome will say so.
  if (error.code === 'unauthenticated' && state().changes.pending.length === 0)
    dispatch(sessionCleared({expired: true}));
  if (type === 'query' && [403, 404].includes(error.status)) dispatch(rideRefused(path));
  return answer;
};
