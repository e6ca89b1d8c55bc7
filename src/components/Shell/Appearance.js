import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { chooseLanguage, createI18n } from '../../i18n/createI18n';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/saved/settings';
import { FONT_FILES } from '../../styles/fonts';
import layout from '../../styles/layout';
import { buildTheme, paletteOf } from '../../styles/theme';

/** Applies the rider's theme and language, and lifts the splash screen once both are in place. */
const Appearance = ({ children }) => {
  const { system } = useServices();
  const settings = useSettings();
  const palette = paletteOf(settings.theme, useColorScheme());
  const theme = useMemo(() => buildTheme(palette), [palette]);
  const language = chooseLanguage(settings.language, system.getLanguages());
  const i18n = useMemo(() => createI18n(language), [language]);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || Boolean(fontError);

  useEffect(() => {
    system.setWindowColor(theme.colors.background);
  }, [system, theme]);

  useEffect(() => {
    if (isReady) system.hideSplash();
  }, [system, isReady]);

  if (!isReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
      </PaperProvider>
    </I18nextProvider>
  );
};

export default Appearance;
