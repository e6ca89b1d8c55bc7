import { z } from 'zod';

import { clockMinutes, code, day, direction, properName, rowsOf, text } from './fields';
import { MINUTE_MS, clockTime, dateOf, twoDigits } from '../../transit/days';
import { instantAt, wallClockAt } from '../../transit/madridTime';
import { uniqueBy } from '../../transit/uniqueBy';
import { identifyLine } from '../names';

const ALIGHTING_ONLY = '2';
const LOOK_AHEAD_MS = 90 * MINUTE_MS;

const row = z.object({
  idLinea: code,
  linea: code,
  nombre: text,
  servicio: clockMinutes,
  sentido: direction,
  destino: properName,
  tipo: code.nullish(),
});

const wallClock = text
  .transform((value) => ({ day: value, minutes: value }))
  .pipe(z.object({ day, minutes: clockMinutes }));

const reply = z.object({ servicios: rowsOf(row), horaIni: wallClock, horaFin: wallClock });

// The portal wants a literal "+", not "%2B".
const toPortalTime = (instant) => {
  const clock = wallClockAt(instant);
  const { year, month, date } = dateOf(clock.day);
  return `${twoDigits(date)}-${twoDigits(month)}-${year}+${clockTime(clock.minutes)}`;
};

const fetchWindow = async (portal, stopId, from) => {
  const path = `paradas/${portal.toPortalId(stopId)}/servicios?horaIni=${toPortalTime(from)}`;
  const { servicios, horaIni, horaFin } = await portal.get(path, reply);
  // Times have no date: one earlier than the window's start is past midnight.
  const toInstant = (minutes) =>
    instantAt(minutes < horaIni.minutes ? horaFin.day : horaIni.day, minutes);
  const departures = servicios
    .filter(({ tipo }) => tipo !== ALIGHTING_ONLY)
    .map((service) => ({
      time: toInstant(service.servicio),
      line: identifyLine(portal.consortiumId, service.linea, service.nombre),
      routeId: portal.toAppId(service.idLinea),
      direction: service.sentido,
      headsign: service.destino,
      // This endpoint is the timetable too: the portal has no estimates.
      realtime: false,
    }));
  return { departures, until: instantAt(horaFin.day, horaFin.minutes) };
};

/** The scheduled departures of the next two hours or so, from a stop and its twin across the road. */
export const fetchStopDepartures = async (portal, stopId, now) => {
  const { departures, until } = await fetchWindow(portal, stopId, now - MINUTE_MS);
  if (until < now + LOOK_AHEAD_MS) {
    departures.push(...(await fetchWindow(portal, stopId, until)).departures);
  }
  return uniqueBy(departures, (each) => `${each.line.id} ${each.direction} ${each.time}`);
};
