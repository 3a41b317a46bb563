import {MINUTE, shift, type ErrorBody, type Outcome} from '@carpool/core';
import {createSecrets} from '../../secrets';
import type {Services} from '../../services';

/** Longer than any request runs, so one still unanswered was on a server that stopped. */
const LONGEST_RUN = MINUTE;

/**
 * The server's memory of one Idempotency-Key. It belongs to the token that came with the key, so
 * it can still be looked up after a request that ends its own session.
 */
export function recordOf({db, clock, secrets}: Services, token: string, key: string) {
  const digest = (purpose: string, more?: unknown) =>
    secrets.keyedHash(purpose, JSON.stringify([token, key, more]));
  const id = digest('request');
  // An answer can hold personal data. Neither the token nor the key is stored, so only the caller opens it.
  const sealer = () => createSecrets(digest('answer'));

  const insert = (fingerprint: string | null) =>
    db.insertInto('idempotentRequests').values({id, fingerprint, startedAt: clock.now()});

  async function read() {
    const {fingerprint, status, sealedAnswer, startedAt} = await db
      .selectFrom('idempotentRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const answer = sealedAnswer === null ? '' : sealer().unseal(sealedAnswer);
    const outcome = fingerprint ? outcomeOf(status, answer, startedAt) : NOT_RECEIVED;
    return {outcome, answer, isFor: (request: unknown) => digest('body', request) === fingerprint};
  }

  function outcomeOf(status: number | null, answer: string, startedAt: Date): Outcome {
    if (status === null)
      return {state: clock.now() < shift(startedAt, LONGEST_RUN) ? 'running' : 'unknown'};
    if (status >= 500) return {state: 'unknown'};
    if (status < 400) return {state: 'done', status};
    return {state: 'refused', status, error: (JSON.parse(answer) as ErrorBody).error};
  }

  return {
    read,

    /** Says whether the request may run: under a new key, after a 429, or if it is `repeatable`. */
    async claim(request: unknown, repeatable: boolean): Promise<boolean> {
      const fingerprint = digest('body', request);
      const claimed = await insert(fingerprint)
        .onConflict(earlier =>
          earlier
            .column('id')
            .doUpdateSet({fingerprint, status: null, sealedAnswer: null, startedAt: clock.now()})
            .where(eb =>
              repeatable
                ? eb('idempotentRequests.fingerprint', 'is not', null)
                : eb('idempotentRequests.status', '=', 429),
            ),
        )
        .returning('id')
        .executeTakeFirst();
      return claimed !== undefined;
    },

    async saveAnswer(status: number, answer: string): Promise<void> {
      await db
        .updateTable('idempotentRequests')
        .set({status, sealedAnswer: sealer().seal(answer)})
        .where('id', '=', id)
        .execute();
    },

    /** Takes the key if nothing has, so that a request still on its way can't make the answer false. */
    async lookUp(): Promise<Outcome> {
      await insert(null)
        .onConflict(earlier => earlier.column('id').doNothing())
        .execute();
      return (await read()).outcome;
    },
  };
}

const NOT_RECEIVED: Outcome = {state: 'not_received'};

export type RequestRecord = ReturnType<typeof recordOf>;
