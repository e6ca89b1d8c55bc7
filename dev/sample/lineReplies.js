// The REST replies about lines and stops, in the portal's own shapes.
import { clockTime } from '../../src/transit/days';

const toStopRow = ({ id, name, lat, lng }) => ({
  idParada: `${id}`,
  nombre: name,
  latitud: `${lat}`,
  longitud: `${lng}`,
});

const toLineRow = ({ id, code, name, isTram }) => ({
  idLinea: `${id}`,
  codigo: code,
  nombre: name,
  modo: isTram ? 'TRANVÍA' : 'AUTOBUS',
});

export const stopList = ({ listedStops }) => ({
  paradas: listedStops.map((stop) => ({
    ...toStopRow(stop),
    idZona: stop.zone,
    municipio: stop.town,
    nucleo: stop.town,
  })),
});

export const lineList = ({ lines }) => ({ lineas: lines.map(toLineRow) });

export const lineDetail = (line) => {
  const [polilineaIda, polilineaVuelta = []] = line.ways.map(({ stops }) =>
    stops.map(({ lat, lng }) => [`${lat},${lng}`])
  );
  return { ...toLineRow(line), polilineaIda, polilineaVuelta };
};

export const lineStops = ({ ways }) => ({
  paradas: ways.flatMap(({ stops }, way) =>
    stops.map((stop, position) => ({
      ...toStopRow(stop),
      sentido: `${way + 1}`,
      orden: position + 1,
    }))
  ),
});

const toBlocks = ({ stops }) => stops.map(({ name }) => ({ nombre: name, tipo: '0' }));

const toScheduleRows = ({ stops, trips }) =>
  trips.map(({ calls, days, note }) => ({
    horas: stops
      .map((stop) => calls.find((call) => call.stop === stop))
      .map((call) => (call ? clockTime(call.minute) : '--')),
    frecuencia: days,
    observaciones: note,
  }));

export const lineSchedule = ({ ways }) => {
  const [bloquesIda, bloquesVuelta = []] = ways.map(toBlocks);
  const [horarioIda, horarioVuelta = []] = ways.map(toScheduleRows);
  return {
    planificadores: [
      {
        fechaInicio: '2000-01-01',
        fechaFin: '',
        bloquesIda,
        bloquesVuelta,
        horarioIda,
        horarioVuelta,
      },
    ],
    frecuencias: [],
  };
};

/** An hour's departures from `start` ('DD-MM-YYYY+HH:MM'). Like the portal, it merges a stop with its twin. */
export const stopServices = ({ lines }, stopId, start) => {
  const [date, month, year, hour, minute] = start.split(/\D/).map(Number);
  const opens = new Date(Date.UTC(year, month - 1, date, hour, minute));
  const closes = new Date(Date.UTC(year, month - 1, date, hour + 1, minute));
  const from = hour * 60 + minute;
  const runsThatDay = ({ days }) => days[(opens.getUTCDay() + 6) % 7] !== '-';
  const isAsked = (call) =>
    call.stop.id % 100 === stopId && call.minute >= from && call.minute <= from + 60;

  const servicios = lines.flatMap((line) =>
    line.ways.flatMap(({ stops, trips }, way) =>
      trips
        .filter(runsThatDay)
        .flatMap(({ calls }) => calls.filter(isAsked))
        .map((call) => ({
          idLinea: `${line.id}`,
          linea: line.code,
          nombre: line.name,
          servicio: clockTime(call.minute),
          sentido: `${way + 1}`,
          destino: line.isTram ? stops.at(-1).name : stops.at(-1).town,
          tipo: '0',
        }))
    )
  );
  const [horaIni, horaFin] = [opens, closes].map((bound) =>
    bound.toISOString().slice(0, 16).replace('T', ' ')
  );
  return { servicios, horaIni, horaFin };
};
