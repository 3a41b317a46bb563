import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {IncomingMessage, ServerResponse} from 'node:http';
import {Socket} from 'node:net';

/** They are the same for every reply, so Helmet works them out once. */
function securityHeaders() {
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  })(blank.req, blank, () => undefined);
  return blank.getHeaders();
}

export function addSecurityHeaders(app: FastifyInstance): void {
  const headers = securityHeaders();
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
