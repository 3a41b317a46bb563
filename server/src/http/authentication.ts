import type {FastifyInstance, FastifyRequest} from 'fastify';
import {resumeSession, type Viewer} from '../accounts/sessions';
import type {Services} from '../services';
import {unauthenticated} from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in student. Absent on public routes. */
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

/** Route options for the few routes that need no session. */
export const PUBLIC = {config: {public: true}};

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Every route needs a session unless it opts out. */
export function requireSessions(app: FastifyInstance, services: Services): void {
  app.decorateRequest('viewer');
  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = bearerToken(request);
    const viewer = token && (await resumeSession(services, token));
    if (!viewer) throw unauthenticated();
    request.viewer = viewer;
  });
}
