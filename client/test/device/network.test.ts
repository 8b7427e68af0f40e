import NetInfo from '@react-native-community/netinfo';
import { watchNetwork } from '../../device/phone/network.ts';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the library is told never to call its own test address', () => {
  watchNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['a connection is online although its reach is untested', true, true],
  ['an unknown state is online', null, true],
  ['no connection is offline', false, false],
])('%s', async (_name, isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await watchNetwork().isConnected()).toBe(expected);
});

test('a subscriber hears that the connection is lost', () => {
  const listener = jest.fn();
  watchNetwork().subscribe(listener);

  const [announce] = NetInfo.addEventListener.mock.lastCall;
  announce({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
