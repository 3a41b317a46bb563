import {isRidePath} from '@carpool/core';
import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import type {FastifyInstance, RouteShorthandOptions} from 'fastify';
import {readFile} from 'node:fs/promises';
import {join, sep} from 'node:path';
import {PUBLIC} from './authentication';
import {sendError} from './error-handler';
import {ApiError} from './errors';

/** What a chat app shows for a link. */
export interface PageCard {
  title: string;
  description: string;
  image: string;
}

/** The screens that students share. */
const SHARED_SCREENS = ['/app/trips/*', '/app/drive'];

/** Only the database knows which paths are real, so all count as one. Past the limit, the app opens with no card. */
const COUNTED: RouteShorthandOptions = {
  config: {...PUBLIC.config, isGenuine: () => false},
  errorHandler: (error, request, reply) =>
    error instanceof ApiError && error.status === 429
      ? reply.sendFile('index.html')
      : sendError(error, request, reply),
};

/** Open Graph tags. Search engines are asked to leave the page out. */
const tagsFor = (card: PageCard) =>
  Object.entries({type: 'website', site_name: 'Carpool', ...card})
    .map(([name, text]) => `<meta property="og:${name}" content="${escapeHtml(text)}" />`)
    .concat('<meta name="robots" content="noindex" />')
    .join('\n');

/** Serves the browser build at /app/. Any path that isn't a file is a screen of the app. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string,
  cardOf: (path: string) => Promise<PageCard>,
): Promise<void> {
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
  for (const screen of SHARED_SCREENS) {
    app.get(screen, {...hidden, ...COUNTED}, async ({url, log}, reply) => {
      const path = url.slice('/app/'.length);
      // The app opens without its card while the database is away.
      const card =
        isRidePath(path) && (await cardOf(path).catch(err => log.warn({err}, 'No link preview')));
      if (!card) return reply.sendFile('index.html');
      const page = await readFile(join(root, 'index.html'), 'utf8');
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .send(page.replace('</head>', end => `${tagsFor(card)}\n${end}`));
    });
  }
}
