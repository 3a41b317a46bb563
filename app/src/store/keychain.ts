import {secureStore} from '../device/secureStore';

export const TOKEN_KEY = 'session-token';
/** Pickup codes, by booking id. */
export const CODES_KEY = 'pickup-codes';
/** The tokens of sessions that were signed out of here, until the server has ended them. */
export const SIGN_OUTS_KEY = 'sign-outs';

let lastWork: Promise<unknown> = Promise.resolve();

/** Keychain work runs in order, so that a slow write can't land after a sign-out's wipe. */
export function inKeychain<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastWork.then(work, work);
  lastWork = result;
  return result;
}

export async function readJson<Value>(key: string, whenAbsent: Value): Promise<Value> {
  const text = await secureStore.get(key).catch(() => null);
  return text ? (JSON.parse(text) as Value) : whenAbsent;
}

/** An empty list or record leaves no entry behind. */
export const writeJson = (key: string, value: object) =>
  Object.keys(value).length > 0
    ? secureStore.set(key, JSON.stringify(value))
    : secureStore.remove(key);
