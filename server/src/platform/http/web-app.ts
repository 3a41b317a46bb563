import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {sep} from 'node:path';
import {PUBLIC} from './authentication';

/** Serves the browser build at /app/. Any path that isn't a file is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const named = path.includes(`${sep}assets${sep}`);
      reply.header('cache-control', named ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  const hidden = {...PUBLIC, schema: {hide: true}};
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{Params: {'*': string}}>('/app/*', hidden, ({params: {'*': path}}, reply) =>
    reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html'),
  );
}
