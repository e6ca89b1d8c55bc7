import { ScrollView } from 'react-native';

import DataSettings from './DataSettings';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import {
  LANGUAGE_CHOICES,
  THEME_MODES,
  useChangeSettings,
  useConsortium,
  useSettings,
} from '../../state/saved/settings';
import layout from '../../styles/layout';
import ChoiceField from '../shared/ChoiceField';
import FieldRow from '../shared/FieldRow';
import HeaderPill from '../shared/HeaderPill';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import Screen from '../shared/Screen';
import SectionHeading from '../shared/SectionHeading';

const Settings = ({ navigation }) => {
  const { t, language } = useText();
  const { system } = useServices();
  const settings = useSettings();
  const consortium = useConsortium();
  const changeSettings = useChangeSettings();
  const modes = THEME_MODES.map((key) => ({ key, title: t(`settings.themes.${key}`) }));
  const languages = LANGUAGE_CHOICES.map((key) => ({ key, title: t(`settings.languages.${key}`) }));

  const openEditor = () => navigation.navigate('ThemeEditor');
  // A custom theme takes effect when it is saved in the editor.
  const chooseMode = ({ key }) =>
    key === 'custom' ? openEditor() : changeSettings({ theme: { ...settings.theme, mode: key } });

  return (
    <Screen>
      <HeaderPill title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.page}>
        <Panel>
          <FieldRow
            icon="map-marker-radius-outline"
            name={t('settings.consortium')}
            value={consortium.name[language]}
            endIcon="chevron-right"
            onPress={() => navigation.navigate('ConsortiumPicker')}
          />
          <ChoiceField
            icon="translate"
            name={t('settings.language')}
            options={languages}
            chosen={languages.find(({ key }) => key === settings.language)}
            onChoose={({ key }) => changeSettings({ language: key })}
          />
          <ChoiceField
            icon="theme-light-dark"
            name={t('settings.theme')}
            options={modes}
            chosen={modes.find(({ key }) => key === settings.theme.mode)}
            onChoose={chooseMode}
          />
          <ListRow
            icon="palette-outline"
            title={t('themeEditor.title')}
            endIcon="chevron-right"
            onPress={openEditor}
          />
        </Panel>
        <DataSettings />
        <SectionHeading title={t('about.title')} />
        <Panel>
          <ListRow
            icon="information-outline"
            title={t('about.version', { version: system.version })}
            details={[t('about.disclaimer')]}
          />
          <ListRow
            icon="database-outline"
            title={t('about.source')}
            details={[t('about.credit'), t('about.scheduled')]}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            endIcon="chevron-right"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Panel>
      </ScrollView>
    </Screen>
  );
};

export default Settings;
