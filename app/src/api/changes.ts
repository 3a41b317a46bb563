import {IDEMPOTENCY_KEY_LIFE, SECOND, type Outcome} from '@carpool/core';
import {nanoid} from 'nanoid';
import type {AppThunk} from '../store';
import {
  answerLost,
  beingChecked,
  changeChecked,
  changeEnded,
  changeSent,
  type PendingChange,
} from '../store/changes';
import {isUnanswered, outcomeError, stillCheckingError, type ApiError} from './errors';
import {ask, type Answer, type ApiRequest} from './http';

/** After this long she may have changed her mind, so a request that never arrived stays unsent. */
const RESEND_WITHIN = 30 * SECOND;
const LOOK_UP_TIMEOUT = 5 * SECOND;
const LONGEST_PAUSE = 4 * SECOND;

const UNKNOWN: Outcome = {state: 'unknown'};

const pause = (tries: number) =>
  new Promise<void>(resolve => setTimeout(resolve, Math.min(250 * 2 ** tries, LONGEST_PAUSE)));

const outcomeOf = ({meta, error}: Answer): Outcome => ({
  state: error ? 'refused' : 'done',
  ...meta,
  error,
});

const worthRetrying = (error?: ApiError) => error && (isUnanswered(error) || error.status === 429);

/** Asks until the server says what became of a change. Gives nothing if she signs out meanwhile. */
export const findOutcome =
  ({key, sentAt}: PendingChange): AppThunk<Promise<Outcome | undefined>> =>
  async (dispatch, getState) => {
    const wanted = () => getState().changes.pending.some(change => change.key === key);
    dispatch(answerLost(key));
    for (let tries = 0; ; tries++) {
      await pause(tries);
      const {connection, session} = getState();
      if (!wanted()) return undefined;
      if (!connection.online) continue;
      // The server has forgotten the key by now, and would say that it never came.
      if (Date.now() - sentAt >= IDEMPOTENCY_KEY_LIFE) return UNKNOWN;
      const {data, error} = await ask(
        {url: '/outcomes', method: 'POST', body: {key}, timeoutMs: LOOK_UP_TIMEOUT},
        session.token,
      );
      const outcome = (data ?? UNKNOWN) as Outcome;
      if (wanted() && !worthRetrying(error) && outcome.state !== 'running') return outcome;
    }
  };

/** The outcome of a change whose answer was lost, with that answer or an error in its place. */
const recoverAnswer =
  (change: PendingChange, repeat: () => Promise<Answer>): AppThunk<Promise<[Answer, Outcome?]>> =>
  async dispatch => {
    for (;;) {
      const outcome = await dispatch(findOutcome(change));
      if (outcome?.state !== 'done') return [{error: outcomeError(outcome ?? UNKNOWN)}, outcome];
      const answer = await repeat();
      // The change ended its own session, as deleting an account does.
      if (answer.error?.status === 401) return [{data: {}}, outcome];
      if (!worthRetrying(answer.error)) return [answer, outcomeOf(answer)];
    }
  };

/**
 * Makes a change at most once, and resolves when its outcome is known, however long that takes.
 * The key is saved on the phone until then, so that a restart can finish the check.
 */
export const sendChange =
  (endpoint: string, request: ApiRequest, resent = false): AppThunk<Promise<Answer>> =>
  async (dispatch, getState) => {
    // A second try could double the first, or be mistaken for it.
    if (beingChecked(getState(), endpoint)) return {error: stillCheckingError()};
    const {token} = getState().session;
    const change = {key: nanoid(), endpoint, sentAt: Date.now(), checking: resent};
    const send = () => ask({...request, idempotencyKey: change.key}, token);

    dispatch(changeSent(change));
    const first = await send();
    const lost = first.error && isUnanswered(first.error);
    const [answer, outcome] = lost ? await dispatch(recoverAnswer(change, send)) : [first];
    dispatch(changeEnded(change.key));

    if (outcome?.state === 'not_received' && !resent && Date.now() - change.sentAt < RESEND_WITHIN)
      return dispatch(sendChange(endpoint, request, true));
    const found = lost ? outcome : resent && outcomeOf(first);
    if (found) dispatch(changeChecked({endpoint, outcome: found}));
    return answer;
  };
