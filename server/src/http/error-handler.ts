import type {ErrorBody} from '@carpool/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError, invalid, notFound, type FieldErrors} from './errors';

const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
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
  const status = error.statusCode ?? 500;
  return status < 500
    ? new ApiError(status, CODES_BY_STATUS[status] ?? 'bad_request', error.message)
    : new ApiError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const {status, code, message, fields} = toApiError(error);
  if (status >= 500) request.log.error({err: error}, 'Request failed');
  const body: ErrorBody = {error: {code, message, fields}};
  void reply.status(status).send(body);
}
