const MAX_PATH_LENGTH = 400;
const PARAM = '[a-zA-Z]+=[\\w%:-]{1,100}';
const WHOLE_PARAM = new RegExp(`^${PARAM}$`);
const APP_PATH = new RegExp(`^[a-z][\\w-]*(/[\\w-]+)*(\\?${PARAM}(&${PARAM})*)?$`);

/** What follows /app/. With no dot and no leading slash, it can lead nowhere else. */
export const isAppPath = (path: string): boolean =>
  path.length <= MAX_PATH_LENGTH && APP_PATH.test(path);

/** A link's path without the fragment and the odd params that chat apps and mail scanners add. */
export function toAppPath(link: string): string | undefined {
  const [address = ''] = link.split('#');
  const [screen = '', query = ''] = address.split('?');
  const params = query.split('&').filter(param => WHOLE_PARAM.test(param));
  const path = screen.replace(/\/$/, '') + (params.length > 0 ? `?${params.join('&')}` : '');
  return isAppPath(path) ? path : undefined;
}

/** Whether a path is that of a ride or a wanted ride, which anyone may preview. */
export const isRidePath = (path: string): boolean =>
  /^(trips\/[^/?]+(\/checkout\/\d+|\/)?(\?|$)|drive\?(.*&)?origin=)/.test(path);
