import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMap, { Marker, Polyline } from 'react-native-maps';

import MapView from '../../src/device/map/MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  Marker: jest.fn(() => null),
  Polyline: jest.fn(() => null),
  default: jest.fn(({ ref, children }) => {
    ref.current = { animateToRegion: mockAnimateToRegion };
    return children;
  }),
}));

const POINT = { lat: 37, lng: -6 };
const COORDINATE = { latitude: 37, longitude: -6 };
const REGION = { ...POINT, latSpan: 0.1, lngSpan: 0.2 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 0.1, longitudeDelta: 0.2 };

const drawMap = (props) =>
  render(<MapView region={REGION} pins={[{ id: '1_7', kind: 'stop', ...POINT }]} {...props} />);
const propsOf = (component) => component.mock.lastCall[0];

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('the map moves to its region only once it is ready', async () => {
  await drawMap();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await act(() => propsOf(NativeMap).onMapReady());
  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
});

test('the region that the rider pans to is reported', async () => {
  const onRegionChange = jest.fn();
  await drawMap({ onRegionChange });
  propsOf(NativeMap).onRegionChangeComplete(NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('on Android a pin is an untracked image with no child view', async () => {
  await drawMap();

  expect(propsOf(Marker)).toMatchObject({
    coordinate: COORDINATE,
    image: expect.anything(),
    tracksViewChanges: false,
    children: null,
  });
});

test('on iOS a pin is a sized child image', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await drawMap();

  expect(propsOf(Marker).children.props.style).toEqual({ width: 48, height: 48 });
});

test('a tap on a pin is not also a tap on the map', async () => {
  const [onPinPress, onPress] = [jest.fn(), jest.fn()];
  await drawMap({ onPinPress, onPress });
  propsOf(Marker).onPress();
  propsOf(NativeMap).onPress({ nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });

  expect(onPinPress).toHaveBeenCalledWith('1_7');
  expect(onPress).not.toHaveBeenCalled();
});

test('a path becomes a polyline', async () => {
  await drawMap({ paths: [{ id: 1, points: [POINT, POINT], color: 'red' }] });

  expect(propsOf(Polyline)).toMatchObject({
    coordinates: [COORDINATE, COORDINATE],
    strokeColor: 'red',
  });
});
