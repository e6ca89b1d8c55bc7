import { chooseEnd, openLine, press, waitSeconds } from './app';

/** Walks through the whole app, calling `look` on each screen. */
export const visitEveryScreen = async (look = () => {}) => {
  const visit = async (...labels) => {
    for (const label of labels) {
      await press(label);
      look();
    }
  };

  await visit('Lines');
  await openLine('M-110');
  await visit(
    'Add to favourites',
    'Timetable',
    'Back',
    /^Estación de Autobuses,/,
    'Add to favourites',
    'Back',
    'Back'
  );
  await openLine('T-1');
  await visit('Timetable', 'Back', 'Back', 'Home', /^Edit Estación/, 'Save');
  await visit('Map', /pin: Estación/, 'Nearest', 'Sales points', /^Estanco/);
  await visit(
    'Planner',
    'Leave at',
    'Now',
    /^From,/,
    'Choose on the map',
    /pin: Campus/,
    'Back',
    'My location'
  );
  await chooseEnd('To', 'C/ Real');
  await visit(
    'Search',
    /^Leaves /,
    'Back',
    'Home',
    'Fares',
    'Back',
    'News',
    /^Desvío/,
    'Back',
    'Back',
    'Card balance'
  );
  await waitSeconds(2);
  look();
  await visit('Back', 'Settings', /^Language/, 'Cancel', /^Clear cache/, 'Cancel');
  await visit('Custom theme', 'Back', 'Privacy policy', 'Back', /^Consortium/);
};
