// Drives the real App over the dev entry's stand-ins, by what a rider sees and hears.
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { portalWith } from './portals';
import { storageWith } from './savedRows';
import App from '../../App';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { createSwitches } from '../../dev/standIns/switches';

const MONDAY_MORNING = '2026-10-05T07:50:00+02:00';

let nextId = 0;

/** Lets each chain of storage read, request and redraw run to its end. */
const settle = async () => {
  for (let turn = 0; turn < 8; turn++) await act(() => jest.advanceTimersByTimeAsync(1));
};

/** Does something outside the app, and lets the app respond. */
export const happen = async (event) => {
  await act(async () => event());
  await settle();
};

export const waitSeconds = (seconds) => happen(() => jest.advanceTimersByTimeAsync(seconds * 1000));

const createSystem = (languages) => {
  const system = {
    version: '1.2.3',
    createId: () => `id-${nextId++}`,
    getLanguages: () => languages,
    hideSplash: jest.fn(),
    setWindowColor: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(async () => {}),
    share: jest.fn(),
    subscribeToForeground: (listener) => {
      system.setForeground = listener;
      listener(true);
    },
  };
  return system;
};

export const openApp = async (options = {}) => {
  const {
    now = MONDAY_MORNING,
    storage = storageWith(),
    portal = portalWith(),
    languages = ['en'],
  } = options;
  jest.setSystemTime(Date.parse(now));
  const switches = createSwitches(options.switches);
  const system = createSystem(languages);
  const standIns = createStandIns({ switches, portal, clock: { now: () => Date.now() } });
  await render(<App services={{ ...standIns, storage, system, ...options.services }} />);
  await settle();

  return {
    storage,
    portal,
    system,
    setSwitches: (positions) => happen(() => switches.set(positions)),
    goToBackground: () => happen(() => system.setForeground(false)),
    comeBack: () => happen(() => system.setForeground(true)),
    /** Kills the app and opens it again over the same storage. */
    reopen: async (changes) => {
      await screen.unmount();
      return openApp({ ...options, storage, portal, now: new Date().toISOString(), ...changes });
    },
  };
};

/** Presses controls in turn, each by its spoken label. */
export const press = async (...labels) => {
  for (const label of labels) {
    await fireEvent.press(screen.getAllByLabelText(label)[0]);
    await settle();
  }
};

export const type = async (label, text) => {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

/** The spoken labels that match, in reading order. */
export const heard = (pattern) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const departures = () => heard(/^Line \S+ to /);

export const openLine = (code) => press('Lines', new RegExp(`^Line ${code},`));

const pickFromSearch = async (query, result) => {
  await type(screen.getByRole('searchbox').props['aria-label'], query);
  await press(result ?? new RegExp(`^${query}`));
};

export const openStop = async (name, result) => {
  await press('Search for a stop');
  await pickFromSearch(name, result);
};

/** `end` is 'From' or 'To'. */
export const chooseEnd = async (end, name) => {
  await press(new RegExp(`^${end},`));
  await pickFromSearch(name);
};

export const fillPlanner = async (origin, destination) => {
  await press('Planner');
  await chooseEnd('From', origin);
  await chooseEnd('To', destination);
};

/** Opens the app and searches the planner between two stops. */
export const searchTrip = async (origin, destination, options) => {
  const app = await openApp(options);
  await fillPlanner(origin, destination);
  await press('Search');
  return app;
};
