import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { useNetwork } from '../../state/network/NetworkContext';
import { lineColor } from '../../styles/lineColors';
import { pathBetween } from '../../transit/routePath';
import MapInset from '../connected/MapInset';
import Panel from '../shared/Panel';

const JourneyMap = ({ journey }) => {
  const walkColor = useTheme().colors.onSurfaceVariant;
  const shapes = useNetwork().shapes.data;
  const { legs } = journey;

  const pins = useMemo(() => {
    const places = [legs[0].from, ...legs.map(({ to }) => to)];
    return places.map(({ lat, lng }, id) => ({
      id,
      lat,
      lng,
      kind: id === legs.length ? 'selected' : 'stop',
    }));
  }, [legs]);

  const paths = useMemo(
    () =>
      legs.map(({ kind, from, to, trip, fromPosition, toPosition }, id) =>
        kind === 'walk'
          ? { id, points: [from, to], color: walkColor, isWalk: true }
          : {
              id,
              points: pathBetween(trip.pattern, shapes, fromPosition, toPosition),
              color: lineColor(trip.pattern.line.code),
            }
      ),
    [legs, shapes, walkColor]
  );

  return (
    <Panel>
      <MapInset height={180} pins={pins} paths={paths} />
    </Panel>
  );
};

export default JourneyMap;
