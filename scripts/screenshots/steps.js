// Steps that several walks share.

export const starting = (text) => new RegExp(`^${text}`);

/** Chooses a consortium and waits for its timetable. */
export const arrive = async ({ t, chooseConsortium, press, see }, consortiumId) => {
  await chooseConsortium(consortiumId);
  await press(t('tabs.planner'));
  await see(t('planner.swap'));
  await press(t('tabs.home'));
};

export const openStop = async ({ t, press, search }, query, result) => {
  await press(t('search.stops'));
  await search(query, result);
};

export const openLine = async ({ t, press, search }, code) => {
  await press(t('tabs.lines'));
  await search(code, starting(t('line.title', { code })));
};

/** Each end is a search's `[query, result]`. */
export const plan = async ({ t, press, search }, origin, destination) => {
  await press(t('tabs.planner'), starting(`${t('planner.ends.origin')},`));
  await search(...origin);
  await press(starting(`${t('planner.ends.destination')},`));
  await search(...destination);
  await press(t('common.search'));
};

export const FIRST_JOURNEY = /^(Leaves|Sale a las) /;
