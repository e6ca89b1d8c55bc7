import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import { useResource } from '../../state/cache/useResource';
import { NOTICES } from '../../state/resources';
import { useIsOnline } from '../../state/useIsOnline';
import { useIsVisible } from '../../state/useIsVisible';
import { useToday } from '../../state/useNow';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';
import { wallClockAt } from '../../transit/madridTime';
import { noticesAbout } from '../../transit/notices';
import Callout from '../shared/Callout';
import Panel from '../shared/Panel';
import Row from '../shared/Row';
import { noticeTitle } from '../shared/noticeTitle';

/** One row for the notices on some routes, in force now or `at` another time, so departures stay in view. */
const LineNotices = ({ routeIds, at }) => {
  const { t } = useText();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const source = useResource(NOTICES, { enabled: useIsVisible() });

  if (!source.data && source.error && isOnline) {
    return (
      <Callout
        icon="bullhorn-outline"
        text={t('news.unchecked')}
        action={{ label: t('common.retry'), onPress: source.retry }}
      />
    );
  }
  const notices = noticesAbout(source.data ?? [], routeIds, at ? wallClockAt(at).day : today);
  if (notices.length === 0) return null;

  const [newest, ...others] = notices;
  const more = others.length > 0 && t('news.more', { count: others.length });
  const onTint = { color: colors.onAccentContainer };
  const open = () =>
    more
      ? navigation.navigate('News', { noticeIds: notices.map(({ id }) => id) })
      : navigation.navigate('Notice', { notice: newest });

  return (
    <Panel style={[styles.panel, { backgroundColor: colors.accentContainer }]}>
      <Row label={spoken(t('news.notice'), newest.title, more)} onPress={open} style={styles.row}>
        <Icon source="bullhorn-outline" size={sizes.inlineIcon} color={colors.onAccentContainer} />
        <View style={layout.fill}>
          <Text variant="labelLarge" style={onTint}>
            {noticeTitle(newest, t)}
          </Text>
          {more && (
            <Text variant="bodySmall" style={onTint}>
              {more}
            </Text>
          )}
        </View>
        <Icon source="chevron-right" size={sizes.inlineIcon} color={colors.onAccentContainer} />
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { marginVertical: spacing.tiny },
  row: { minHeight: sizes.target, gap: spacing.small, paddingHorizontal: spacing.medium },
});

export default LineNotices;
