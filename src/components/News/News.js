import { FlatList } from 'react-native';

import NoticeRow from './components/NoticeRow';
import { useText } from '../../i18n/useText';
import { useResource } from '../../state/cache/useResource';
import { NOTICES } from '../../state/resources';
import layout from '../../styles/layout';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import HeaderPill from '../shared/HeaderPill';
import Message from '../shared/Message';
import Screen from '../shared/Screen';

/** All the consortium's notices, or just `noticeIds`. */
const News = ({ navigation, route }) => {
  const noticeIds = route.params?.noticeIds;
  const { t } = useText();
  const notices = useResource(NOTICES);

  return (
    <Screen>
      <HeaderPill title={t('news.title')} onBack={navigation.goBack} />
      <DataGate sources={[notices]}>
        <FlatList
          data={notices.data?.filter(({ id }) => !noticeIds || noticeIds.includes(id))}
          ListHeaderComponent={<StatusBanner sources={[notices]} />}
          ListEmptyComponent={
            <Message
              icon="bullhorn-outline"
              title={t('news.emptyTitle')}
              body={t('news.emptyBody')}
            />
          }
          renderItem={({ item }) => (
            <NoticeRow
              notice={item}
              onPress={() => navigation.navigate('Notice', { notice: item })}
            />
          )}
          contentContainerStyle={layout.page}
        />
      </DataGate>
    </Screen>
  );
};

export default News;
