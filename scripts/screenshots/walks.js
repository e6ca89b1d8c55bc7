import { SAMPLE_WALKS } from './sampleWalks';
import { FIRST_JOURNEY, arrive, openLine, openStop, plan, starting } from './steps';

const commuter = async (rider) => {
  const { t, press, search, shoot, scroll, type } = rider;
  await shoot('picker');
  await arrive(rider, 1);
  await shoot('home-empty');
  await press(t('tabs.lines'));
  await shoot('lines');
  await openLine(rider, 'M-177');
  await press(t('favourites.add'));
  await shoot('line');
  await press(/ 1 (of|de) \d+,/);
  await shoot('variants');
  await press(t('common.cancel'), t('timetable.title'));
  await shoot('timetable');
  await press(new RegExp(t('timetable.next')));
  await scroll(420);
  await shoot('trip');
  await press(t('common.back'), t('common.back'), t('tabs.home'), t('search.stops'));
  await search('guillena av');
  await shoot('search');
  await press(/Guillena.*Sevilla/, t('favourites.add'), t('common.back'));
  await search('plaza armas', /Plaza de Armas/);
  await press(t('favourites.add'));
  await shoot('stop');
  await press(t('common.back'), t('common.back'), /^Edit.*Plaza de Armas/);
  await type(t('favourites.nickname'), 'Trabajo');
  await press(/^M-177/);
  await shoot('favourite');
  await press(t('common.save'));
  await shoot('home');
  await plan(rider, ['guillena', /^Guillena,/], ['plaza armas', /Plaza de Armas/]);
  await shoot('planner');
  await press(t('planner.swap'));
  await shoot('planner-back');
};

const student = async (rider) => {
  const { t, press, shoot, scroll } = rider;
  await arrive(rider, 3);
  await plan(rider, ['atarfe', /^Atarfe,/], ['campus', /Campus/]);
  await scroll(250);
  await shoot('planner');
  await press(FIRST_JOURNEY);
  await shoot('journey');
  await press(t('common.back'), t('tabs.home'), t('fares.title'));
  await shoot('bundled-fares');
};

const tourist = async (rider) => {
  const { t, press, shoot } = rider;
  await arrive(rider, 4);
  await press(t('tabs.map'), t('map.nearest'));
  await shoot('nearest');
  await press(t('common.close'));
  await openStop(rider, 'muelle heredia', /Muelle.* Heredia/);
  await shoot('map-stop');
  await rider.open('location=denied');
  await press(t('tabs.map'));
  await shoot('map-denied');
  await openLine(rider, 'M-110');
  await shoot('line');
};

const catamaran = async (rider) => {
  const { t, press, shoot } = rider;
  await arrive(rider, 2);
  await openLine(rider, 'B-042');
  await press(/^Terminal/);
  await shoot('stop');
  await press(t('common.back'), t('common.back'));
  await openLine(rider, 'C-1');
  await shoot('train');
  await press(t('timetable.title'));
  await shoot('train-timetable');
};

const stopIn = (consortiumId, query, result) => async (rider) => {
  await arrive(rider, consortiumId);
  await openStop(rider, query, result);
  await rider.shoot('stop');
};

const expired = async (rider) => {
  const { t, press, shoot } = rider;
  await stopIn(2, 'telegrafia', /Telegraf/)(rider);
  await press(t('common.back'), t('common.back'));
  await plan(rider, ['cadiz', /^Cádiz,/], ['san fernando', /^San Fernando,/]);
  await shoot('planner');
  await openLine(rider, 'M-010');
  await press(starting(t('timetable.title')));
  await shoot('timetable');
};

export const WALKS = {
  commuter: { now: '2026-10-05T07:52+02:00', steps: commuter },
  student: { now: '2026-10-05T07:30+02:00', steps: student },
  tourist: { now: '2026-10-10T11:05+02:00', steps: tourist },
  catamaran: { now: '2026-10-05T09:10+02:00', steps: catamaran },
  night: { now: '2026-10-10T00:20+02:00', steps: stopIn(3, 'granada', /Granada/) },
  holiday: { now: '2026-10-12T21:40+02:00', steps: stopIn(1, 'plaza armas', /Plaza de Armas/) },
  expired: { now: '2027-01-07T09:00+01:00', steps: expired },
  ...SAMPLE_WALKS,
};
