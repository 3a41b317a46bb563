import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {secureStore} from '../device/secureStore';

export interface SavedAnswer {
  endpoint: string;
  path: string;
  /** The answer without its pickup codes. */
  json: string;
  hasCodes: boolean;
}

export interface OfflineCache {
  /** Newest first. */
  answers: SavedAnswer[];
}

type CodesByBooking = Record<string, string>;

// Each endpoint has its own allowance, so browsing rides never pushes out a booking.
export const MAX_ANSWERS_PER_ENDPOINT = 30;
const MAX_CHARACTERS_PER_ENDPOINT = 300_000;

export const codesKey = (path: string) => `pickup-codes:${path}`;

/** Splits an answer into what plain storage may hold and the codes, which go to the keychain. */
export function sealAnswer(endpoint: string, path: string, data: unknown) {
  const codes: CodesByBooking = {};
  const json = JSON.stringify(data, function (this: {id: string}, key, value: unknown) {
    if (key !== 'pickupCode' || typeof value !== 'string') return value;
    codes[this.id] = value;
    return undefined;
  });
  return {answer: {endpoint, path, json, hasCodes: Object.keys(codes).length > 0}, codes};
}

export async function openAnswer({path, json, hasCodes}: SavedAnswer): Promise<unknown> {
  const codes: CodesByBooking = JSON.parse(
    (hasCodes && (await secureStore.get(codesKey(path)))) || '{}',
  );
  return JSON.parse(json, (_, value: {id?: string} | null) =>
    value?.id && Object.hasOwn(codes, value.id) ? {...value, pickupCode: codes[value.id]} : value,
  );
}

function withinAllowance(answers: SavedAnswer[], endpoint: string) {
  let count = 0;
  let characters = 0;
  return answers.filter(answer => {
    if (answer.endpoint !== endpoint) return true;
    count += 1;
    characters += answer.json.length;
    return count <= MAX_ANSWERS_PER_ENDPOINT && characters <= MAX_CHARACTERS_PER_ENDPOINT;
  });
}

const initialState: OfflineCache = {answers: []};

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    answerSaved(state, {payload: {answer}}: PayloadAction<ReturnType<typeof sealAnswer>>) {
      const others = state.answers.filter(({path}) => path !== answer.path);
      state.answers = withinAllowance([answer, ...others], answer.endpoint);
    },
    answerForgotten(state, {payload}: PayloadAction<string>) {
      state.answers = state.answers.filter(({path}) => path !== payload);
    },
  },
});

export const {answerSaved, answerForgotten} = offlineCacheSlice.actions;
