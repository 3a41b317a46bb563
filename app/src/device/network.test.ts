import NetInfo from '@react-native-community/netinfo';
import {watchOnline} from './network';

const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;

test('the check that polls a third party is off', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('only a known loss of connection counts as offline', () => {
  const listener = jest.fn();
  watchOnline(listener);
  const [report] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  for (const isConnected of [null, false, true]) report({isConnected, isInternetReachable: false});
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
