import { screen } from '@testing-library/react-native';

import { openApp, press } from '../support/app';
import { favourite, storageWith } from '../support/savedRows';

const BrokenMap = () => {
  throw new Error('Broken for a test');
};

// React reports the error that it hands to the boundary.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each(['Start again', 'Download the data again'])(
  'after a rendering error, "%s" leads back to the favourites',
  async (action) => {
    await openApp({
      services: { MapView: BrokenMap },
      storage: storageWith({ favourites: [favourite('stop', '3_1')] }),
    });
    await press('Map');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press(action);
    expect(screen.getByText('Estación de Autobuses')).toBeOnTheScreen();
  }
);
