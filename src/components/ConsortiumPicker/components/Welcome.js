import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import { useHasLargeText } from '../../../styles/useHasLargeText';
import AppMark from '../../shared/AppMark';
import MutedText from '../../shared/MutedText';
import SectionHeading from '../../shared/SectionHeading';

const Welcome = () => {
  const { t } = useText();
  const isStacked = useHasLargeText();
  return (
    <>
      <View style={[layout.row, layout.gutter, styles.brand, isStacked && layout.stackedRow]}>
        <AppMark size={64} />
        <View style={layout.shrink}>
          <Text role="heading" variant="headlineMedium">
            Enunsalto
          </Text>
          <Text variant="bodyLarge">{t('picker.tagline')}</Text>
        </View>
      </View>
      <MutedText style={layout.gutter}>{t('about.disclaimer')}</MutedText>
      <SectionHeading title={t('picker.title')} />
    </>
  );
};

const styles = StyleSheet.create({
  brand: { gap: spacing.large, marginTop: spacing.huge, marginBottom: spacing.large },
});

export default Welcome;
