import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStore} from './secureStore';

test('keeps keys apart, and removes one at a time', async () => {
  await secureStore.set('token', 'abc');
  await secureStore.set('codes', '123456');
  await secureStore.remove('token');
  expect(await secureStore.get('token')).toBeNull();
  expect(await secureStore.get('codes')).toBe('123456');
});

test('secrets never leave this phone', async () => {
  await secureStore.set('token', 'abc');
  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toMatch(/ThisDeviceOnly$/);
});

test('clear wipes what an earlier run saved, and spares the entries of other libraries', async () => {
  await setGenericPassword('old', 'abc', {service: 'com.studentcarpool.app.secure.old'});
  await setGenericPassword('maps', 'theirs', {service: 'com.example.maps'});
  expect(await secureStore.get('old')).toBe('abc');
  await secureStore.clear();
  expect(await secureStore.get('old')).toBeNull();
  expect(await getGenericPassword({service: 'com.example.maps'})).toMatchObject({
    password: 'theirs',
  });
});

test('a refused save is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(secureStore.set('token', 'abc')).rejects.toThrow('refused');
});
