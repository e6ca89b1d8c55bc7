import { z } from 'zod';

import { clockMinutes, code, day, number, rowsOf, text } from './fields';
import { readFrequency } from './frequency';
import { DAY_MINUTES, dayOf } from '../../transit/days';

const TIMING_POINT = '0';
const NO_END = dayOf(9999, 12, 31);

const optionalList = (list) => list.nullish().transform((items) => items ?? []);

// Times line up with these by position, so none may be skipped.
const blocks = optionalList(z.array(z.object({ nombre: text, tipo: code })));
const towns = z
  .array(z.object({ nombre: text, colspan: number.pipe(z.int().min(0).max(99)) }))
  .catch([]);
const rows = optionalList(
  rowsOf(
    z.object({
      horas: z.array(clockMinutes.nullable().catch(null)),
      frecuencia: code,
      observaciones: text,
    })
  )
);

const plan = z.object({
  fechaInicio: day,
  fechaFin: day.catch(NO_END),
  bloquesIda: blocks,
  bloquesVuelta: blocks,
  nucleosIda: towns,
  nucleosVuelta: towns,
  horarioIda: rows,
  horarioVuelta: rows,
});

const reply = z.object({
  planificadores: z.array(plan),
  frecuencias: optionalList(rowsOf(z.object({ acronimo: code, nombre: text }))),
});

const toTimingPoints = (planBlocks, planTowns) => {
  const townByColumn = planTowns.flatMap(({ nombre, colspan }) => Array(colspan).fill(nombre));
  return planBlocks
    .filter(({ tipo }) => tipo === TIMING_POINT)
    .map(({ nombre }, column) => {
      const town = townByColumn[column];
      return town && !nombre.includes(town) ? `${nombre} (${town})` : nombre;
    });
};

const toCalls = (times, timingPoints) => {
  const calls = timingPoints
    .map((name, column) => ({ name, minute: times[column] ?? null }))
    .filter(({ minute }) => minute !== null);
  // Times wrap at midnight. A small step backwards is only a slip in the table.
  const hasWrapped = (minute) => calls[0].minute - minute > DAY_MINUTES / 2;
  return calls.map(({ name, minute }) => ({
    name,
    minute: hasWrapped(minute) ? minute + DAY_MINUTES : minute,
  }));
};

// A row that stands for several frequencies can have a remark for each: "First (S),Second (D)".
const REMARK_FOR_SOME_DAYS = /(.*?) ?\(([LMXJVSDFAP-]{1,8})\)(?:,|$)/g;

const toRemarks = (words, days, daysOf) => {
  const parts = [...words.matchAll(REMARK_FOR_SOME_DAYS)];
  if (parts.length === 0) return words ? [{ words, days }] : [];
  return parts
    .map(([, part, acronym]) => ({ words: part.trim(), days: daysOf(acronym) }))
    .filter((remark) => remark.words && remark.days);
};

/**
 * A route's printed timetable: `[{ direction, firstDay, lastDay, days, calls, remarks }]`.
 * Its calls are at timing points, which are named areas rather than stops.
 */
export const fetchLineSchedule = async (portal, routeId) => {
  const path = `horarios_lineas?linea=${portal.toPortalId(routeId)}&frecuencia=&dia=&mes=`;
  const { planificadores, frecuencias } = await portal.get(path, reply);
  const daysOf = (acronym) =>
    readFrequency(acronym, frecuencias.find(({ acronimo }) => acronimo === acronym)?.nombre);

  const toTrips = (each, direction, side) => {
    const timingPoints = toTimingPoints(each[`bloques${side}`], each[`nucleos${side}`]);
    return each[`horario${side}`].map((row) => {
      const days = daysOf(row.frecuencia);
      return {
        direction,
        firstDay: each.fechaInicio,
        lastDay: each.fechaFin,
        days,
        calls: toCalls(row.horas, timingPoints),
        remarks: toRemarks(row.observaciones, days, daysOf),
      };
    });
  };

  return planificadores
    .flatMap((each) => [...toTrips(each, 'outbound', 'Ida'), ...toTrips(each, 'return', 'Vuelta')])
    .filter(({ days, calls }) => days && calls.length > 0);
};
