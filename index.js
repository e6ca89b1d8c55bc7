import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import App from './App';
import DateTimePicker from './src/device/DateTimePicker';
import { clock } from './src/device/clock';
import { connectivity } from './src/device/connectivity';
import { location } from './src/device/location';
import MapView from './src/device/map/MapView';
import { system } from './src/device/system';
import { PORTAL_URL, createHttpDataSource } from './src/portal/httpDataSource';

const { hasGoogleMapsKey, cardReadKey } = Constants.expoConfig.extra;
const isAndroid = Platform.OS === 'android';

const services = {
  dataSource: createHttpDataSource(PORTAL_URL),
  storage: AsyncStorage,
  clock,
  connectivity,
  location,
  system,
  DateTimePicker,
  // Google's map crashes when it is mounted without a key.
  MapView: isAndroid && !hasGoogleMapsKey ? null : MapView,
  // The NFC library is not linked on iOS, and throws on import without its native module.
  cardReader: isAndroid
    ? require('./src/device/card/createCardReader').createCardReader(cardReadKey)
    : null,
};

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
