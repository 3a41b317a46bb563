import type {FastifyRequest} from 'fastify';
import {pino, type DestinationStream, type Logger} from 'pino';

/** Lists what may be logged: query strings hold tokens, and database errors carry whole rows. */
const serializers = {
  req: ({method, url, ip}: FastifyRequest) => ({method, path: url.split(/[?#]/)[0], ip}),
  err: ({name, message, code, stack}: NodeJS.ErrnoException) => ({name, message, code, stack}),
};

export const createLog = (destination: DestinationStream): Logger =>
  pino({serializers}, destination);
