/** SQLSTATEs of a server that is unreachable, stopping, starting or full, and the network's own. */
const CODES =
  /^(08...|57P0[1-3]|53300|25P03|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;
/** The driver gives these no code. */
const MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether the database was away, so that the same request may well succeed later. */
export const isOutage = ({code = '', message}: {code?: string; message: string}): boolean =>
  CODES.test(code) || MESSAGES.test(message);
