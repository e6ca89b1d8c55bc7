import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';

import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import HeaderPill from '../shared/HeaderPill';
import Screen from '../shared/Screen';
import SectionHeading from '../shared/SectionHeading';

const SECTIONS = ['summary', 'device', 'portal', 'maps', 'location', 'card', 'sharing'];

const Privacy = ({ navigation }) => {
  const { t } = useText();
  return (
    <Screen>
      <HeaderPill title={t('privacy.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.page}>
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <SectionHeading title={t(`privacy.headings.${section}`)} />
            <Text variant="bodyLarge" style={layout.gutter}>
              {t(`privacy.bodies.${section}`)}
            </Text>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
};

export default Privacy;
