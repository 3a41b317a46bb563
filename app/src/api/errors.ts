import type {Outcome} from '@carpool/core';
import {isAxiosError} from 'axios';
import {t} from '../i18n';

export interface ApiError {
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code: string;
  message: string;
  fields: Record<string, string>;
  /** The screen of what stands in the way, such as a ride at the same time. */
  path?: string;
}

const failure = (code: string, message: string, status = 0): ApiError => ({
  status,
  code,
  message,
  fields: {},
});

export const offlineError = () => failure('offline', t('common.offline'));
export const stillCheckingError = () => failure('still_checking', t('changes.stillChecking'));

/** Why a change whose answer was lost didn't happen, or may not have. */
export function outcomeError({state, status, error}: Outcome): ApiError {
  if (error)
    return {
      ...failure(error.code, error.message, status),
      path: error.path,
      fields: error.fields ?? {},
    };
  return state === 'not_received'
    ? failure('not_received', t('changes.notReceived'))
    : failure('outcome_unknown', t('changes.unknown'));
}

/** Neither silence nor a server's failure says whether the request was done. */
export const isUnanswered = ({status}: ApiError) => status === 0 || status >= 500;

const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'code' in error && 'fields' in error;

/** Turns anything thrown by a request, or held in a query's `error`, into one shape. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<{error?: Partial<ApiError>} | undefined>(error)) {
    return isApiError(error) ? error : failure('unexpected', t('common.unexpected'));
  }
  if (
    error.code === 'ECONNABORTED' ||
    error.code === 'ETIMEDOUT' ||
    error.response?.status === 504
  ) {
    return failure('timeout', t('common.timeout'), error.response?.status);
  }
  if (!error.response) return offlineError();
  const {status, data} = error.response;
  return data?.error?.code
    ? {...failure(data.error.code, t('common.unexpected')), ...data.error, status}
    : failure('unexpected', t('common.unexpected'), status);
}
