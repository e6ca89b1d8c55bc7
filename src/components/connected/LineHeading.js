import { View } from 'react-native';

import LineNotices from './LineNotices';
import { useNetwork } from '../../state/network/NetworkContext';
import layout from '../../styles/layout';
import DirectionToggle from '../shared/DirectionToggle';
import LineRow from '../shared/LineRow';

/** A line's name, notices and choice of direction (from useDirection), over further controls. */
const LineHeading = ({ line, directionChoice, children }) => {
  const { placeOf } = useNetwork();
  return (
    <>
      <LineRow line={line} />
      <LineNotices routeIds={line.routeIds} />
      <View style={layout.controls}>
        <DirectionToggle choice={directionChoice} placeOf={placeOf} />
        {children}
      </View>
    </>
  );
};

export default LineHeading;
