import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider, useTheme } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import { MINIMUM_CONTRAST, contrastRatio } from '../../../styles/contrast';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import { buildTheme } from '../../../styles/theme';
import Callout from '../../shared/Callout';
import Panel from '../../shared/Panel';
import PlaceBanner from '../../shared/PlaceBanner';

/** A palette as the app would wear it, and a warning for each kind of text that would be hard to read. */
const ThemePreview = ({ palette }) => {
  const { t, format } = useText();
  const borderColor = useTheme().colors.outlineVariant;
  const theme = buildTheme(palette);
  const { background, onBackground, primary } = theme.colors;
  const ratios = {
    body: contrastRatio(onBackground, background),
    primary: contrastRatio(primary, background),
  };

  return (
    <View>
      <ThemeProvider theme={theme}>
        <Panel
          accessible
          aria-label={t('themeEditor.preview')}
          style={[styles.preview, { backgroundColor: background, borderColor }]}>
          <PlaceBanner title={t('themeEditor.preview')} />
          <View style={[layout.wrap, styles.sample]}>
            <Text variant="bodyLarge">{t('stop.departures')}</Text>
            <Text variant="titleMedium" style={{ color: primary }}>
              {t('timetable.title')}
            </Text>
          </View>
        </Panel>
      </ThemeProvider>
      {Object.entries(ratios)
        .filter(([, ratio]) => ratio < MINIMUM_CONTRAST)
        .map(([kind, ratio]) => (
          <Callout
            key={kind}
            icon="contrast-circle"
            text={t(`themeEditor.lowContrast.${kind}`, { ratio: format.ratio(ratio) })}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { borderWidth: 1, marginBottom: spacing.tiny },
  sample: { justifyContent: 'space-between', padding: spacing.large },
});

export default ThemePreview;
