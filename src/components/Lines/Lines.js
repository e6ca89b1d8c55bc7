import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useLines } from '../../state/useLines';
import layout from '../../styles/layout';
import { searchLines } from '../../transit/lines';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import { useOpenLine } from '../connected/useOpeners';
import LineRow from '../shared/LineRow';
import Message from '../shared/Message';
import Screen from '../shared/Screen';
import SearchPill from '../shared/SearchPill';

const Lines = () => {
  const { t } = useText();
  const { timetable } = useNetwork();
  const { lines, listedLines } = useLines();
  const openLine = useOpenLine();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchLines(lines ?? [], query), [lines, query]);

  return (
    <Screen isTab>
      <SearchPill label={t('lines.search')} query={query} onChangeQuery={setQuery} />
      <DataGate sources={[timetable]}>
        <FlatList
          data={matches}
          renderItem={({ item }) => <LineRow line={item} onPress={openLine} />}
          ListHeaderComponent={<StatusBanner sources={[timetable]} extras={[listedLines]} />}
          ListEmptyComponent={
            <Message icon="magnify" title={t('common.noMatches')} body={t('lines.noMatches')} />
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={layout.page}
        />
      </DataGate>
    </Screen>
  );
};

export default Lines;
