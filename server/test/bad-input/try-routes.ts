import {errorSchema, SECOND} from '@carpool/core';
import fc from 'fast-check';
import type {InjectOptions, LightMyRequestResponse} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';
import {inspect} from 'node:util';
import {checkMoney} from '../money-invariants';
import {CALLS, type Call} from '../privacy/calls';
import {setScene, VIEWERS} from '../privacy/scene';
import type {World} from '../world';
import {asBytes, oddRequests, type Draft, type Operation} from './odd-requests';

const PATIENCE = 30 * SECOND;

async function draftOf({id = '', query = {}, body, token}: Call): Promise<Draft> {
  const form = body instanceof FormData ? new Response(body) : undefined;
  const type = form?.headers.get('content-type') ?? 'application/json';
  return {
    id,
    query: Object.entries(query),
    headers: {authorization: `Bearer ${token}`, 'content-type': type},
    body: form ? Buffer.from(await form.arrayBuffer()) : body,
  };
}

export function faultIn(reply?: LightMyRequestResponse): string | undefined {
  if (!reply) return 'no answer';
  const {statusCode, headers} = reply;
  if (statusCode >= 500) return String(statusCode);
  if (statusCode < 400) return undefined;
  if (statusCode === 429 && !headers['retry-after']) return '429 without Retry-After';
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson && errorSchema.safeParse(reply.json()).success ? undefined : 'a misshapen error';
}

/** Sends each route of the OpenAPI document its valid calls, spoiled `calls` times a field. */
export async function tryRoutes(world: World, {seed, calls}: {seed: number; calls: number}) {
  const {db} = world.services;
  const scene = await setScene(world);
  const {paths} = await world.succeeded(
    world.guest.get<{paths: Record<string, Record<string, Operation>>}>('/openapi.json'),
  );
  const faults: string[] = [];
  const statuses: Record<string, number[]> = {};

  // The privacy test fails if a route is missing from CALLS.
  for (const [index, [route, callsOf]] of Object.entries(CALLS).entries()) {
    const [method = '', path = ''] = route.split(' ');
    const operation = paths[path]?.[method.toLowerCase()] ?? {};
    const requests: fc.Arbitrary<Draft>[][] = [];
    for (const viewer of VIEWERS.map(name => scene.people[name])) {
      for (const call of await callsOf(scene, viewer)) {
        requests.push(oddRequests(operation, await draftOf({token: viewer.token, ...call})));
      }
    }
    const drafts = (requests[0] ?? []).flatMap((_, field) =>
      fc.sample(fc.oneof(...requests.map(ofCall => ofCall[field]!)), {
        seed: seed * 100_000 + index * 100 + field,
        numRuns: calls,
        unbiased: true,
      }),
    );
    for (const draft of drafts) {
      const sent = world.app.inject({
        method: method as InjectOptions['method'],
        url: `${path.replace(/\{\w+\}/, () => draft.id)}?${new URLSearchParams(draft.query)}`,
        headers: draft.headers,
        payload: asBytes(draft.body),
      });
      const reply = await Promise.race([sent, sleep(PATIENCE, undefined, {ref: false})]);
      const fault = faultIn(reply);
      if (fault)
        faults.push(`${route} gave ${fault} for ${inspect(draft, {maxStringLength: 200})}`);
      (statuses[route] ??= []).push(reply?.statusCode ?? 0);
      // Or the limits would keep the calls that follow from the logic.
      if (reply?.statusCode === 429) await db.deleteFrom('quotaCounts').execute();
    }
  }

  // What was accepted must not break the work that it leaves for later.
  await world.workers.runDue();
  const failed = await db
    .selectFrom('deadlines')
    .select('kind')
    .where('failures', '>', 0)
    .execute();
  faults.push(...failed.map(({kind}) => `The deadline ${kind} failed`));
  await checkMoney(db);
  return {faults, statuses};
}
