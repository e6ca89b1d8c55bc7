// Walks through the screens and states for which no real reply was recorded.
import { FIRST_JOURNEY, arrive, openStop, plan, starting } from './steps';
import { SWITCH_POSITIONS } from '../../dev/standIns/switches';

const portal = async (rider) => {
  const { t, press, shoot, scroll } = rider;
  await arrive(rider, 3);
  await press(t('fares.title'), starting(`${t('planner.ends.origin')},`), /^Granada · /);
  await press(starting(`${t('planner.ends.destination')},`), /^Atarfe · /);
  await shoot('fares');
  await scroll(700);
  await shoot('zones');
  await press(t('common.back'), t('news.title'));
  await shoot('news');
  await press(/^Desvío/);
  await shoot('notice');
  await press(
    t('common.back'),
    t('common.back'),
    t('tabs.map'),
    t('map.salesPoints'),
    t('map.nearest'),
    /^Estanco/
  );
  await shoot('sales-point');
  await plan(rider, ['real', /^C\/ Real/], ['campus', /^Campus/]);
  await scroll(200);
  await shoot('planner');
  await press(FIRST_JOURNEY);
  await shoot('journey');
  await press(
    t('common.back'),
    starting(`${t('planner.ends.origin')},`),
    t('search.onMap'),
    /^stop pin: Campus/
  );
  await shoot('map-pick');
};

const faults = async (rider) => {
  const { t, press, shoot, open } = rider;
  await open('network=delay');
  await rider.chooseConsortium(3);
  await shoot('downloading');
  await open('network=badPayload');
  await press(t('tabs.lines'));
  await shoot('error');
  await open();
  await openStop(rider, 'estacion', /^Estación/);
  await press(t('favourites.add'));
  await open('network=offline');
  await shoot('offline');
  await press(t('fares.title'));
  await shoot('offline-fares');
};

const card = async (rider) => {
  const { t, press, see, shoot, open } = rider;
  await arrive(rider, 3);
  for (const state of SWITCH_POSITIONS.card) {
    await open(`card=${state}`);
    await press(t('card.title'));
    if (state === 'good') await see(t('card.readAgain'));
    if (state === 'noCard') await shoot('waiting');
    if (state === 'noCard' || state === 'unreadable') await see(t('common.retry'));
    await shoot(state);
  }
};

const THEMES = {
  pale: { primary: 'E8B4C8', background: 'FFFBF0', accent: 'FFF1B8' },
  deep: { primary: '8CC4FF', background: '050A1E', accent: '3A1C71' },
};

const settings = async (rider) => {
  const { t, press, type, shoot, open } = rider;
  await arrive(rider, 3);
  await openStop(rider, 'estacion', /^Estación/);
  await press(t('favourites.add'), t('common.back'), t('common.back'), t('settings.title'));
  await shoot('settings');
  await press(t('privacy.title'));
  await shoot('privacy');
  for (const [name, palette] of Object.entries(THEMES)) {
    await open();
    await press(t('settings.title'), t('themeEditor.title'));
    for (const [role, hex] of Object.entries(palette))
      await type(t(`themeEditor.roles.${role}`), hex);
    await shoot(`${name}-editor`);
    await press(t('common.save'), t('common.back'));
    await shoot(`${name}-home`);
    await press(/^(Line|Línea) M-110/);
    await shoot(`${name}-timetable`);
  }
};

export const SAMPLE_WALKS = Object.fromEntries(
  Object.entries({ portal, faults, card, settings }).map(([name, steps]) => [
    name,
    { now: '2026-10-05T07:20+02:00', usesSample: true, steps },
  ])
);
