import DateTimePicker from './DateTimePicker';
import MapView from './MapView';
import { createCardReader } from './cardReader';
import { switchedDataSource } from './switchedDataSource';
import { findConsortium } from '../../src/data/findConsortium';
import { createSamplePortal } from '../sample/createSamplePortal';

/** Stand-ins for the portal and the phone's hardware, obeying `switches`. */
export const createStandIns = ({ switches, clock, portal = createSamplePortal(clock) }) => {
  const dataSource = switchedDataSource(portal, switches);
  // The rider stands near the centre of whichever consortium was last asked about.
  let consortium = findConsortium(1);
  const getPermission = async () => switches.get().location.replace('notFound', 'granted');

  return {
    clock,
    MapView,
    DateTimePicker,
    cardReader: createCardReader(switches),
    dataSource: {
      ...dataSource,
      getReply: (path) => {
        consortium = findConsortium(Number(path.split('/')[1]));
        return dataSource.getReply(path);
      },
    },
    connectivity: {
      subscribe: (listener) => {
        const report = () => listener(switches.get().network !== 'offline');
        report();
        return switches.subscribe(report);
      },
    },
    location: {
      getPermission,
      askPermission: getPermission,
      getPosition: async () =>
        switches.get().location === 'notFound'
          ? null
          : { lat: consortium.centerLat + 0.001, lng: consortium.centerLng + 0.001 },
    },
  };
};
