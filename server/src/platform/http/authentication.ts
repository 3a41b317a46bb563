import type {FastifyInstance, FastifyRequest} from 'fastify';
import {unauthenticated} from './errors';
import type {Tracker} from './drain';

export interface Viewer {
  id: string;
  schoolId: string;
}

export type FindViewer = (token: string) => Promise<Viewer | undefined>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in student. On a public route, absent unless a valid token came. */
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

const needsSession = ({is404, routeOptions}: FastifyRequest) =>
  !is404 && !routeOptions.config.public;

/** On public routes too, so that a student's chat socket doesn't count against their network. */
export function identifyViewers(
  app: FastifyInstance,
  findViewer: FindViewer,
  track: Tracker,
): void {
  app.decorateRequest('viewer');
  async function identify(request: FastifyRequest) {
    const token = bearerToken(request);
    const viewer = token && (await findViewer(token));
    if (viewer) request.viewer = viewer;
  }
  app.addHook('onRequest', track(identify));
}

/** Every route needs a session unless it opts out. */
export function requireSessions(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) =>
    done(needsSession(request) && !request.viewer ? unauthenticated() : undefined),
  );
}
