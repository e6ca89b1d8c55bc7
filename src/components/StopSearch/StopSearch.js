import { useDeferredValue, useState } from 'react';

import SearchResults from './SearchResults';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import DataGate from '../connected/DataGate';
import Screen from '../shared/Screen';
import SearchPill from '../shared/SearchPill';

/** Opens the chosen stop, shows it on the map (`isForMap`), or makes it the trip's `end`. */
const StopSearch = ({ navigation, route }) => {
  const { end, isForMap } = route.params ?? {};
  const { t } = useText();
  const { timetable } = useNetwork();
  const [query, setQuery] = useState('');
  // The letter appears first; on a slow phone the results may follow.
  const settledQuery = useDeferredValue(query);

  return (
    <Screen>
      <SearchPill
        autoFocus
        label={end ? t(`search.ends.${end}`) : t('search.stops')}
        query={query}
        onChangeQuery={setQuery}
        onBack={navigation.goBack}
      />
      <DataGate sources={[timetable]}>
        <SearchResults query={settledQuery} end={end} isForMap={isForMap} />
      </DataGate>
    </Screen>
  );
};

export default StopSearch;
