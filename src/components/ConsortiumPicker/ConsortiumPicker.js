import { ScrollView } from 'react-native';

import Welcome from './components/Welcome';
import consortiums from '../../data/consortiums.json';
import { useText } from '../../i18n/useText';
import { useChangeSettings, useConsortium } from '../../state/saved/settings';
import layout from '../../styles/layout';
import ChoiceRow from '../shared/ChoiceRow';
import HeaderPill from '../shared/HeaderPill';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import Screen from '../shared/Screen';

const ConsortiumPicker = ({ navigation }) => {
  const { t, language } = useText();
  const current = useConsortium();
  const changeSettings = useChangeSettings();

  // Another consortium starts the navigation afresh, which opens Home.
  const choose = (id) =>
    id === current?.id
      ? navigation.popTo('Tabs', { screen: 'Home' })
      : changeSettings({ consortiumId: id });

  return (
    <Screen>
      {current && <HeaderPill title={t('picker.title')} onBack={navigation.goBack} />}
      <ScrollView contentContainerStyle={layout.page}>
        {!current && <Welcome />}
        <Panel>
          {consortiums.map(({ id, name }) =>
            current ? (
              <ChoiceRow
                key={id}
                title={name[language]}
                isChosen={id === current.id}
                onPress={() => choose(id)}
              />
            ) : (
              <ListRow
                key={id}
                title={name[language]}
                endIcon="chevron-right"
                onPress={() => choose(id)}
              />
            )
          )}
        </Panel>
      </ScrollView>
    </Screen>
  );
};

export default ConsortiumPicker;
