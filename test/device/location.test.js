import * as Location from 'expo-location';

import { location } from '../../src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const fixAt = (latitude) => ({ coords: { latitude, longitude: -3.6 } });

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(37.2));
});

test.each([
  ['undetermined', true, 'unasked'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('permission %s with canAskAgain %s is "%s"', async (status, canAskAgain, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await location.getPermission()).toBe(permission);
});

test('the last known position is used first', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(37.1));

  expect(await location.getPosition()).toEqual({ lat: 37.1, lng: -3.6 });
});

test('without one, the current position is asked for', async () => {
  expect(await location.getPosition()).toEqual({ lat: 37.2, lng: -3.6 });
});

test('a hanging request is given up after 10 s', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10000);

  expect(await position).toBeNull();
});

test('with location services off there is no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toBeNull();
});
