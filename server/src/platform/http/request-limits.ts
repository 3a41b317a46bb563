import {MINUTE, SECOND} from '@carpool/core';
import type {FastifyHttpOptions} from 'fastify';
import {STATUS_CODES, type Server} from 'node:http';
import type {Socket} from 'node:net';
import {ApiError} from './errors';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_HEADER_BYTES = 16 * 1024;

const MALFORMED = new ApiError(400, 'bad_request', 'That request is not valid HTTP');
const REFUSALS: Record<string, ApiError> = {
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'too_slow', 'That took too long to send. Try again.'),
  HPE_HEADER_OVERFLOW: new ApiError(431, 'too_large', "That request's headers are too large"),
};

/** Answers what Node refuses by itself, where there is no reply to send an error through. */
function refuseConnection({code}: {code: string}, socket: Socket): void {
  const refusal = REFUSALS[code] ?? MALFORMED;
  const body = JSON.stringify(refusal.toBody());
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

/** How large and how slow a request may be. */
export const REQUEST_LIMITS = {
  bodyLimit: MAX_BODY_BYTES,
  // Time enough for the largest photo at 1 Mbit/s.
  requestTimeout: 2 * MINUTE,
  http: {
    maxHeaderSize: MAX_HEADER_BYTES,
    headersTimeout: 10 * SECOND,
    connectionsCheckingInterval: SECOND,
  },
  clientErrorHandler: refuseConnection,
} satisfies FastifyHttpOptions<Server>;
