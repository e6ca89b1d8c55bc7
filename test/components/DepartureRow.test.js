import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import DepartureRow from '../../src/components/shared/DepartureRow';
import { LIGHT_PALETTE } from '../../src/data/palettes';
import { createI18n } from '../../src/i18n/createI18n';
import { buildTheme } from '../../src/styles/theme';

// The portal never gives one, so no walk through the App can reach this badge.
test('a real-time departure is badged as such', async () => {
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeProvider theme={buildTheme(LIGHT_PALETTE)}>
        <DepartureRow code="M-1" destination="Centro" time={0} minutes={5} realtime />
      </ThemeProvider>
    </I18nextProvider>
  );

  expect(screen.getByText('real time')).toBeOnTheScreen();
});
