import cluster10 from '../../assets/pins/cluster10.png';
import cluster100 from '../../assets/pins/cluster100.png';
import cluster25 from '../../assets/pins/cluster25.png';
import cluster3 from '../../assets/pins/cluster3.png';
import cluster5 from '../../assets/pins/cluster5.png';
import cluster50 from '../../assets/pins/cluster50.png';
import favourite from '../../assets/pins/favourite.png';
import routeStop from '../../assets/pins/routeStop.png';
import salesPoint from '../../assets/pins/salesPoint.png';
import selected from '../../assets/pins/selected.png';
import stop from '../../assets/pins/stop.png';

/** Every image is a square of this many dp, centred on its place. */
export const PIN_SIZE = 48;

export const PIN_IMAGES = {
  stop,
  routeStop,
  favourite,
  salesPoint,
  selected,
  cluster3,
  cluster5,
  cluster10,
  cluster25,
  cluster50,
  cluster100,
};

// Pins are ready-made images, so a cluster shows "10+" rather than its count.
export const clusterKind = (count) =>
  `cluster${[100, 50, 25, 10, 5].find((step) => count >= step) ?? 3}`;
