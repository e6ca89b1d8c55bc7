import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { happen, heard, openApp, openLine, press } from '../support/app';
import { visitEveryScreen } from '../support/everyScreen';

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const controls = () => screen.queryAllByRole(/button|radio|checkbox/);

/** What `find` turns up on any screen. */
const findEverywhere = async (find) => {
  const found = new Set();
  await openApp();
  await visitEveryScreen(() => find().forEach((each) => found.add(each)));
  return [...found];
};

test('every control has a spoken label', async () => {
  expect(await findEverywhere(() => controls().filter((control) => !labelOf(control)))).toEqual([]);
});

test('every control is at least 48 high', async () => {
  const heightOf = (view) => {
    const { height = 0, minHeight = 0 } = StyleSheet.flatten(view.props?.style) ?? {};
    return Math.max(height, minHeight);
  };
  const isSmall = (control) =>
    [control, control.parent, ...control.children].every((view) => heightOf(view) < 48);

  expect(await findEverywhere(() => controls().filter(isSmall).map(labelOf))).toEqual([]);
});

test('no text but a field’s floating label is cut to a number of lines', async () => {
  const cutTexts = () =>
    screen
      .queryAllByText(/\w/)
      .filter(({ props }) => props.numberOfLines)
      .map(({ props }) => props.children);

  expect(await findEverywhere(cutTexts)).toEqual([
    'Your name for it',
    'Primary colour',
    'Background colour',
    'Accent colour',
  ]);
});

test('a stop is read in the order in which it is drawn', async () => {
  await openApp();
  await openLine('M-240');
  await press(/^C\/ Real/);

  expect(heard(/./).slice(0, 5)).toEqual([
    'Back',
    'C/ Real, Pinos Puente · Zone D',
    'Add to favourites',
    'Open in planner',
    'Line M-240 to Atarfe, 09:45, 1 h 55 min, scheduled',
  ]);
});

describe('Android’s back button', () => {
  const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('leaves a screen', async () => {
    await openApp();
    await press('Settings');
    await pressBack();

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('closes a dialog before it leaves the screen', async () => {
    await openApp();
    await press('Settings', /^Language/);
    // Android hands the press to the open modal.
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    await fireEvent(modal, 'requestClose');

    expect(heard(/^(Español|Privacy policy)$/)).toEqual(['Privacy policy']);
  });
});
