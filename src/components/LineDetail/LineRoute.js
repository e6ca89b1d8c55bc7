import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import RouteMap from './RouteMap';
import VariantField from './components/VariantField';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import layout from '../../styles/layout';
import LineHeading from '../connected/LineHeading';
import StatusBanner from '../connected/StatusBanner';
import { useOpenStop } from '../connected/useOpeners';
import Panel from '../shared/Panel';
import PatternStop from '../shared/PatternStop';
import PillButton from '../shared/PillButton';
import SectionHeading from '../shared/SectionHeading';
import { useDirection } from '../shared/useDirection';

const LineRoute = ({ line, shapes, sources, firstDirection }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const { placeOf, listedStops, shapes: feedShapes } = useNetwork();
  const choice = useDirection(line, firstDirection);
  const { direction, variants } = choice;
  const [chosenVariant, setChosenVariant] = useState(null);
  const pattern = variants.includes(chosenVariant) ? chosenVariant : variants[0];

  const openStop = useOpenStop(line.id);
  const openTimetable = () => navigation.navigate('Timetable', { lineId: line.id, direction });

  const header = (
    <>
      <StatusBanner sources={sources} extras={[listedStops, feedShapes]} />
      <LineHeading line={line} directionChoice={choice}>
        <Panel>
          {variants.length > 1 && (
            <VariantField variants={variants} chosen={pattern} onChoose={setChosenVariant} />
          )}
          <RouteMap pattern={pattern} shapes={shapes} onStopPress={openStop} />
        </Panel>
      </LineHeading>
      <SectionHeading title={t('line.stopCount', { count: pattern.stops.length })}>
        <PillButton
          look="filled"
          icon="clock-outline"
          label={t('timetable.title')}
          onPress={openTimetable}
        />
      </SectionHeading>
    </>
  );

  return (
    <FlatList
      data={pattern.stops}
      keyExtractor={(stop, position) => `${position} ${stop.id}`}
      ListHeaderComponent={header}
      // Android would detach the header's map as it scrolls away, and blank it.
      removeClippedSubviews={false}
      renderItem={({ item, index }) => (
        <PatternStop
          pattern={pattern}
          position={index}
          placeOf={placeOf}
          onPress={() => openStop(item.id)}
        />
      )}
      contentContainerStyle={layout.page}
    />
  );
};

export default LineRoute;
