import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { AppState, Linking, Share } from 'react-native';

export const system = {
  version: Constants.expoConfig.version,
  createId: () => randomUUID(),
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  hideSplash: () => SplashScreen.hide(),
  setWindowColor: (color) => SystemUI.setBackgroundColorAsync(color),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  share: (message) => Share.share({ message }),
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
};
