import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Me} from '@carpool/core';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {signedIn, signOut} from '../../api/session';
import {startStore} from '../../startup/startStore';
import {TYPING_PAUSE_MS, useChatDraft} from './useChatDraft';

jest.mock('../../api/http', () => ({ask: async () => ({data: {}})}));
jest.useFakeTimers();

const store = startStore();
const [, onAppState] = jest.mocked(AppState.addEventListener).mock.calls[0]!;
const saved = () => store.getState().unsentChat.b1?.draft;

function openThread() {
  const {result, unmount} = renderHook(() => useChatDraft('b1'), {
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  const type = (text: string) => act(() => result.current[1](text));
  return {shown: () => result.current[0], type, leave: unmount};
}

beforeEach(async () => {
  await waitFor(() => expect(store.getState().session.restored).toBe(true));
  await store.dispatch(signedIn({token: 'token', user: {id: 'sam'} as Me}));
  onAppState('active');
});

test('typing is shown at once and saved at a pause', () => {
  const thread = openThread();
  for (const text of ['O', 'On', 'On my way']) {
    thread.type(text);
    jest.advanceTimersByTime(TYPING_PAUSE_MS - 1);
    expect([thread.shown(), saved()]).toEqual([text, undefined]);
  }
  jest.advanceTimersByTime(1);
  expect(saved()).toBe('On my way');
});

test('leaving the thread keeps the draft, and sending drops it at once', () => {
  const first = openThread();
  first.type('Half');
  first.leave();
  const second = openThread();
  expect(second.shown()).toBe('Half');
  second.type('');
  expect(saved()).toBeUndefined();
});

test('leaving the app writes the draft without waiting for any timer', async () => {
  openThread().type('Back soon');
  onAppState('background');
  expect(await AsyncStorage.getItem('persist:carpool')).toContain('Back soon');
});

test('signing out leaves no draft behind', async () => {
  const thread = openThread();
  thread.type('Private');
  await store.dispatch(signOut());
  thread.leave();
  jest.advanceTimersByTime(TYPING_PAUSE_MS);
  expect(store.getState().unsentChat).toEqual({});
});
