import {platform, SERVER, type Phone, type Run} from '../harness/phone';

// Node's own, taken before React Native puts its versions in their place.
const {AbortController, Blob, fetch, FormData, setInterval, clearInterval} = globalThis;

const TICK_MS = 100;

/** Counts ticks and not the clock, since the server stands still while a module is compiled. */
function abortAfter(call: AbortController, timeout: number) {
  let left = timeout;
  return setInterval(() => (left -= TICK_MS) <= 0 && call.abort('timeout'), TICK_MS);
}

type Part = {fieldName: string; string?: string; uri?: string; name?: string; type?: string};

interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: {string?: string; formData?: Part[]};
  timeout: number;
}

export function reach({online, serverUrl}: Phone, url: string): string {
  const address = url.replace(/^wss:/, 'https:');
  if (!online || !address.startsWith(`${SERVER}/`)) throw new Error(`Can't reach ${url}`);
  return address.replace(SERVER, serverUrl);
}

function encode({files}: Phone, {data, headers: {'content-type': type, ...headers}}: Request) {
  if (!data.formData) {
    if (platform === 'android' && data.string !== undefined && !type)
      throw new Error('Payload is set but no content-type header specified');
    return {body: data.string, headers: {...headers, ...(type && {'content-type': type})}};
  }
  if (platform === 'android' && type && !type.startsWith('multipart/'))
    throw new Error(`multipart != ${type}`);
  const body = new FormData();
  for (const {fieldName, string, uri, name, type} of data.formData) {
    const bytes = files.get(uri ?? '');
    if (string !== undefined) body.append(fieldName, string);
    else if (bytes) body.append(fieldName, new Blob([bytes.slice()], {type}), name);
    else throw new Error(`Could not retrieve file for uri ${uri}`);
  }
  return {body, headers};
}

const byLowerCaseName = (headers: [string, string][]) =>
  Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value]));

/** The native module under React Native's own XMLHttpRequest and FormData. */
export function networking({phone, emit, ended}: Run) {
  const open = new Map<number, AbortController>();
  ended.addEventListener('abort', () => open.forEach(call => call.abort()));

  async function send(id: number, request: Request) {
    const call = new AbortController();
    open.set(id, call);
    const timer = request.timeout ? abortAfter(call, request.timeout) : 0;
    try {
      // Even a refusal comes after the caller has learnt the id.
      await Promise.resolve();
      const {method, url} = request;
      const options = {method, signal: call.signal, ...encode(phone, request)};
      const response = await fetch(reach(phone, url), options);
      const [headers, text] = [Object.fromEntries(response.headers), await response.text()];
      emit('didReceiveNetworkResponse', [id, response.status, headers, url]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, '', false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, String(error), call.signal.reason === 'timeout']);
    } finally {
      clearInterval(timer);
      open.delete(id);
    }
  }

  let lastId = 0;
  const sendRequest = {
    ios(request: Request, onId: (id: number) => void) {
      onId(++lastId);
      void send(lastId, {...request, headers: byLowerCaseName(Object.entries(request.headers))});
    },
    android(
      method: string,
      url: string,
      id: number,
      headers: [string, string][],
      data: Request['data'],
      _responseType: string,
      _incremental: boolean,
      timeout: number,
    ) {
      void send(id, {method, url, data, timeout, headers: byLowerCaseName(headers)});
    },
  }[platform];

  return {sendRequest, abortRequest: (id: number) => open.get(id)?.abort()};
}
