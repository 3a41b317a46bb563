import {fileURLToPath} from 'node:url';
import type {World} from './world';

/** The web app's page as it is written, which needs no build. */
export const UNBUILT_WEB_ROOT = fileURLToPath(new URL('../../app/web', import.meta.url));

/** The Open Graph tags that a chat app finds at a path of the app, still escaped. */
export async function cardAt(world: World, path: string) {
  const {body} = await world.app.inject({url: `/app/${path}`});
  const tags = [...body.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g)];
  return Object.fromEntries(tags.map(([, name, text]) => [name, text]));
}
