import axios from 'axios';
import {settings} from '../device/settings';
import {readDeviceToken} from './deviceToken';
import {toApiError, type ApiError} from './errors';
import {noteServerTime} from './serverClock';

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: unknown;
  params?: object;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export type Answer =
  | {data: unknown; error?: undefined; meta?: {status: number}}
  | {data?: undefined; error: ApiError; meta?: undefined};

const TIMEOUT_MS = 15_000;

/** The full address of a path on the server, such as a photo's. */
export const serverUrl = (path: string) => settings.apiUrl + path;

/** The path with its query string. */
export const pathOf = ({url, params}: ApiRequest) => axios.getUri({url, params});

async function send(request: ApiRequest, token: string | null, signal?: AbortSignal) {
  const response = await axios.request<unknown>({
    url: serverUrl(pathOf(request)),
    method: request.method,
    data: request.body,
    timeout: request.timeoutMs ?? TIMEOUT_MS,
    signal,
    // There are no cookies, and looking for one would hold each request until a screen is drawn.
    withXSRFToken: false,
    headers: {
      Authorization: token ? `Bearer ${token}` : undefined,
      'Device-Token': token ? undefined : await readDeviceToken(),
      'Idempotency-Key': request.idempotencyKey,
      // Axios would otherwise call an empty POST a form, which the server refuses.
      ...(request.body === undefined && {'Content-Type': false}),
    },
  });
  noteServerTime(response.headers?.date);
  return {data: response.data, meta: {status: response.status}};
}

export const ask = (
  request: ApiRequest,
  token: string | null,
  signal?: AbortSignal,
): Promise<Answer> =>
  send(request, token, signal).catch((thrown: unknown) => ({error: toApiError(thrown)}));
