import {MINUTE, SECOND, type ErrorBody} from '@carpool/core';

export type FieldErrors = Record<string, string>;

/** A refusal meant for the caller. Its message is shown to students as it stands. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
    /** The screen of what stands in the way. */
    readonly path?: string,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    const {code, message, fields, path} = this;
    return {error: {code, message, fields, path}};
  }
}

/** A refusal that time will lift. `wait` is in milliseconds, and is sent as Retry-After. */
export class TryLater extends ApiError {
  constructor(
    status: number,
    code: string,
    message: string,
    readonly wait: number,
  ) {
    super(status, code, message);
  }
}

export const unauthenticated = () => new ApiError(401, 'unauthenticated', 'Sign in to continue');

export const forbidden = (code: string, message: string) => new ApiError(403, code, message);

/** Also the answer for what exists but is not the caller's to see. */
export const notFound = (thing: string) =>
  new ApiError(404, 'not_found', `We can't find that ${thing}`);

export const conflict = (code: string, message: string) => new ApiError(409, code, message);

export const invalid = (fields: FieldErrors, code = 'invalid') =>
  new ApiError(422, code, Object.values(fields)[0] ?? 'Check what you entered', fields);

export const tooFast = (message: string, wait = MINUTE) =>
  new TryLater(429, 'rate_limited', message, wait);

export const unavailable = () =>
  new TryLater(
    503,
    'unavailable',
    'Carpool is unavailable for a moment. Please try again.',
    2 * SECOND,
  );
