import { View } from 'react-native';

import MissingFavourite from './MissingFavourite';
import { useLine } from '../../state/useLines';
import LineNotices from '../connected/LineNotices';
import { useOpenLine } from '../connected/useOpeners';
import LineRow from '../shared/LineRow';
import Panel from '../shared/Panel';

const FavouriteLine = ({ favourite }) => {
  const { line, sources } = useLine(favourite.refId);
  const openLine = useOpenLine();

  if (!line) return <MissingFavourite favourite={favourite} sources={sources} />;
  return (
    <View>
      <Panel>
        <LineRow line={line} onPress={openLine} />
      </Panel>
      <LineNotices routeIds={line.routeIds} />
    </View>
  );
};

export default FavouriteLine;
