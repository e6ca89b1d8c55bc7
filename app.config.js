const { version } = require('./package.json');

const BRAND_GREEN = '#00693E';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const cardReadKey = process.env.CARD_READ_KEY?.trim() ?? '';

if (cardReadKey && !/^[0-9a-f]{12}$/i.test(cardReadKey)) {
  throw new Error('CARD_READ_KEY must be twelve hex digits, or unset.');
}

module.exports = {
  name: 'Enunsalto',
  slug: 'enunsalto',
  scheme: 'enunsalto',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.enunsalto',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    // A backup would take favourites and card reads off the phone.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  ios: { bundleIdentifier: 'app.enunsalto', buildNumber: '1' },
  locales: {
    es: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Tu ubicación se usa para buscar las paradas más cercanas y planificar viajes.',
      },
    },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), cardReadKey },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
    '@react-native-vector-icons/material-design-icons',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to find the nearest stops and to plan trips.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
