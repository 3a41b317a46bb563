import Config from 'react-native-config';

function settingsFor(values: typeof Config) {
  jest.resetModules();
  jest.doMock('react-native-config', () => values);
  return jest.requireActual('./settings').settings;
}

test('a trailing slash and a missing Maps key are harmless', () => {
  expect(settingsFor({API_URL: `${Config.API_URL}/ `})).toEqual({
    apiUrl: 'https://carpool.test',
    webAppUrl: 'https://carpool.test/app',
    mapsKey: '',
  });
});

test.each([undefined, 'carpool.test'])('the address %s names the setting to fix', API_URL => {
  expect(() => settingsFor({API_URL})).toThrow('Set API_URL');
});

test('only a debug build talks to a server without https', () => {
  const plain = {API_URL: 'http://localhost:3000'};
  expect(settingsFor(plain).apiUrl).toBe(plain.API_URL);
  const release = jest.replaceProperty(
    globalThis as unknown as {__DEV__: boolean},
    '__DEV__',
    false,
  );
  expect(() => settingsFor(plain)).toThrow('https');
  release.restore();
});
