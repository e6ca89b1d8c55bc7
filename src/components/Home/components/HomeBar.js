import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import sizes from '../../../styles/sizes';
import spacing from '../../../styles/spacing';
import AppMark from '../../shared/AppMark';
import HeaderPill from '../../shared/HeaderPill';
import IconAction from '../../shared/IconAction';
import Row from '../../shared/Row';

const HomeBar = ({ consortiumName, onChangeConsortium, onSearch, onSettings }) => {
  const { t } = useText();
  return (
    <HeaderPill>
      <View style={styles.switch}>
        <Row
          label={spoken(consortiumName, t('home.changeConsortium'))}
          onPress={onChangeConsortium}
          style={styles.row}>
          <AppMark size={38} />
          <Text variant="titleMedium" style={[layout.shrink, styles.name]}>
            {consortiumName}
          </Text>
          <Icon source="menu-down" size={sizes.icon} />
        </Row>
      </View>
      <IconAction icon="magnify" label={t('search.stops')} onPress={onSearch} />
      <IconAction icon="cog-outline" label={t('settings.title')} onPress={onSettings} />
    </HeaderPill>
  );
};

const styles = StyleSheet.create({
  switch: { flex: 1, borderRadius: sizes.target / 2, overflow: 'hidden' },
  row: { minHeight: sizes.target, gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  name: { marginLeft: spacing.small },
});

export default HomeBar;
