import type {Person} from '@carpool/core';
import type {PersistedState} from 'redux-persist';
import {secureStore} from '../device/secureStore';
import {CODES_KEY, readJson, writeJson} from './keychain';
import {NO_RIDES, withAnswer} from './rides';

type Saved = Record<string, unknown>;

/** Version 1 knew one rating for a person. Until the server is asked, it stands for the driver rating. */
function withDriverRating(_: string, value: Partial<Person> | null) {
  if (value?.ratingCount === undefined) return value;
  return {driverRatingAvg: value.ratingAvg, driverRaters: value.ratingCount, ...value};
}

/** Version 1 kept whole answers by path, newest first, and each one's codes under a key of its own. */
async function toOneCopyOfEachRide({offlineCache, ...saved}: Saved): Promise<Saved> {
  const {answers = []} = (offlineCache ?? {}) as {answers?: {path: string; json: string}[]};
  const oldKeys = answers.map(({path}) => `pickup-codes:${path}`);
  const codes = await Promise.all([CODES_KEY, ...oldKeys].map(key => readJson(key, {})));
  // A keychain that refuses must not cost the bookings too. The server gives the codes again.
  await writeJson(CODES_KEY, Object.assign({}, ...codes))
    .then(() => Promise.all(oldKeys.map(key => secureStore.remove(key))))
    .catch(() => undefined);

  const rides = answers.reduceRight(
    (rides, {path, json}) =>
      withAnswer(rides, {
        path,
        data: JSON.parse(json, withDriverRating) as object,
        askedAt: 0,
        arrivedAt: 0,
      }),
    NO_RIDES,
  );
  return {...saved, rides};
}

/** When a saved shape changes, add a step: the first turns version 1 into 2, and so on. */
const STEPS = [toOneCopyOfEachRide];

export const CACHE_VERSION = STEPS.length + 1;

export async function migrate(stored: PersistedState): Promise<PersistedState> {
  if (!stored) return undefined;
  let saved: Saved = stored;
  for (const step of STEPS.slice(stored._persist.version - 1)) saved = await step(saved);
  return {...saved, _persist: stored._persist};
}
