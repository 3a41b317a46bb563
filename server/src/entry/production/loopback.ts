import {isIPv4} from 'node:net';

/** Whether a host name or address, with or without a URL's brackets, is this machine's own. */
export const isLoopback = (host: string): boolean =>
  isIPv4(host) ? host.startsWith('127.') : /^(localhost|\[?::1]?)$/i.test(host);
