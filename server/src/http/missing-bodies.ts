import type {FastifyInstance} from 'fastify';

/** Calls whose fields are all optional may leave the body out, even under a JSON content type. */
export function acceptMissingBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
