import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

// Built once. Fastify's plugin for it would parse the policy again for every request.
const secure = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
}
