import Constants from 'expo-constants';
import { findServerUrl } from '../../device/phone/serverUrl.ts';

jest.mock('expo-constants', () => ({ expoConfig: null }));

describe('in development', () => {
  test("the server is on Metro's host", () => {
    Constants.expoConfig = { hostUri: '192.0.2.7:8081' };

    expect(findServerUrl()).toBe('http://192.0.2.7:3001');
  });

  test("a configured address wins over Metro's host", () => {
    Constants.expoConfig = { hostUri: '192.0.2.7:8081', extra: { serverUrl: 'http://a.example' } };

    expect(findServerUrl()).toBe('http://a.example');
  });

  test('with neither, the error names the setting', () => {
    Constants.expoConfig = {};

    expect(findServerUrl).toThrow('Set EXPO_PUBLIC_API_URL');
  });
});

describe('in a release', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
  });
  afterEach(() => jest.restoreAllMocks());

  test('an HTTPS address is used', () => {
    Constants.expoConfig = { extra: { serverUrl: 'https://a.example' } };

    expect(findServerUrl()).toBe('https://a.example');
  });

  test.each([undefined, 'http://a.example', 'https://'])('%s is refused', (serverUrl) => {
    Constants.expoConfig = { hostUri: '192.0.2.7:8081', extra: { serverUrl } };

    expect(findServerUrl).toThrow('A release needs EXPO_PUBLIC_API_URL');
  });
});
