import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '../../src/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the library’s reachability probe is switched off', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, false],
  [null, true],
])('a connection of %s is reported as %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
