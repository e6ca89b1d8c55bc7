import { z } from 'zod';

import { code, day, properName, rowsOf, text } from './fields';
import { toPlainText } from './richText';

const plainText = text.transform(toPlainText);
const optionalDay = day.nullable().catch(null);

const row = z.object({
  idNoticia: code,
  titulo: plainText,
  subTitulo: plainText,
  resumen: plainText,
  categoria: properName,
  fechaInicio: day,
  fechafin: optionalDay,
  fechafinFija: optionalDay,
  lineas: text,
});

const reply = z.object({ noticias: rowsOf(row) });

/** The consortium's notices, newest first and without their bodies. */
export const fetchNotices = async (portal) => {
  const { noticias } = await portal.get('noticias', reply);
  return noticias
    .map((notice) => {
      const title = notice.titulo || notice.subTitulo || notice.resumen || notice.categoria;
      return {
        id: portal.toAppId(notice.idNoticia),
        title,
        summary: [notice.resumen, notice.subTitulo].find((words) => words && words !== title) ?? '',
        firstDay: notice.fechaInicio,
        lastDay: notice.fechafin ?? notice.fechafinFija,
        routeIds: (notice.lineas.match(/\d+/g) ?? []).map(portal.toAppId),
      };
    })
    .sort((a, b) => b.firstDay - a.firstDay);
};
