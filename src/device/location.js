import * as Location from 'expo-location';

// A rider on a bus is somewhere else within minutes.
const RECENT_MS = 2 * 60 * 1000;
const TIMEOUT_MS = 10000;

const toPermission = ({ status, canAskAgain }) => {
  if (status === 'undetermined') return 'unasked';
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
};

// Indoors the request can hang for good.
const getCurrentFix = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing that dialog counts as a return to the app, which would ask again without end.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const location = {
  /** 'unasked', 'granted', 'denied', or 'blocked' when only the system settings can grant it. */
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  askPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  /** `{ lat, lng }`, or null when the phone cannot tell. */
  getPosition: async () => {
    try {
      const fix =
        (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
        (await getCurrentFix());
      return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
    } catch {
      return null;
    }
  },
};
