/**
 * SQLSTATEs of a server that is unreachable, out of disk or memory, stopping, read-only, or past a
 * limit on locks or statements; then the network's own codes.
 */
const CODES =
  /^(08...|53...|57P0[1-3]|58030|25006|25P03|40P01|55P03|57014|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;

export const NO_REPLY = 'Query read timeout';

/** The driver gives these no code. */
const MESSAGES = [
  NO_REPLY,
  'Connection terminated',
  'Client has encountered a connection error',
  'Client was closed',
  'timeout exceeded when trying to connect',
];

/** Whether the database was away or busy, so that the same request may well succeed later. */
export const isOutage = ({code = '', message}: {code?: string; message: string}): boolean =>
  CODES.test(code) || MESSAGES.some(known => message.startsWith(known));
