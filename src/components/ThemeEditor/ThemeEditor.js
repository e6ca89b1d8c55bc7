import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ColorField from './components/ColorField';
import ThemePreview from './components/ThemePreview';
import { SWATCHES } from '../../data/palettes';
import { useText } from '../../i18n/useText';
import { DEFAULT_THEME, useChangeSettings, useSettings } from '../../state/saved/settings';
import layout from '../../styles/layout';
import { parseHex } from '../../styles/parseHex';
import spacing from '../../styles/spacing';
import Callout from '../shared/Callout';
import HeaderPill from '../shared/HeaderPill';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';
import { useToast } from '../shared/ToastProvider';

const ROLES = ['primary', 'background', 'accent'];

const ThemeEditor = ({ navigation }) => {
  const { t } = useText();
  const saved = useSettings().theme;
  const changeSettings = useChangeSettings();
  const showToast = useToast();
  const [typed, setTyped] = useState(saved);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const isValid = ROLES.every((role) => parseHex(typed[role]));
  // While a colour is half typed, the preview shows the saved one.
  const palette = Object.fromEntries(
    ROLES.map((role) => [role, parseHex(typed[role]) ?? saved[role]])
  );

  const apply = (theme) => {
    changeSettings({ theme });
    showToast(t('themeEditor.changed'), {
      label: t('common.undo'),
      onPress: () => changeSettings({ theme: saved }),
    });
    navigation.goBack();
  };
  const save = () => (isValid ? apply({ mode: 'custom', ...palette }) : setHasTriedToSave(true));

  return (
    <Screen>
      <HeaderPill title={t('themeEditor.title')} onBack={navigation.goBack} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, layout.stack]}>
        <ThemePreview palette={palette} />
        {ROLES.map((role) => (
          <ColorField
            key={role}
            name={t(`themeEditor.roles.${role}`)}
            typed={typed[role]}
            swatches={SWATCHES[role]}
            showsError={hasTriedToSave}
            onChange={(text) => setTyped((current) => ({ ...current, [role]: text }))}
          />
        ))}
        {hasTriedToSave && !isValid && (
          <Callout icon="alert-circle-outline" text={t('themeEditor.notSaved')} />
        )}
        <View style={[layout.wrap, layout.gutter, styles.actions]}>
          {/* A chip's colours are derived for contrast, so Reset is readable in any theme. */}
          <PillButton
            icon="restore"
            label={t('themeEditor.reset')}
            onPress={() => apply(DEFAULT_THEME)}
          />
          <PillButton look="filled" icon="check" label={t('common.save')} onPress={save} />
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', gap: spacing.small } });

export default ThemeEditor;
