import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import ChoiceRow from './ChoiceRow';
import ListRow from './ListRow';
import SearchPill from './SearchPill';
import { useText } from '../../i18n/useText';
import { indexByText, search } from '../../transit/textSearch';

const SEARCHABLE_FROM = 12;

const ChoiceList = ({ options, chosenKey, onChoose }) => {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => indexByText(options, ({ title, details = [] }) => [title, ...details].join(' ')),
    [options]
  );

  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchPill label={t('common.search')} query={query} onChangeQuery={setQuery} />
      )}
      <FlatList
        data={search(index, query)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<ListRow title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.title}
            details={item.details}
            isChosen={item.key === chosenKey}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
};

export default ChoiceList;
