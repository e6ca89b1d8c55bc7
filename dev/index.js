import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import DevPanel from './DevPanel';
import App from '../App';
import { createStandIns } from './standIns/createStandIns';
import { prefixedStorage } from './standIns/prefixedStorage';
import { createSwitches } from './standIns/switches';
import { system } from '../src/device/system';
import { createHttpDataSource } from '../src/portal/httpDataSource';

// In a browser the address can set these too: ?portal=…&now=…&card=unreadable&panel=hidden
const {
  portal = process.env.EXPO_PUBLIC_PORTAL_URL,
  now = process.env.EXPO_PUBLIC_NOW,
  panel,
  ...firstSwitches
} = Object.fromEntries(new URLSearchParams(globalThis.location?.search));

const clockOffset = now ? Date.parse(now) - Date.now() : 0;
if (Number.isNaN(clockOffset))
  throw new Error(`"${now}" is not a time like 2026-10-05T08:00+02:00`);

const switches = createSwitches(firstSwitches);
const services = {
  ...createStandIns({
    switches,
    clock: { now: () => Date.now() + clockOffset },
    portal: portal ? createHttpDataSource(portal) : undefined,
  }),
  storage: prefixedStorage(AsyncStorage, portal ? 'dev-portal/' : 'dev-sample/'),
  system: { ...system, openSettings: () => switches.set({ location: 'granted' }) },
};

registerRootComponent(() => (
  <>
    <App services={services} />
    {panel !== 'hidden' && (
      <DevPanel label={portal ? 'Other portal' : 'Sample data'} switches={switches} />
    )}
  </>
));
