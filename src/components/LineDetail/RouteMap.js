import { useMemo } from 'react';

import { lineColor } from '../../styles/lineColors';
import { pathOf } from '../../transit/routePath';
import MapInset from '../connected/MapInset';
import { toPin } from '../shared/toPin';

const RouteMap = ({ pattern, shapes, onStopPress }) => {
  const pins = useMemo(() => {
    const ends = [pattern.stops[0], pattern.stops.at(-1)];
    return [...new Set(pattern.stops)].map((stop) =>
      toPin(stop, ends.includes(stop) ? 'stop' : 'routeStop')
    );
  }, [pattern]);
  const paths = useMemo(
    () => [
      { id: pattern.index, points: pathOf(pattern, shapes), color: lineColor(pattern.line.code) },
    ],
    [pattern, shapes]
  );
  return <MapInset height={200} pins={pins} paths={paths} onPinPress={onStopPress} />;
};

export default RouteMap;
