import {
  HOUR,
  idempotencyHeadersSchema,
  idempotencyKeySchema,
  outcomeQuerySchema,
  outcomeSchema,
} from '@carpool/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Services} from '../../services';
import {bearerToken, PUBLIC} from '../authentication';
import type {Tracker} from '../drain';
import {conflict, invalid} from '../errors';
import type {Api} from '../feature';
import {spendQuota, type Quota} from '../quota';
import {networkOf} from '../rate-limits';
import {recordOf, type RequestRecord} from './records';

const SIGNED_OUT_LOOK_UPS: Quota = {
  name: 'look-ups',
  limit: 1000,
  window: HOUR,
  message: 'Too many requests from your network. Try again later.',
};

const WITHOUT_ANSWER = {
  running: () => conflict('still_running', 'That request is still being handled'),
  not_received: () => conflict('given_up', 'That request came after it was given up on'),
  unknown: () => conflict('outcome_unknown', "We can't tell whether that request was done"),
};

/** Makes every changing route that is added after this safe to repeat, and able to be looked up. */
export function rememberRequests(app: Api, services: Services, track: Tracker): void {
  const recordFor = (request: FastifyRequest, key: string) =>
    recordOf(services, bearerToken(request) ?? '', key);
  const running = new WeakMap<FastifyRequest, RequestRecord>();

  async function runOnce(request: FastifyRequest, reply: FastifyReply) {
    const header = request.headers['idempotency-key'];
    if (header === undefined) return;
    const {data: key} = idempotencyKeySchema.safeParse(header);
    if (!key) throw invalid({'idempotency-key': 'Use an Idempotency-Key of 1 to 200 characters'});
    const record = recordFor(request, key);
    const asked = [request.method, request.url, request.body];
    // A route that names the header finds its own repeats, and draws the answer afresh.
    const repeatable = request.routeOptions.schema?.headers === idempotencyHeadersSchema;
    if (await record.claim(asked, repeatable)) return void running.set(request, record);

    const {outcome, answer, isFor} = await record.read();
    if (outcome.state !== 'done' && outcome.state !== 'refused')
      throw WITHOUT_ANSWER[outcome.state]();
    if (!isFor(asked))
      throw conflict('key_reused', 'That Idempotency-Key was already used for another request');
    return reply
      .status(outcome.status ?? 200)
      .type('application/json')
      .send(answer);
  }

  async function saveAnswer(request: FastifyRequest, reply: FastifyReply, answer: unknown) {
    // The change is made by now, so a failure here must not replace its answer.
    await running
      .get(request)
      ?.saveAnswer(reply.statusCode, String(answer))
      .catch((err: unknown) => request.log.error({err}, 'An answer could not be saved'));
    return answer;
  }

  app.post(
    '/outcomes',
    {
      ...PUBLIC,
      schema: {
        summary: 'What became of a request with an Idempotency-Key. Send the token that it had',
        body: outcomeQuerySchema,
        response: {200: outcomeSchema},
      },
    },
    async request => {
      if (!request.viewer) await spendQuota(services, SIGNED_OUT_LOOK_UPS, networkOf(request.ip));
      return recordFor(request, request.body.key).lookUp();
    },
  );

  app.addHook('onRoute', route => {
    if (route.method === 'GET' || route.method === 'HEAD') return;
    route.preHandler = [route.preHandler ?? [], track(runOnce)].flat();
    route.onSend = [route.onSend ?? [], track(saveAnswer)].flat();
  });
}
