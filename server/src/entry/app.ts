import swagger from '@fastify/swagger';
import Fastify, {type FastifyBaseLogger} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {viewerFinder} from '../features/members';
import manifest from '../../../package.json' with {type: 'json'};
import {pageCardOf} from '../features/previews';
import {features} from './features';
import {identifyViewers, PUBLIC, requireSessions} from '../platform/http/authentication';
import {identifyDevices} from '../platform/http/devices';
import {sendError} from '../platform/http/error-handler';
import {notFound} from '../platform/http/errors';
import type {Api} from '../platform/http/feature';
import {rememberRequests} from '../platform/http/idempotency';
import {readJsonBodies} from '../platform/http/json-bodies';
import {limitRates} from '../platform/http/rate-limits';
import {REQUEST_LIMITS} from '../platform/http/request-limits';
import {addSecurityHeaders} from '../platform/http/security-headers';
import {compileSerializer} from '../platform/http/serializer';
import {serveWebApp} from '../platform/http/web-app';
import {drainOnClose} from '../platform/http/drain';
import type {Services} from '../platform/services';

export interface AppOptions {
  /** The folder of the browser build. */
  webRoot?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Limits each student's and each network's requests by the minute. */
  limitRates?: boolean;
  /** Adds hooks and routes ahead of the product's own. */
  extend?(app: Api): void | Promise<void>;
}

/** Assembles the API. Listening and running deadlines are the caller's to start. */
export async function buildApp(services: Services, options: AppOptions = {}): Promise<Api> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    ...REQUEST_LIMITS,
    // A request that arrives during a shutdown is served, where Fastify would refuse it in its own shape.
    return503OnClosing: false,
    frameworkErrors: sendError,
    trustProxy: options.trustProxy,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  readJsonBodies(app);
  const track = drainOnClose(app);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });

  addSecurityHeaders(app);
  await app.register(swagger, {
    openapi: {
      info: {title: 'Carpool API', version: manifest.version},
      components: {securitySchemes: {session: {type: 'http', scheme: 'bearer'}}},
      security: [{session: []}],
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {...PUBLIC, schema: {hide: true}}, () => app.swagger());

  app.addHook('onRequest', (_request, reply, done) => {
    // The app measures deadlines on this clock, since a phone's own may be wrong.
    reply.header('date', services.clock.now().toUTCString()).header('cache-control', 'no-store');
    done();
  });
  await options.extend?.(app);
  identifyViewers(app, viewerFinder(services), track);
  identifyDevices(app, services.secrets);
  if (options.limitRates) await limitRates(app);
  requireSessions(app);
  rememberRequests(app, services, track);
  for (const feature of features) await feature.routes?.(app, services);
  if (options.webRoot) await serveWebApp(app, options.webRoot, path => pageCardOf(services, path));
  return app;
}
