import type {Me} from '@carpool/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, {AxiosError} from 'axios';
import {readdirSync} from 'node:fs';
import {api} from '../api/api';
import type {Answer} from '../api/http';
import {signedIn} from '../api/session';
import type {AppThunk} from '../store';
import {beingChecked} from '../store/changes';
import {startStore} from './startStore';

jest.useFakeTimers();
const wait = (seconds = 5) => jest.advanceTimersByTimeAsync(seconds * 1000);

for (const file of readdirSync(`${__dirname}/../api`)) {
  if (/^\w+\.ts$/.test(file)) jest.requireActual(`../api/${file}`);
}
const endpoints: Record<string, {initiate(arg: object): AppThunk<Promise<Answer>>}> = api.endpoints;
const mutations = Object.keys(endpoints).filter(name => 'useMutation' in endpoints[name]!);

/** Nobody waits for these, or a second try does no harm. Any other mutation must pass the test below. */
const UNCHECKED = [
  'fetchMessages',
  'issueChatTicket',
  'markNoticesRead',
  'markThreadRead',
  'sampleSignIn',
  'setPushToken',
  'signIn',
];

/** Stands in for the server's memory of keys, which idempotency.test.ts checks on every route. */
function startNetwork() {
  const done = new Set();
  const network = {done, cut: undefined as string | undefined};
  axios.defaults.adapter = async config => {
    const lose = () => Promise.reject(new AxiosError('Network Error'));
    const answer = (data: object) => ({data, status: 200, statusText: 'OK', headers: {}, config});
    const key = config.headers['Idempotency-Key'];
    if (network.cut === 'before' || (network.cut && !key)) return lose();
    if (config.url?.endsWith('/outcomes'))
      return answer({state: done.has(JSON.parse(config.data).key) ? 'done' : 'not_received'});
    if (key) done.add(key);
    return network.cut === 'during' ? lose() : answer({});
  };
  return network;
}

async function startApp() {
  // The last run of the app does nothing more.
  jest.clearAllTimers();
  const store = startStore();
  await wait(1);
  return store;
}

async function makeChange(name: string, cut?: string) {
  await AsyncStorage.clear();
  const network = startNetwork();
  const store = await startApp();
  await store.dispatch(signedIn({token: 'token', user: {id: 'ann'} as Me}));
  network.cut = cut;
  const tap = () => store.dispatch(endpoints[name]!.initiate({}));
  const first = tap();
  await wait();
  return {network, store, first, tap};
}

test.each(mutations.filter(name => !UNCHECKED.includes(name)))(
  '%s finds out what became of it, across a restart',
  async name => {
    for (const [cut, state] of [
      ['before', 'not_received'],
      ['during', 'done'],
      ['after', undefined],
    ]) {
      const {network} = await makeChange(name, cut);
      const restarted = await startApp();
      expect(beingChecked(restarted.getState())?.endpoint).toBe(state && name);

      network.cut = undefined;
      await wait();
      const {pending, result} = restarted.getState().changes;
      expect([pending, result?.outcome.state]).toEqual([[], state]);
      expect(network.done.size).toBe(cut === 'before' ? 0 : 1);
    }
  },
);

test('a second try is refused until the first is known, and then the first answers', async () => {
  const {network, first, tap} = await makeChange('report', 'during');
  expect((await tap()).error?.code).toBe('still_checking');
  network.cut = undefined;
  await wait();
  expect([await first, network.done.size]).toEqual([{data: {}}, 1]);
});

test.each([
  [10, 1, 'done'],
  [60, 0, 'not_received'],
])('a change cut off for %i seconds is made %i times', async (seconds, times, state) => {
  const {network, store, first} = await makeChange('report', 'before');
  await wait(seconds);
  network.cut = undefined;
  await wait();
  expect((await first).error?.code ?? 'done').toBe(state);
  expect([network.done.size, store.getState().changes.result?.outcome.state]).toEqual([
    times,
    state,
  ]);
});
