// Everything that the app fetches from REST, with its cache name and lifetime.
import { HALF_MINUTE, ONE_HOUR, ONE_WEEK } from '../data/lifetimes';
import { FARE_TABLES } from '../portal/fareTables';
import { fetchRoutesBeyondFeed, fetchTimetableBeyondFeed } from '../portal/linesBeyondFeed';
import { fetchLineStops } from '../portal/rest/lineStops';
import { fetchListedLines } from '../portal/rest/listedLines';
import { fetchListedStops } from '../portal/rest/listedStops';
import { fetchNightCutOff } from '../portal/rest/nightCutOff';
import { fetchNoticeBody } from '../portal/rest/noticeBody';
import { fetchNotices } from '../portal/rest/notices';
import { fetchSalesPoints } from '../portal/rest/salesPoints';
import { fetchStopDepartures } from '../portal/rest/stopDepartures';
import { fetchTripNotes } from '../portal/rest/tripNotes';

const resource = (name, lifetime, fetch) => ({ name, lifetime, fetch });

export const LISTED_STOPS = resource('listedStops', ONE_WEEK, fetchListedStops);
export const LISTED_LINES = resource('listedLines', ONE_WEEK, fetchListedLines);
export const NIGHT_CUT_OFF = resource('nightCutOff', ONE_WEEK, fetchNightCutOff);
export const SALES_POINTS = resource('salesPoints', ONE_WEEK, fetchSalesPoints);
export const NOTICES = resource('notices', ONE_HOUR, fetchNotices);

export const fareTable = (table) => resource(`fares/${table}`, ONE_WEEK, FARE_TABLES[table]);

export const noticeBody = (noticeId) =>
  resource(`noticeBody/${noticeId}`, ONE_HOUR, (portal) => fetchNoticeBody(portal, noticeId));

export const lineStops = (routeId) =>
  resource(`lineStops/${routeId}`, ONE_WEEK, (portal) => fetchLineStops(portal, routeId));

export const routesBeyondFeed = (line) =>
  resource(`routes/${line.id}`, ONE_WEEK, (portal) => fetchRoutesBeyondFeed(portal, line));

export const timetableBeyondFeed = (line) =>
  resource(`timetable/${line.id}`, ONE_WEEK, (portal) => fetchTimetableBeyondFeed(portal, line));

export const tripNotes = (routeId) =>
  resource(`tripNotes/${routeId}`, ONE_WEEK, (portal, { queueNoteRequest }) =>
    queueNoteRequest(() => fetchTripNotes(portal, routeId))
  );

export const stopDepartures = (stopId) =>
  resource(`departures/${stopId}`, HALF_MINUTE, (portal, { clock }) =>
    fetchStopDepartures(portal, stopId, clock.now())
  );
