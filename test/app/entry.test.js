// The native libraries cannot load here.
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('../../App', () => 'App');
jest.mock('../../src/device/DateTimePicker', () => ({}));
jest.mock('../../src/device/connectivity', () => ({}));
jest.mock('../../src/device/location', () => ({}));
jest.mock('../../src/device/system', () => ({}));
jest.mock('../../src/device/map/MapView', () => 'MapView');

/** The services that the real entry hands to App. */
const servicesOn = (platform, extra) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  jest.doMock('react-native-nfc-manager', () => {
    if (platform === 'ios') throw new Error('The NfcManager native module is unavailable');
    return { NfcAdapter: {} };
  });
  require('react-native').Platform.OS = platform;
  require('../../index');
  const [Root] = require('expo').registerRootComponent.mock.lastCall;
  return Root().props.services;
};

test.each([
  ['android', false, null],
  ['android', true, 'MapView'],
  ['ios', false, 'MapView'],
])(
  'on %s, when having a Google Maps key is %s, the map is %s',
  (platform, hasGoogleMapsKey, map) => {
    expect(servicesOn(platform, { hasGoogleMapsKey }).MapView).toBe(map);
  }
);

test('iOS starts without the NFC library', () => {
  expect(servicesOn('ios', {}).cardReader).toBeNull();
});

test('Android gets a card reader', () => {
  expect(servicesOn('android', {}).cardReader).toHaveProperty('read');
});
