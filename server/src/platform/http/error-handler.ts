import {SECOND} from '@carpool/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isOutage} from '../db/outage';
import {ApiError, invalid, notFound, TryLater, unavailable, type FieldErrors} from './errors';

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validationContext === 'params') return notFound('page');
  if (error.validation) {
    const fields: FieldErrors = {};
    for (const {instancePath, message} of error.validation) {
      fields[instancePath.split('/')[1] || 'body'] ??= message ?? 'Check this field';
    }
    return invalid(fields);
  }
  const status = error.statusCode ?? (isOutage(error) ? 503 : 500);
  if (status === 503) return unavailable();
  return status < 500
    ? new ApiError(status, CODES_BY_STATUS[status] ?? 'bad_request', error.message)
    : new ApiError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toApiError(error);
  if (refusal.status >= 500) request.log.error({err: error}, 'Request failed');
  if (refusal instanceof TryLater) reply.header('retry-after', Math.ceil(refusal.wait / SECOND));
  void reply.status(refusal.status).send(refusal.toBody());
}
