import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import PriceTable from './PriceTable';
import { zoneTitle } from './zoneTitle';
import { useText } from '../../../i18n/useText';
import { fareBetween } from '../../../transit/fares';
import ChoiceField from '../../shared/ChoiceField';
import ListRow from '../../shared/ListRow';
import Panel from '../../shared/Panel';
import SectionHeading from '../../shared/SectionHeading';
import { townAndZone } from '../../shared/placeText';

/** Every zone, then every town. A town that spans two zones is listed in each. */
const toOptions = (zones, t) => {
  const { compare } = new Intl.Collator('es');
  const towns = zones.flatMap(({ id, towns: names }) =>
    names.map((town) => ({ zone: id, title: townAndZone({ town, zone: id }, t) }))
  );
  return [
    ...zones.map((zone) => ({ zone: zone.id, title: zoneTitle(zone, t) })),
    ...towns.sort((a, b) => compare(a.title, b.title)),
  ].map((option) => ({ ...option, key: option.title }));
};

const Calculator = ({ zones, fares }) => {
  const { t } = useText();
  const { colors } = useTheme();
  const options = useMemo(() => toOptions(zones, t), [zones, t]);
  const [origin, setOrigin] = useState();
  const [destination, setDestination] = useState();
  const fare = fareBetween(fares, origin?.zone, destination?.zone);
  const placeholder = t('fares.chooseZone');

  return (
    <>
      <SectionHeading title={t('fares.calculator')} />
      <Panel>
        <ChoiceField
          icon="record-circle-outline"
          name={t('planner.ends.origin')}
          options={options}
          chosen={origin}
          placeholder={placeholder}
          onChoose={setOrigin}
        />
        <ChoiceField
          icon="map-marker"
          name={t('planner.ends.destination')}
          options={options}
          chosen={destination}
          placeholder={placeholder}
          onChoose={setDestination}
        />
        {origin && destination && (
          <View aria-live="polite" style={{ backgroundColor: colors.accentContainer }}>
            {fare ? (
              <PriceTable
                rows={[
                  {
                    ...fare,
                    name: t('fares.yourTrip', { jumps: t('fares.jumps', { count: fare.jumps }) }),
                  },
                ]}
              />
            ) : (
              <ListRow title={t('fares.unavailable')} />
            )}
          </View>
        )}
      </Panel>
    </>
  );
};

export default Calculator;
