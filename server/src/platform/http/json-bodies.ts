import type {FastifyInstance} from 'fastify';
import {ApiError} from './errors';

export const MAX_NESTING = 8;

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

/** Calls whose fields are all optional may leave the body out, even under a JSON content type. */
export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    if (!isDeeperThan(MAX_NESTING, request.body)) return done();
    done(new ApiError(413, 'too_large', `Nest JSON at most ${MAX_NESTING} levels deep`));
  });
}
