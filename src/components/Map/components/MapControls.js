import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import sizes from '../../../styles/sizes';
import spacing from '../../../styles/spacing';
import ChipRow from '../../shared/ChipRow';
import HeaderPill from '../../shared/HeaderPill';
import MutedText from '../../shared/MutedText';
import PillButton from '../../shared/PillButton';
import Row from '../../shared/Row';

const MapControls = ({ layer, canListNearest, onSearch, onChangeLayer, onNearest }) => {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <>
      <HeaderPill>
        <View style={styles.search}>
          <Row label={t('search.stops')} onPress={onSearch} style={styles.row}>
            <Icon source="magnify" size={sizes.icon} color={colors.onSurfaceVariant} />
            <MutedText variant="bodyLarge" style={layout.fill}>
              {t('search.stops')}
            </MutedText>
          </Row>
        </View>
      </HeaderPill>
      <ChipRow>
        <PillButton
          icon="near-me"
          label={t('map.nearest')}
          isDisabled={!canListNearest}
          onPress={onNearest}
        />
        <PillButton
          icon="bus-stop"
          label={t('map.stops')}
          isSelected={layer === 'stop'}
          onPress={() => onChangeLayer('stop')}
        />
        <PillButton
          icon="storefront-outline"
          label={t('map.salesPoints')}
          isSelected={layer === 'salesPoint'}
          onPress={() => onChangeLayer('salesPoint')}
        />
      </ChipRow>
    </>
  );
};

const styles = StyleSheet.create({
  search: { flex: 1, borderRadius: sizes.target / 2, overflow: 'hidden' },
  row: { minHeight: sizes.target, paddingHorizontal: spacing.medium },
});

export default MapControls;
