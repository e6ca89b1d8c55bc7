import { useMemo } from 'react';
import { ScrollView } from 'react-native';

import Calculator from './components/Calculator';
import IntercityFares from './components/IntercityFares';
import UrbanFares from './components/UrbanFares';
import ZoneJumps from './components/ZoneJumps';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useFareTable } from '../../state/useFares';
import layout from '../../styles/layout';
import { zonesWithTowns } from '../../transit/fares';
import { wallClockAt } from '../../transit/madridTime';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import HeaderPill from '../shared/HeaderPill';
import Message from '../shared/Message';
import Screen from '../shared/Screen';

const Fares = ({ navigation }) => {
  const { t, format } = useText();
  const { listedStops } = useNetwork();
  const intercity = useFareTable('intercity');
  const urban = useFareTable('urban');
  const jumps = useFareTable('jumps');
  const zoneTable = useFareTable('zones');
  const zones = useMemo(
    () => zonesWithTowns(zoneTable.rows, listedStops.data ?? []),
    [zoneTable.rows, listedStops.data]
  );
  const hasPrices = intercity.rows.length + urban.rows.length > 0;

  const dateOf = ({ bundledDate, fetchedAt }) =>
    bundledDate
      ? t('fares.bundledOn', { date: format.isoDate(bundledDate) })
      : t('fares.fetchedOn', { date: format.date(wallClockAt(fetchedAt).day) });

  return (
    <Screen>
      <HeaderPill title={t('fares.title')} onBack={navigation.goBack} />
      {hasPrices ? (
        <ScrollView contentContainerStyle={layout.page}>
          <StatusBanner extras={[intercity, urban, jumps, zoneTable, listedStops]} />
          {zones.length > 0 && (
            <Calculator zones={zones} fares={{ intercity: intercity.rows, jumps: jumps.rows }} />
          )}
          {intercity.rows.length > 0 && (
            <IntercityFares fares={intercity.rows} date={dateOf(intercity)} />
          )}
          {urban.rows.length > 0 && <UrbanFares fares={urban.rows} date={dateOf(urban)} />}
          {zones.length > 0 && <ZoneJumps zones={zones} jumps={jumps.rows} />}
        </ScrollView>
      ) : (
        <DataGate sources={[intercity, urban]}>
          <Message icon="currency-eur" title={t('fares.unavailable')} body={t('fares.emptyBody')} />
        </DataGate>
      )}
    </Screen>
  );
};

export default Fares;
