import Geolocation from '@react-native-community/geolocation';
import {request} from 'react-native-permissions';
import {currentPosition} from './location';

const locate = Geolocation.getCurrentPosition as jest.Mock;

test('gives the position once allowed', async () => {
  locate.mockImplementationOnce(found => found({coords: {latitude: 42.28, longitude: -83.74}}));
  expect(await currentPosition()).toEqual({lat: 42.28, lng: -83.74});
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('a permission that is %s gives %s, with no look-up', async (status, result) => {
  jest.mocked(request).mockResolvedValueOnce(status);
  expect(await currentPosition()).toBe(result);
  expect(locate).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('look-up error %d gives %s', async (code, result) => {
  locate.mockImplementationOnce((_found, failed) => failed({code}));
  expect(await currentPosition()).toBe(result);
});
