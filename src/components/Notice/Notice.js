import { ScrollView, View } from 'react-native';
import { Text } from 'react-native-paper';

import { noticeTitle } from '../shared/noticeTitle';
import Paragraph from './components/Paragraph';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useResource } from '../../state/cache/useResource';
import { noticeBody } from '../../state/resources';
import { useLines } from '../../state/useLines';
import layout from '../../styles/layout';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import { useOpenLine } from '../connected/useOpeners';
import ChipRow from '../shared/ChipRow';
import HeaderPill from '../shared/HeaderPill';
import MutedText from '../shared/MutedText';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';
import { useToast } from '../shared/ToastProvider';

const Notice = ({ navigation, route }) => {
  const { notice } = route.params;
  const { t, format } = useText();
  const { system } = useServices();
  const showToast = useToast();
  const body = useResource(noticeBody(notice.id));
  const openLine = useOpenLine();
  const lines = (useLines().lines ?? []).filter(({ routeIds }) =>
    routeIds.some((id) => notice.routeIds.includes(id))
  );
  const hasBody = body.data?.length > 0;

  const openLink = (url) => system.openUrl(url).catch(() => showToast(t('news.linkFailed')));

  return (
    <Screen>
      <HeaderPill title={t('news.notice')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[layout.page, layout.stack]}>
        <StatusBanner sources={[body]} />
        <View style={[layout.gutter, layout.controls]}>
          <MutedText variant="labelLarge">{format.date(notice.firstDay)}</MutedText>
          <Text role="heading" variant="headlineSmall">
            {noticeTitle(notice, t)}
          </Text>
          {!hasBody && notice.summary !== '' && <Text variant="bodyLarge">{notice.summary}</Text>}
        </View>
        {lines.length > 0 && (
          <ChipRow>
            {lines.map((line) => (
              <PillButton
                key={line.id}
                label={line.code}
                spokenLabel={t('line.title', { code: line.code })}
                onPress={() => openLine(line)}
              />
            ))}
          </ChipRow>
        )}
        <DataGate sources={[body]}>
          {body.data?.map((paragraph, index) => (
            <Paragraph key={index} {...paragraph} onLinkPress={openLink} />
          ))}
          {!hasBody && <MutedText style={layout.gutter}>{t('news.noBody')}</MutedText>}
        </DataGate>
      </ScrollView>
    </Screen>
  );
};

export default Notice;
